import { Button, Menu } from '@mantine/core';
import { mdiCancel, mdiChevronDown } from '@mdi/js';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import {
    STAFF_ROLES,
    type StaffAccount,
    type StaffEnrolment,
    type StaffRole,
    type UpdateAccountRequest,
} from '@waypost/common';
import type { ReactElement } from 'react';

import { formatDateTime } from '../../domain/formatTime';
import { ROLES } from '../../domain/roles';
import { useAccount } from '../../providers/AccountContext';
import {
    confirmAction,
    Icon,
    IconTile,
    Row,
    showErrorToast,
    showSuccessToast,
    StatusBadge,
} from '../ui';
import { accountsQuery, resetCredentials, updateAccount } from './accounts.api';

interface AccountRowProps {
    account: StaffAccount;
    onEnrolment: (enrolment: StaffEnrolment) => void;
}

function AccountMenu({ account, onEnrolment }: AccountRowProps): ReactElement {
    const queryClient = useQueryClient();
    const update = useMutation({
        mutationFn: (changes: UpdateAccountRequest) => updateAccount(account.id, changes),
        onSuccess: () => showSuccessToast(`Updated ${account.email}`),
        onError: showErrorToast,
        onSettled: () => queryClient.invalidateQueries(accountsQuery),
    });
    const reset = useMutation({
        mutationFn: () => resetCredentials(account.id),
        onSuccess: onEnrolment,
        onError: showErrorToast,
        gcTime: 0,
    });

    async function changeRole(role: StaffRole): Promise<void> {
        const isConfirmed = await confirmAction({
            title: `Change the role to ${ROLES[role].name}?`,
            message: `${account.email} gets this role at once. ${ROLES[role].description}`,
            confirmLabel: 'Change role',
        });
        if (isConfirmed) {
            update.mutate({ role });
        }
    }

    async function disableAccount(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: 'Disable this account?',
            message: `${account.email} loses access at once. You can enable it again later.`,
            confirmLabel: 'Disable',
            isDestructive: true,
        });
        if (isConfirmed) {
            update.mutate({ isDisabled: true });
        }
    }

    async function resetSignIn(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: 'Reset the password and authenticator?',
            message: `${account.email} is signed out, and can sign in only with the new details.`,
            confirmLabel: 'Reset',
            isDestructive: true,
        });
        if (isConfirmed) {
            reset.mutate();
        }
    }

    return (
        <Menu position="bottom-end" shadow="md">
            <Menu.Target>
                <Button
                    variant="light"
                    aria-label={`Manage ${account.email}`}
                    rightSection={<Icon path={mdiChevronDown} />}
                    loading={update.isPending || reset.isPending}
                >
                    Manage
                </Button>
            </Menu.Target>
            <Menu.Dropdown>
                {STAFF_ROLES.filter((role) => role !== account.role).map((role) => (
                    <Menu.Item key={role} onClick={() => changeRole(role)}>
                        Change role to {ROLES[role].name}
                    </Menu.Item>
                ))}
                <Menu.Divider />
                <Menu.Item onClick={resetSignIn}>Reset password and authenticator</Menu.Item>
                {account.isDisabled ? (
                    <Menu.Item onClick={() => update.mutate({ isDisabled: false })}>
                        Enable account
                    </Menu.Item>
                ) : (
                    <Menu.Item c="red" onClick={disableAccount}>
                        Disable account
                    </Menu.Item>
                )}
            </Menu.Dropdown>
        </Menu>
    );
}

export function AccountRow({ account, onEnrolment }: AccountRowProps): ReactElement {
    const isOwnAccount = useAccount().id === account.id;
    const role = ROLES[account.role];
    const lastSignIn = account.lastLoginAt
        ? `Last signed in ${formatDateTime(account.lastLoginAt)}`
        : 'Never signed in';
    return (
        <Row
            leading={
                <IconTile path={role.icon} tone={account.isDisabled ? 'neutral' : 'success'} />
            }
            title={account.email}
            description={`${role.name} · ${lastSignIn}`}
            trailing={
                <>
                    {account.isDisabled && (
                        <StatusBadge tone="danger" icon={mdiCancel}>
                            Disabled
                        </StatusBadge>
                    )}
                    {isOwnAccount ? (
                        <StatusBadge>Your account</StatusBadge>
                    ) : (
                        <AccountMenu account={account} onEnrolment={onEnrolment} />
                    )}
                </>
            }
        />
    );
}
