import { Button, NativeSelect, SegmentedControl, TextInput } from '@mantine/core';
import { mdiBellCheckOutline, mdiMagnify, mdiPlus } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { ALERT_TYPES, MINUTE_MS, type ManagedAlert } from '@waypost/common';
import { useState, type ReactElement } from 'react';
import { Link } from 'react-router';

import { alertListQuery } from '../../api/alerts.api';
import { filterAlerts, type AlertFilter } from '../../domain/alerts/describeAlert';
import { EmptyState, Icon, PageHeader, Pager, QueryView, RowList, useNow } from '../ui';
import { AlertRow } from './AlertRow';
import { ALERT_TYPE_STYLES } from './alertTypes';
import classes from './style.module.css';

const PAGE_SIZE = 50;
const STATUS_LABELS = { active: 'In force', ended: 'Ended' };
const TYPE_OPTIONS = [
    { value: 'all', label: 'All types' },
    ...ALERT_TYPES.map((type) => ({ value: type, label: ALERT_TYPE_STYLES[type].name })),
];

function NoAlerts({ filter }: { filter: AlertFilter }): ReactElement {
    if (filter.query !== '' || filter.type !== 'all') {
        return (
            <EmptyState icon={mdiMagnify} title="No alerts match">
                Try another word or another type.
            </EmptyState>
        );
    }
    return filter.status === 'active' ? (
        <EmptyState icon={mdiBellCheckOutline} title="No alerts in force">
            Choose New alert to publish one.
        </EmptyState>
    ) : (
        <EmptyState icon={mdiBellCheckOutline} title="No ended alerts">
            Withdrawn and expired alerts are listed here for up to 30 days.
        </EmptyState>
    );
}

function AlertList({ alerts }: { alerts: ManagedAlert[] }): ReactElement {
    const nowMs = useNow(MINUTE_MS);
    const [filter, setFilter] = useState<AlertFilter>({ status: 'active', type: 'all', query: '' });
    const [requestedPage, setRequestedPage] = useState(1);
    const matches = filterAlerts(alerts, filter, nowMs);
    const pageCount = Math.ceil(matches.length / PAGE_SIZE);
    const page = Math.min(requestedPage, pageCount);
    const statusOptions = (['active', 'ended'] as const).map((status) => {
        const alertCount = filterAlerts(alerts, { ...filter, status }, nowMs).length;
        return { value: status, label: `${STATUS_LABELS[status]} (${alertCount})` };
    });

    function changeFilter(change: Partial<AlertFilter>): void {
        setFilter({ ...filter, ...change });
        setRequestedPage(1);
    }

    return (
        <>
            <div className={classes.filters}>
                <SegmentedControl
                    aria-label="Status"
                    classNames={{ root: classes.segments, label: classes.segment }}
                    data={statusOptions}
                    value={filter.status}
                    onChange={(status) => changeFilter({ status: status as AlertFilter['status'] })}
                />
                <TextInput
                    className={classes.search}
                    type="search"
                    aria-label="Search alerts"
                    placeholder="Search alerts"
                    leftSection={<Icon path={mdiMagnify} />}
                    value={filter.query}
                    onChange={(event) => changeFilter({ query: event.target.value })}
                />
                <NativeSelect
                    aria-label="Type"
                    data={TYPE_OPTIONS}
                    value={filter.type}
                    onChange={(event) =>
                        changeFilter({ type: event.target.value as AlertFilter['type'] })
                    }
                />
            </div>
            {matches.length === 0 ? (
                <NoAlerts filter={filter} />
            ) : (
                <RowList label="Alerts">
                    {matches.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map((alert) => (
                        <AlertRow key={alert.id} alert={alert} nowMs={nowMs} />
                    ))}
                </RowList>
            )}
            {pageCount > 1 && (
                <Pager
                    summary={`Page ${page} of ${pageCount}`}
                    hasPrevious={page > 1}
                    hasNext={page < pageCount}
                    onPrevious={() => setRequestedPage(page - 1)}
                    onNext={() => setRequestedPage(page + 1)}
                />
            )}
        </>
    );
}

export function AlertListPage(): ReactElement {
    const query = useQuery(alertListQuery);
    return (
        <>
            <PageHeader
                title="Alerts"
                description="What phones show now, from editors and from the official feeds."
                actions={
                    <Button component={Link} to="/alerts/new" leftSection={<Icon path={mdiPlus} />}>
                        New alert
                    </Button>
                }
            />
            <QueryView query={query}>{({ items }) => <AlertList alerts={items} />}</QueryView>
        </>
    );
}
