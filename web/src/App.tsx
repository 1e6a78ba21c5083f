import { MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';

import { queryClient } from './api/queryClient';
import { CrashPage } from './components/Shell/CrashPage';
import { SessionGate } from './navigation/SessionGate';
import { resolveCssVariables, theme } from './theme/theme';

// `useBlocker` needs a data router. The routes depend on the role, so `RoleRoutes` declares them.
const router = createBrowserRouter(
    [{ path: '*', Component: SessionGate, ErrorBoundary: CrashPage }],
    { basename: import.meta.env.BASE_URL.replace(/\/$/, '') },
);

export function App(): ReactElement {
    return (
        <MantineProvider
            theme={theme}
            cssVariablesResolver={resolveCssVariables}
            defaultColorScheme="auto"
        >
            <QueryClientProvider client={queryClient}>
                <ModalsProvider>
                    <Notifications position="top-right" />
                    <RouterProvider router={router} />
                </ModalsProvider>
            </QueryClientProvider>
        </MantineProvider>
    );
}
