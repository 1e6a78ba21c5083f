import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import type { ReactNode } from 'react';

interface Confirmation {
    title: string;
    message: ReactNode;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

/** Asks in a dialog, and resolves to whether the user confirmed. */
export function confirmAction({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
}: Confirmation): Promise<boolean> {
    return new Promise((resolve) => {
        modals.openConfirmModal({
            title,
            children: <Text component="div">{message}</Text>,
            labels: { confirm: confirmLabel, cancel: cancelLabel },
            confirmProps: { color: isDestructive ? 'red' : 'brand' },
            zIndex: 300,
            onConfirm: () => resolve(true),
            onClose: () => resolve(false),
        });
    });
}
