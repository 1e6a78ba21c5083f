import { Box, Button, Group, PasswordInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import {
    changePasswordRequestSchema,
    MIN_PASSWORD_LENGTH,
    type ChangePasswordRequest,
} from '@waypost/common';
import type { ReactElement } from 'react';

import { getFieldErrors, sendRequest } from '../../api/apiClient';
import { validateForm } from '../../domain/validateForm';
import { ErrorNotice, PageHeader, Panel, showSuccessToast } from '../ui';

const formSchema = changePasswordRequestSchema
    .extend({ repeatedPassword: changePasswordRequestSchema.shape.currentPassword })
    .refine((values) => values.repeatedPassword === values.newPassword, {
        path: ['repeatedPassword'],
        message: 'The two passwords differ',
    });

function isWrongPassword(error: unknown): boolean {
    return 'currentPassword' in getFieldErrors(error);
}

export function PasswordPage(): ReactElement {
    const form = useForm({
        initialValues: { currentPassword: '', newPassword: '', repeatedPassword: '' },
        validate: (values) => validateForm(formSchema, values),
    });
    const changePassword = useMutation({
        mutationFn: (body: ChangePasswordRequest) =>
            sendRequest('/staff/me/password', { method: 'PUT', body }),
        onSuccess: () => {
            form.reset();
            showSuccessToast('Password changed');
        },
        onError: (error) =>
            isWrongPassword(error) &&
            form.setFieldError('currentPassword', 'This is not your current password'),
        gcTime: 0,
    });

    return (
        <>
            <PageHeader
                title="Change password"
                description="You stay signed in here and are signed out everywhere else."
            />
            <Box
                component="form"
                maw="32rem"
                noValidate
                onSubmit={form.onSubmit(({ repeatedPassword, ...request }) =>
                    changePassword.mutate(request),
                )}
            >
                <Panel>
                    <ErrorNotice
                        error={isWrongPassword(changePassword.error) ? null : changePassword.error}
                    />
                    <PasswordInput
                        label="Current password"
                        autoComplete="current-password"
                        {...form.getInputProps('currentPassword')}
                    />
                    <PasswordInput
                        label="New password"
                        description={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
                        autoComplete="new-password"
                        {...form.getInputProps('newPassword')}
                    />
                    <PasswordInput
                        label="Repeat the new password"
                        autoComplete="new-password"
                        {...form.getInputProps('repeatedPassword')}
                    />
                    <Group>
                        <Button type="submit" loading={changePassword.isPending}>
                            Change password
                        </Button>
                    </Group>
                </Panel>
            </Box>
        </>
    );
}
