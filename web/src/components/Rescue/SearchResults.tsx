import { Button, Text } from '@mantine/core';
import { mdiMagnify, mdiMapMarkerOffOutline, mdiRefresh } from '@mdi/js';
import type { ReactElement } from 'react';

import { hasStatus } from '../../api/apiClient';
import { formatTimeWithSeconds } from '../../domain/formatTime';
import type { RescueResult } from '../../domain/rescue';
import { EmptyState, Icon, Notice, PageHeader, QueryView, useNow } from '../ui';
import { SessionCard } from './SessionCard';
import { REFRESH_INTERVAL_MS, useRescueSearch, type RescueSearch } from './useRescueSearch';

interface SessionListProps {
    result: RescueResult;
    /** When `result` arrived, on the browser's clock. */
    receivedAtMs: number;
    isOutdated: boolean;
}

function SessionList({ result, receivedAtMs, isOutdated }: SessionListProps): ReactElement {
    const { sessions, endedSessionCount, searchedAt } = result;
    const elapsedMs = Math.max(0, useNow() - receivedAtMs);
    return (
        <>
            {endedSessionCount > 0 && (
                <Notice tone="warning" title="A session ended while this page was open">
                    It was stopped on the phone or it expired, and its positions were deleted.
                </Notice>
            )}
            {sessions.length > 1 && (
                <Notice tone="neutral" title={`${sessions.length} sessions use this number`}>
                    A hiker who extends tracking gets a second session, and anyone can enter any
                    number in the app. Compare each route with what you know about the hiker.
                </Notice>
            )}
            {sessions.length === 0 && (
                <EmptyState
                    icon={mdiMapMarkerOffOutline}
                    tone="neutral"
                    title="No tracking session for this number"
                >
                    Tracking was not started, has ended, or was started without a signal. Check the
                    number and try those of companions. This page keeps checking.
                </EmptyState>
            )}
            {sessions.map((session, index) => (
                <SessionCard
                    key={session.reference}
                    session={session}
                    index={index}
                    isOutdated={isOutdated}
                    serverNowMs={Date.parse(searchedAt) + elapsedMs}
                />
            ))}
        </>
    );
}

interface SearchResultsProps {
    search: RescueSearch;
    onClose: () => void;
}

export function SearchResults({ search, onClose }: SearchResultsProps): ReactElement | null {
    const query = useRescueSearch(search);
    const { phone, reason } = search.request;
    // Positions must not stay in the document behind the sign-in form.
    if (hasStatus(query.error, 401)) {
        return null;
    }
    const updateStatus =
        query.data &&
        `Updated ${formatTimeWithSeconds(query.data.searchedAt)} Hong Kong time, refreshes every ${REFRESH_INTERVAL_MS / 1000} s`;
    return (
        <>
            <PageHeader
                title={`+852 ${phone.slice(0, 4)} ${phone.slice(4)}`}
                documentTitle="Find a hiker"
                description={
                    <>
                        {reason}
                        <Text span display="block" size="sm">
                            {updateStatus}
                        </Text>
                    </>
                }
                actions={
                    <>
                        <Button
                            variant="default"
                            leftSection={<Icon path={mdiRefresh} />}
                            onClick={() => query.refetch()}
                        >
                            Refresh
                        </Button>
                        <Button leftSection={<Icon path={mdiMagnify} />} onClick={onClose}>
                            New search
                        </Button>
                    </>
                }
            />
            <QueryView query={query}>
                {(result) => (
                    <SessionList
                        result={result}
                        receivedAtMs={query.dataUpdatedAt}
                        isOutdated={query.isRefetchError}
                    />
                )}
            </QueryView>
        </>
    );
}
