import { Container } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollRestoration } from 'react-router';

import { sessionQuery } from '../api/session.api';
import { SignInPage } from '../components/SignIn/SignInPage';
import { QueryView } from '../components/ui';
import { AccountContext } from '../providers/AccountContext';
import { RoleRoutes } from './RoleRoutes';

/** An expired session hides the page without unmounting it, so that typed text survives. */
export function SessionGate(): ReactElement {
    const query = useQuery(sessionQuery);
    const session = query.data;
    if (session === undefined) {
        return (
            <Container component="main" size="xs" py="xl">
                <title>Waypost</title>
                <QueryView query={query}>{() => null}</QueryView>
            </Container>
        );
    }
    if (session === null) {
        return <SignInPage />;
    }
    return (
        <AccountContext value={session.account}>
            {session.isExpired && <SignInPage expiredAccount={session.account} />}
            <div hidden={session.isExpired}>
                <RoleRoutes role={session.account.role} />
            </div>
            <ScrollRestoration />
        </AccountContext>
    );
}
