import { isDeepStrictEqual } from 'node:util';

import type { AlertDraft, AlertFeedName } from '@waypost/common';

import type { AlertRevision } from './interfaces/alert.entity';
import type { FeedAlert } from './interfaces/feedAlert.interface';

export interface FeedContext {
    feedName: AlertFeedName;
    isSample: boolean;
    now: Date;
}

function getContent({ id, issuedAt, ...content }: FeedAlert): AlertDraft {
    return content;
}

/** A three-way merge: the fields in which `edited` differs from `base` override `incoming`. */
function mergeContent(base: AlertDraft, edited: AlertDraft, incoming: AlertDraft): AlertDraft {
    const editedFields = Object.entries(edited).filter(
        ([field, value]) => !isDeepStrictEqual(value, base[field as keyof AlertDraft]),
    );
    return { ...incoming, ...Object.fromEntries(editedFields) };
}

/**
 * Returns the revision for an alert that the feed lists, or null if the feed has not changed it.
 * An editor's change is kept until the feed changes the level or stops listing the alert.
 */
export function reviseListedAlert(
    current: AlertRevision | null,
    feedAlert: FeedAlert,
    { feedName, isSample, now }: FeedContext,
): AlertRevision | null {
    const content = getContent(feedAlert);
    const previous = current?.feedAlert;
    if (!current || !previous || previous.level !== feedAlert.level) {
        return {
            id: feedAlert.id,
            content,
            issuedAt: new Date(feedAlert.issuedAt ?? now),
            withdrawnAt: null,
            feedName,
            feedAlert,
            editStatus: current?.editStatus === 'kept' ? 'replaced' : null,
            isSample,
        };
    }
    if (isDeepStrictEqual(previous, feedAlert) && current.isSample === isSample) {
        return null;
    }
    return {
        ...current,
        content: mergeContent(getContent(previous), current.content, content),
        issuedAt: new Date(feedAlert.issuedAt ?? current.issuedAt),
        feedAlert,
        isSample,
    };
}

/** Returns the revision for an alert that the feed has stopped listing. */
export function reviseUnlistedAlert(current: AlertRevision, now: Date): AlertRevision {
    const isEditReplaced = current.editStatus === 'kept' && current.withdrawnAt === null;
    return {
        ...current,
        withdrawnAt: current.withdrawnAt ?? now,
        feedAlert: null,
        editStatus: isEditReplaced ? 'replaced' : null,
    };
}
