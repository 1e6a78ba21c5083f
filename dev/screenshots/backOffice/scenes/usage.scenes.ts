import { EVENT_NAMES, getHongKongDay, type Usage } from '@waypost/common';

import type { OfficeScene } from '../officeScene';

const DAY_COUNT = 30;

/** The API accepts only a week of counts, so a month has to replace its response. */
function createSampleUsage(): Usage {
    const days = Array.from({ length: DAY_COUNT }, (_value, index) =>
        getHongKongDay(Date.now(), index + 1 - DAY_COUNT),
    );
    const dailyTotals = days.map(
        (_day, index) => (index % 7 > 4 ? 2600 : 1200) + ((index * 137) % 500),
    );
    return {
        days,
        appVersions: ['1.0.0'],
        events: EVENT_NAMES.map((name, index) => ({
            name,
            counts: dailyTotals.map((total) => Math.round(total / (1 + index ** 1.7))),
        })),
    };
}

export const scenes: OfficeScene[] = [
    {
        name: 'usage-counts',
        role: 'admin',
        path: '/usage',
        async prepare(page) {
            await page.route('**/staff/usage*', (route) =>
                route.fulfill({ json: createSampleUsage() }),
            );
            await page.reload();
            await page.getByRole('list', { name: 'Daily counts' }).waitFor();
        },
    },
    {
        name: 'usage-empty',
        role: 'admin',
        path: '/usage',
        async prepare(page) {
            await page.getByText('No counts for this selection').waitFor();
        },
    },
];
