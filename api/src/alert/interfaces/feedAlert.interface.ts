import type { AlertDraft } from '@waypost/common';

/** An alert in force according to an official feed. */
export interface FeedAlert extends AlertDraft {
    /** The same in every response that lists the alert. */
    id: string;
    /** Null if the feed does not state it; the time of the first poll that lists it is used. */
    issuedAt: string | null;
}

export interface AlertSyncResult {
    addedIds: string[];
    changedIds: string[];
    withdrawnIds: string[];
}
