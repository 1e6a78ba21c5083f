const MAX_REPORTED_ISSUE_COUNT = 50;
const MAX_QUOTED_LENGTH = 80;

export interface ImportIssue {
    /** The file and, where known, the row and column. */
    path: string;
    message: string;
}

/** The files cannot be imported. Nothing has been changed. */
export class ImportError extends Error {
    readonly issues: ImportIssue[];
    readonly issueCount: number;

    constructor(issues: ImportIssue[], issueCount = issues.length) {
        const reportedIssues = issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
        const omittedCount = issueCount - reportedIssues.length;
        const lines = reportedIssues.map(({ path, message }) => `${path}: ${message}`);
        super([...lines, ...(omittedCount > 0 ? [`and ${omittedCount} more`] : [])].join('\n'));
        this.name = 'ImportError';
        this.issues = reportedIssues;
        this.issueCount = issueCount;
    }
}

export function createImportError(path: string, message: string): ImportError {
    return new ImportError([{ path, message }]);
}

export function quoteValue(value: unknown): string {
    const json = JSON.stringify(value) ?? 'nothing';
    return json.length > MAX_QUOTED_LENGTH ? `${json.slice(0, MAX_QUOTED_LENGTH)}…` : json;
}

export function getErrorMessage(error: unknown): string {
    return error instanceof Error ? error.message : String(error);
}
