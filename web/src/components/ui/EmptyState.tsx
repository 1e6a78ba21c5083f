import { Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

import { Icon, type Tone } from './Icon';
import classes from './style.module.css';

interface EmptyStateProps {
    icon: string;
    title: string;
    tone?: Tone;
    action?: ReactNode;
    /** What to do next. */
    children?: ReactNode;
}

export function EmptyState({
    icon,
    title,
    tone = 'success',
    action,
    children,
}: EmptyStateProps): ReactElement {
    return (
        <div className={classes.emptyState} role={tone === 'danger' ? 'alert' : 'status'}>
            <span className={classes.emptyStateIcon} data-tone={tone}>
                <Icon path={icon} size={36} />
            </span>
            <Title order={2}>{title}</Title>
            {children && (
                <Text c="dimmed" maw="30rem">
                    {children}
                </Text>
            )}
            {action && <div className={classes.emptyStateAction}>{action}</div>}
        </div>
    );
}
