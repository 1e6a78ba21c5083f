import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { hasStatus, sendRequest } from '../../api/apiClient';
import { LoadingPanel, PageHeader, QueryView } from '../ui';

async function signOut(): Promise<null> {
    await sendRequest('/staff/logout', { method: 'POST' }).catch((error: unknown) => {
        if (!hasStatus(error, 401)) {
            throw error;
        }
    });
    // A page load discards everything that the account had in memory.
    window.location.replace(import.meta.env.BASE_URL);
    return null;
}

/** Signing out is a route, so that a form's unsaved-changes guard applies to it. */
export function SignOutPage(): ReactElement {
    const query = useQuery({ queryKey: ['signOut'], queryFn: signOut, gcTime: 0 });
    return (
        <>
            <PageHeader title={query.isError ? 'You are still signed in' : 'Signing out'} />
            <QueryView query={query}>{() => <LoadingPanel />}</QueryView>
        </>
    );
}
