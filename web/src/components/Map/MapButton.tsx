import { ActionIcon } from '@mantine/core';
import type { ReactElement } from 'react';

import { Icon } from '../ui';

interface MapButtonProps {
    label: string;
    icon: string;
    onClick: () => void;
}

export function MapButton({ label, icon, onClick }: MapButtonProps): ReactElement {
    return (
        <ActionIcon variant="filled" size="48px" aria-label={label} title={label} onClick={onClick}>
            <Icon path={icon} size={22} />
        </ActionIcon>
    );
}
