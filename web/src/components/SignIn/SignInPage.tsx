import { Button, PasswordInput, Text, TextInput, Title } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
    loginRequestSchema,
    staffAccountSchema,
    type LoginRequest,
    type StaffAccount,
} from '@waypost/common';
import type { ReactElement } from 'react';

import { hasStatus, requestJson } from '../../api/apiClient';
import { sessionQuery } from '../../api/session.api';
import { validateForm } from '../../domain/validateForm';
import { Brand, Notice } from '../ui';
import { HillsArtwork } from './HillsArtwork';
import classes from './style.module.css';

const REFUSAL_MESSAGE = 'The email, password or code is wrong. Try again with a new code.';
const FIELD_MESSAGES = {
    email: 'Enter your email address',
    password: 'Enter your password',
    totpCode: 'Enter the 6 digits from your authenticator app',
};

export function SignInPage({ expiredAccount }: { expiredAccount?: StaffAccount }): ReactElement {
    const queryClient = useQueryClient();
    const form = useForm<LoginRequest>({
        initialValues: { email: expiredAccount?.email ?? '', password: '', totpCode: '' },
        validate: (values) => validateForm(loginRequestSchema, values, FIELD_MESSAGES),
    });

    function startSession(account: StaffAccount): void {
        if (expiredAccount && expiredAccount.id !== account.id) {
            // A page load discards what the previous account had open.
            window.location.replace(import.meta.env.BASE_URL);
            return;
        }
        queryClient.setQueryData(sessionQuery.queryKey, { account, isExpired: false });
        void queryClient.refetchQueries({ type: 'active' });
    }

    const signIn = useMutation({
        mutationFn: (body: LoginRequest) =>
            requestJson('/staff/login', staffAccountSchema, { method: 'POST', body }),
        onSuccess: startSession,
        onError: () => form.setFieldValue('totpCode', ''),
        gcTime: 0,
    });

    return (
        <div className={classes.page}>
            <title>Sign in · Waypost</title>
            <div className={classes.hero}>
                <Brand />
                <p className={classes.tagline}>
                    Warn people in time.
                    <br />
                    Find them when it matters.
                </p>
                <HillsArtwork />
            </div>
            <main className={classes.main}>
                <form
                    className={classes.form}
                    noValidate
                    onSubmit={form.onSubmit((values) => signIn.mutate(values))}
                >
                    <Title>Sign in</Title>
                    {expiredAccount && signIn.isIdle && (
                        <Notice tone="warning" title="Your session has ended">
                            Sign in again to continue where you were.
                        </Notice>
                    )}
                    {signIn.error && (
                        <Notice tone="danger">
                            {hasStatus(signIn.error, 401) ? REFUSAL_MESSAGE : signIn.error.message}
                        </Notice>
                    )}
                    <TextInput
                        label="Email"
                        type="email"
                        autoComplete="username"
                        {...form.getInputProps('email')}
                    />
                    <PasswordInput
                        label="Password"
                        autoComplete="current-password"
                        {...form.getInputProps('password')}
                    />
                    <TextInput
                        label="Authenticator code"
                        inputMode="numeric"
                        autoComplete="one-time-code"
                        placeholder="6 digits"
                        {...form.getInputProps('totpCode')}
                    />
                    <Button type="submit" size="lg" mt="xs" loading={signIn.isPending}>
                        Sign in
                    </Button>
                    <Text c="dimmed" size="sm">
                        Lost your password or your authenticator? An administrator can reset both.
                    </Text>
                </form>
            </main>
        </div>
    );
}
