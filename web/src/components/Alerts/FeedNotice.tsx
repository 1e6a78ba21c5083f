import type { ManagedAlert } from '@waypost/common';
import type { ReactElement } from 'react';

import { FEED_DESCRIPTIONS } from '../Feeds/feedDescriptions';
import { Notice } from '../ui';

/** Explains how an editor's change and the feed's later updates combine. */
export function FeedNotice({ alert }: { alert: ManagedAlert }): ReactElement | null {
    if (alert.feedName === null) {
        return null;
    }
    const { publisher } = FEED_DESCRIPTIONS[alert.feedName];
    if (alert.editStatus === 'replaced') {
        return (
            <Notice tone="warning" title="An editor’s change was replaced">
                The {publisher} changed the level, ended the alert or issued it again, so phones now
                follow the official version. The audit log has the replaced text.
            </Notice>
        );
    }
    const title = alert.editStatus === 'kept' ? ', changed by an editor' : '';
    return (
        <Notice tone="neutral" title={`From the ${publisher}${title}`}>
            An editor’s change stays until the {publisher} changes the level or ends the alert.
        </Notice>
    );
}
