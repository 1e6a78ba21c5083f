import { Button, Skeleton, Stack } from '@mantine/core';
import { mdiCloudAlertOutline } from '@mdi/js';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { formatTime } from '../../domain/formatTime';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import classes from './style.module.css';

const SKELETON_WIDTHS = ['45%', '60%', '35%', '50%'];

export function LoadingPanel(): ReactElement {
    return (
        <div className={classes.panel} role="progressbar" aria-label="Loading">
            {SKELETON_WIDTHS.map((width) => (
                <Stack key={width} gap="xs" py={4}>
                    <Skeleton height={16} width={width} />
                    <Skeleton height={12} width="80%" />
                </Stack>
            ))}
        </div>
    );
}

interface QueryViewProps<Data> {
    query: UseQueryResult<Data>;
    children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. A failed refresh keeps the data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
    const retryButton = (
        <Button variant="default" loading={query.isFetching} onClick={() => query.refetch()}>
            Retry
        </Button>
    );
    if (query.isPending) {
        return <LoadingPanel />;
    }
    if (query.isLoadingError) {
        return (
            <EmptyState
                icon={mdiCloudAlertOutline}
                tone="danger"
                title="Could not load this"
                action={retryButton}
            >
                {query.error.message}
            </EmptyState>
        );
    }
    return (
        <>
            {query.isRefetchError && (
                <Notice
                    tone="warning"
                    title={`Could not refresh. Last updated ${formatTime(query.dataUpdatedAt)}`}
                    action={retryButton}
                >
                    {query.error.message}
                </Notice>
            )}
            {children(query.data)}
        </>
    );
}
