import { Button, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPlus } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import type { StaffEnrolment } from '@waypost/common';
import { useState, type ReactElement } from 'react';

import { Icon, PageHeader, QueryView, RowList } from '../ui';
import { AccountRow } from './AccountRow';
import { accountsQuery } from './accounts.api';
import { EnrolmentDialog } from './EnrolmentDialog';
import { NewAccountForm } from './NewAccountForm';

export function AccountsPage(): ReactElement {
    const query = useQuery(accountsQuery);
    const [isFormOpen, form] = useDisclosure();
    const [enrolment, setEnrolment] = useState<StaffEnrolment | null>(null);

    function showNewAccount(newEnrolment: StaffEnrolment): void {
        form.close();
        setEnrolment(newEnrolment);
        void query.refetch();
    }

    return (
        <>
            <PageHeader
                title="Accounts"
                description="Each account has one role and sees only that role’s pages."
                actions={
                    <Button leftSection={<Icon path={mdiPlus} />} onClick={form.open}>
                        Add account
                    </Button>
                }
            />
            <QueryView query={query}>
                {({ items }) => (
                    <RowList label="Accounts">
                        {items.map((account) => (
                            <AccountRow
                                key={account.id}
                                account={account}
                                onEnrolment={setEnrolment}
                            />
                        ))}
                    </RowList>
                )}
            </QueryView>
            <Modal
                title="Add account"
                opened={isFormOpen}
                onClose={form.close}
                closeOnClickOutside={false}
            >
                <NewAccountForm onCreated={showNewAccount} onCancel={form.close} />
            </Modal>
            {enrolment && (
                <EnrolmentDialog enrolment={enrolment} onClose={() => setEnrolment(null)} />
            )}
        </>
    );
}
