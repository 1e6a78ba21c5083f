import type { StaffAccount } from '@waypost/common';
import { createContext, use } from 'react';

export const AccountContext = createContext<StaffAccount | null>(null);

/** The signed-in account. */
export function useAccount(): StaffAccount {
    const account = use(AccountContext);
    if (!account) {
        throw new Error('useAccount must be called inside AccountContext');
    }
    return account;
}
