import { Stack } from '@mantine/core';
import { createNotificationText, type AlertDraft } from '@waypost/common';

import { formatCount } from '../../domain/formatText';
import { confirmAction, Notice } from '../ui';

export function confirmEmergency(draft: AlertDraft, recipientCount?: number): Promise<boolean> {
    const { title, body } = createNotificationText(draft, 'en');
    const phones =
        recipientCount === undefined ? 'every phone' : formatCount(recipientCount, 'phone');
    return confirmAction({
        title: `Send an emergency alert to ${phones}?`,
        message: (
            <Stack>
                <Notice tone="danger" title={title}>
                    {body}
                </Notice>
                It sounds at once on every phone with the app. A notification cannot be taken back.
            </Stack>
        ),
        confirmLabel: 'Send emergency alert',
        cancelLabel: 'Keep editing',
        isDestructive: true,
    });
}
