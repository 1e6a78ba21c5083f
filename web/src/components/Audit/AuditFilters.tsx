import { Button, Group, NativeSelect, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { auditSearchRequestSchema, DAY_MS, type AuditSearchRequest } from '@waypost/common';
import type { ReactElement } from 'react';

import { parseDateTimeInput } from '../../domain/formatTime';
import { validateForm } from '../../domain/validateForm';
import { FieldGrid, Panel } from '../ui';
import { ACTION_FILTERS } from './auditActions';

const EMPTY_VALUES = { action: '', actorEmail: '', phone: '', from: '', to: '' };
const FIELD_MESSAGES = { phone: 'Enter all 8 digits of the number' };

/** `offsetMs` after the start of a `date` input's day in Hong Kong. */
function convertDate(inputValue: string, offsetMs: number): string | undefined {
    const startOfDay = inputValue && parseDateTimeInput(`${inputValue}T00:00`);
    return startOfDay ? new Date(Date.parse(startOfDay) + offsetMs).toJSON() : undefined;
}

function createRequest(values: typeof EMPTY_VALUES): AuditSearchRequest {
    return {
        action: values.action || undefined,
        actorEmail: values.actorEmail.trim() || undefined,
        phone: values.phone.trim() || undefined,
        from: convertDate(values.from, 0),
        to: convertDate(values.to, DAY_MS - 1),
    };
}

interface AuditFiltersProps {
    onApply: (filters: AuditSearchRequest) => void;
}

export function AuditFilters({ onApply }: AuditFiltersProps): ReactElement {
    const form = useForm({
        initialValues: EMPTY_VALUES,
        validate: (values) =>
            validateForm(auditSearchRequestSchema, createRequest(values), FIELD_MESSAGES),
    });

    function clearFilters(): void {
        form.reset();
        onApply({});
    }

    return (
        <form
            noValidate
            autoComplete="off"
            onSubmit={form.onSubmit((values) => onApply(createRequest(values)))}
        >
            <Panel>
                <FieldGrid>
                    <NativeSelect
                        label="Activity"
                        data={ACTION_FILTERS}
                        {...form.getInputProps('action')}
                    />
                    <TextInput label="Staff email" {...form.getInputProps('actorEmail')} />
                    <TextInput
                        label="Number searched"
                        type="tel"
                        {...form.getInputProps('phone')}
                    />
                    <TextInput label="From" type="date" {...form.getInputProps('from')} />
                    <TextInput label="To" type="date" {...form.getInputProps('to')} />
                </FieldGrid>
                <Group gap="xs">
                    <Button type="submit">Apply filters</Button>
                    <Button variant="subtle" onClick={clearFilters}>
                        Clear
                    </Button>
                </Group>
            </Panel>
        </form>
    );
}
