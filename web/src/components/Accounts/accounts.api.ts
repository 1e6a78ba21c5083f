import { queryOptions } from '@tanstack/react-query';
import {
    staffAccountListSchema,
    staffAccountSchema,
    staffEnrolmentSchema,
    type CreateAccountRequest,
    type StaffAccount,
    type StaffEnrolment,
    type UpdateAccountRequest,
} from '@waypost/common';

import { requestJson } from '../../api/apiClient';

const ACCOUNTS_PATH = '/staff/accounts';

export const accountsQuery = queryOptions({
    queryKey: ['accounts'],
    queryFn: () => requestJson(ACCOUNTS_PATH, staffAccountListSchema),
});

export function createAccount(body: CreateAccountRequest): Promise<StaffEnrolment> {
    return requestJson(ACCOUNTS_PATH, staffEnrolmentSchema, { method: 'POST', body });
}

export function updateAccount(id: string, body: UpdateAccountRequest): Promise<StaffAccount> {
    return requestJson(`${ACCOUNTS_PATH}/${id}`, staffAccountSchema, { method: 'PATCH', body });
}

export function resetCredentials(id: string): Promise<StaffEnrolment> {
    const path = `${ACCOUNTS_PATH}/${id}/credentials`;
    return requestJson(path, staffEnrolmentSchema, { method: 'POST' });
}
