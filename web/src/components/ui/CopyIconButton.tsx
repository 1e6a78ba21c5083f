import { ActionIcon } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { mdiAlertCircleOutline, mdiCheck, mdiContentCopy } from '@mdi/js';
import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function CopyIconButton({ name, value }: { name: string; value: string }): ReactElement {
    const clipboard = useClipboard();
    const [label, icon] = clipboard.error
        ? [`Could not copy ${name}`, mdiAlertCircleOutline]
        : [`Copy ${name}`, clipboard.copied ? mdiCheck : mdiContentCopy];
    return (
        <ActionIcon aria-label={label} title={label} onClick={() => clipboard.copy(value)}>
            <Icon path={icon} />
        </ActionIcon>
    );
}
