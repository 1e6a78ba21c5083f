import type { ReactElement, ReactNode } from 'react';

import { Icon, type Tone } from './Icon';
import classes from './style.module.css';

interface StatusBadgeProps {
    tone?: Tone;
    icon?: string;
    children: ReactNode;
}

export function StatusBadge({ tone = 'neutral', icon, children }: StatusBadgeProps): ReactElement {
    return (
        <span className={classes.badge} data-tone={tone}>
            {icon && <Icon path={icon} size={16} />}
            {children}
        </span>
    );
}
