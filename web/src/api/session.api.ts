import { queryOptions } from '@tanstack/react-query';
import { staffAccountSchema, type StaffAccount } from '@waypost/common';

import { hasStatus, requestJson } from './apiClient';

export interface Session {
    account: StaffAccount;
    /** True from the first 401 until the next sign-in. */
    isExpired: boolean;
}

async function fetchSession(): Promise<Session | null> {
    try {
        return { account: await requestJson('/staff/me', staffAccountSchema), isExpired: false };
    } catch (error) {
        if (hasStatus(error, 401)) {
            return null;
        }
        throw error;
    }
}

/** Null when nobody is signed in. It is fetched once; a later 401 marks it as expired. */
export const sessionQuery = queryOptions({
    queryKey: ['session'],
    queryFn: fetchSession,
    staleTime: 'static',
});
