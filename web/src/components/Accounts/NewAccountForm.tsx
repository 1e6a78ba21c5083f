import { Button, Group, Radio, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { createAccountRequestSchema, STAFF_ROLES, type StaffEnrolment } from '@waypost/common';
import type { ReactElement } from 'react';

import { ROLES } from '../../domain/roles';
import { validateForm } from '../../domain/validateForm';
import { ErrorNotice } from '../ui';
import { createAccount } from './accounts.api';

interface NewAccountFormProps {
    onCreated: (enrolment: StaffEnrolment) => void;
    onCancel: () => void;
}

export function NewAccountForm({ onCreated, onCancel }: NewAccountFormProps): ReactElement {
    const form = useForm({
        initialValues: { email: '', role: '' },
        validate: (values) => validateForm(createAccountRequestSchema, values),
    });
    const creation = useMutation({ mutationFn: createAccount, onSuccess: onCreated, gcTime: 0 });
    return (
        <form
            noValidate
            onSubmit={form.onSubmit((values) =>
                creation.mutate(createAccountRequestSchema.parse(values)),
            )}
        >
            <Stack>
                <ErrorNotice error={creation.error} />
                <TextInput
                    label="Email"
                    type="email"
                    autoComplete="off"
                    data-autofocus
                    {...form.getInputProps('email')}
                />
                <Radio.Group label="Role" size="md" {...form.getInputProps('role')}>
                    <Stack gap="sm" my={4}>
                        {STAFF_ROLES.map((role) => (
                            <Radio
                                key={role}
                                value={role}
                                label={ROLES[role].name}
                                description={ROLES[role].description}
                            />
                        ))}
                    </Stack>
                </Radio.Group>
                <Group justify="flex-end" gap="xs">
                    <Button variant="default" onClick={onCancel}>
                        Cancel
                    </Button>
                    <Button type="submit" loading={creation.isPending}>
                        Create account
                    </Button>
                </Group>
            </Stack>
        </form>
    );
}
