import { Group, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

import classes from './style.module.css';

interface ActionBarProps {
    status: string;
    /** Replaces `status`. */
    error?: string | false;
    /** Shown above the buttons, where the user is looking after a failed action. */
    notice?: ReactNode;
    children: ReactNode;
}

/** The buttons of a long form, pinned to the bottom of the window. */
export function ActionBar({ status, error, notice, children }: ActionBarProps): ReactElement {
    return (
        <div className={classes.actionBar}>
            {notice}
            <Group justify="space-between" gap="xs">
                <Text role="status" size="sm" c={error ? 'red' : 'dimmed'} fw={error ? 700 : 400}>
                    {error || status}
                </Text>
                <Group gap="xs" ml="auto">
                    {children}
                </Group>
            </Group>
        </div>
    );
}
