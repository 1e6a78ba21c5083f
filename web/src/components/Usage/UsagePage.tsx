import { NativeSelect } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MAX_USAGE_DAY_COUNT, usageSchema } from '@waypost/common';
import { useState, type ReactElement } from 'react';

import { requestJson } from '../../api/apiClient';
import { FieldGrid, PageHeader, Panel, QueryView } from '../ui';
import { UsageReport } from './UsageReport';

const PERIOD_OPTIONS = [7, 30, MAX_USAGE_DAY_COUNT].map((dayCount) => ({
    value: String(dayCount),
    label: `Last ${dayCount} days`,
}));
const PLATFORM_OPTIONS = [
    { value: '', label: 'iOS and Android' },
    { value: 'ios', label: 'iOS' },
    { value: 'android', label: 'Android' },
];

export function UsagePage(): ReactElement {
    const [dayCount, setDayCount] = useState('30');
    const [platform, setPlatform] = useState('');
    const [appVersion, setAppVersion] = useState('');
    const filters = { dayCount, platform, appVersion };
    const query = useQuery({
        queryKey: ['usage', filters],
        queryFn: () => requestJson('/staff/usage', usageSchema, { query: filters }),
        placeholderData: keepPreviousData,
    });
    // The selected version stays listed in a period in which it did not report.
    const versions = new Set([...(query.data?.appVersions ?? []), appVersion].filter(Boolean));
    return (
        <>
            <PageHeader
                title="Usage"
                description="Anonymous daily counts from phones that share them. They count events, not people, and can arrive up to a week late."
            />
            <Panel>
                <FieldGrid>
                    <NativeSelect
                        label="Period"
                        data={PERIOD_OPTIONS}
                        value={dayCount}
                        onChange={(event) => setDayCount(event.currentTarget.value)}
                    />
                    <NativeSelect
                        label="Platform"
                        data={PLATFORM_OPTIONS}
                        value={platform}
                        onChange={(event) => setPlatform(event.currentTarget.value)}
                    />
                    <NativeSelect
                        label="App version"
                        data={[{ value: '', label: 'All versions' }, ...versions]}
                        value={appVersion}
                        onChange={(event) => setAppVersion(event.currentTarget.value)}
                    />
                </FieldGrid>
            </Panel>
            <QueryView query={query}>{(usage) => <UsageReport usage={usage} />}</QueryView>
        </>
    );
}
