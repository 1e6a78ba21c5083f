import { Button } from '@mantine/core';
import { mdiSignDirection } from '@mdi/js';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { EmptyState, PageHeader } from '../ui';

export function NotFoundPage(): ReactElement {
    return (
        <>
            <PageHeader title="Page not found" />
            <EmptyState
                icon={mdiSignDirection}
                title="This page is not available"
                action={
                    <Button component={Link} to="/">
                        Go to my start page
                    </Button>
                }
            >
                The address is wrong, or the page belongs to another role.
            </EmptyState>
        </>
    );
}
