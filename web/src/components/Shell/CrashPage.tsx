import { Button, Container } from '@mantine/core';
import { mdiAlertCircleOutline } from '@mdi/js';
import type { ReactElement } from 'react';

import { EmptyState } from '../ui';

export function CrashPage(): ReactElement {
    return (
        <Container component="main" size="xs" py="xl">
            <title>Waypost</title>
            <EmptyState
                icon={mdiAlertCircleOutline}
                tone="danger"
                title="Something went wrong"
                action={<Button onClick={() => window.location.reload()}>Reload</Button>}
            >
                Reload the page to continue. What you saved is not affected.
            </EmptyState>
        </Container>
    );
}
