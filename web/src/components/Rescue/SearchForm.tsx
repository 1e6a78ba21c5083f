import { Button, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { mdiMagnify } from '@mdi/js';
import { rescueSearchRequestSchema, type RescueSearchRequest } from '@waypost/common';
import type { ReactElement } from 'react';

import { validateForm } from '../../domain/validateForm';
import { Icon, Panel } from '../ui';
import classes from './style.module.css';

const FIELD_MESSAGES = { phone: 'Enter an 8-digit Hong Kong mobile number' };

interface SearchFormProps {
    /** The previous search's reason, which usually holds for a companion's number too. */
    initialReason: string;
    onSubmit: (request: RescueSearchRequest) => void;
}

export function SearchForm({ initialReason, onSubmit }: SearchFormProps): ReactElement {
    const form = useForm({
        initialValues: { phone: '', reason: initialReason },
        validate: (values) => validateForm(rescueSearchRequestSchema, values, FIELD_MESSAGES),
    });
    return (
        <Panel>
            <form
                className={classes.searchForm}
                noValidate
                autoComplete="off"
                onSubmit={form.onSubmit((values) =>
                    onSubmit(rescueSearchRequestSchema.parse(values)),
                )}
            >
                <TextInput
                    label="Mobile number"
                    type="tel"
                    autoComplete="off"
                    autoFocus
                    leftSection="+852"
                    leftSectionWidth="3.75rem"
                    leftSectionPointerEvents="none"
                    classNames={{ section: classes.countryCode }}
                    {...form.getInputProps('phone')}
                />
                <TextInput
                    label="Reason"
                    placeholder="Incident number or caller"
                    autoComplete="off"
                    {...form.getInputProps('reason')}
                />
                <Button type="submit" leftSection={<Icon path={mdiMagnify} />}>
                    Search
                </Button>
            </form>
            <Text c="dimmed" size="sm">
                Every search is recorded in the audit log with your account and the reason.
            </Text>
        </Panel>
    );
}
