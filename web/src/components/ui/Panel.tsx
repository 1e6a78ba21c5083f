import { Group, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

import classes from './style.module.css';

interface PanelProps {
    title?: string;
    description?: ReactNode;
    actions?: ReactNode;
    children: ReactNode;
}

/** The white card. Its children are stacked with a gap. */
export function Panel({ title, description, actions, children }: PanelProps): ReactElement {
    return (
        <section className={classes.panel} aria-label={title}>
            {title && (
                <Group justify="space-between" gap="xs">
                    <div>
                        <Title order={2}>{title}</Title>
                        {description && (
                            <Text c="dimmed" size="sm">
                                {description}
                            </Text>
                        )}
                    </div>
                    {actions}
                </Group>
            )}
            {children}
        </section>
    );
}
