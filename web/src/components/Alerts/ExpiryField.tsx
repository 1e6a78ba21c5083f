import { Button, Group, TextInput } from '@mantine/core';
import { DAY_MS, HOUR_MS } from '@waypost/common';
import type { ReactElement } from 'react';

import { formatDateTimeInput } from '../../domain/formatTime';
import { useNow } from '../ui';
import type { AlertFieldProps } from './ClassificationFields';

const DURATIONS_MS = { 'In 3 hours': 3 * HOUR_MS, 'In 1 day': DAY_MS, 'In 1 week': 7 * DAY_MS };

export function ExpiryField({ form }: AlertFieldProps): ReactElement {
    const nowMs = useNow();

    function expireAfter(durationMs: number): void {
        form.setFieldValue('expiresAt', formatDateTimeInput(nowMs + durationMs));
        form.setFieldValue('isExpiryIncomplete', false);
    }

    return (
        <>
            <TextInput
                type="datetime-local"
                label="Ends at (Hong Kong time)"
                description="Leave empty to keep the alert in force until you withdraw it."
                {...form.getInputProps('expiresAt')}
                onBlur={({ target }) =>
                    form.setFieldValue('isExpiryIncomplete', target.validity.badInput)
                }
            />
            <Group gap="xs">
                {Object.entries(DURATIONS_MS).map(([label, durationMs]) => (
                    <Button key={label} variant="light" onClick={() => expireAfter(durationMs)}>
                        {label}
                    </Button>
                ))}
                {form.values.expiresAt !== '' && (
                    <Button variant="subtle" onClick={() => form.setFieldValue('expiresAt', '')}>
                        No end time
                    </Button>
                )}
            </Group>
        </>
    );
}
