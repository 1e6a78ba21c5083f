import { Input, Stack, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

import classes from './style.module.css';

interface FieldGroupProps {
    label: string;
    hint?: string;
    error?: string;
    children: ReactNode;
}

/** A heading for an input that consists of several controls. */
export function FieldGroup({ label, hint, error, children }: FieldGroupProps): ReactElement {
    return (
        <fieldset className={classes.group}>
            <legend>{label}</legend>
            <Stack gap="sm">
                {hint && (
                    <Text c="dimmed" size="sm">
                        {hint}
                    </Text>
                )}
                {error && <Input.Error size="md">{error}</Input.Error>}
                {children}
            </Stack>
        </fieldset>
    );
}
