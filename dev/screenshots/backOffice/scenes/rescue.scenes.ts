import {
    convertToCoordinate,
    createCollectionResponseSchema,
    getPathLines,
    HOUR_MS,
    MINUTE_MS,
    type TrackingPoint,
} from '@waypost/common';
import type { Page } from 'playwright-core';
import { DataSource } from 'typeorm';

import type { OfficeScene } from '../officeScene';

const HIKE_DURATION_MS = 2 * HOUR_MS;

interface Hike {
    phone: string;
    /** The share of the trail that has been walked; 0 uploads nothing. */
    progress: number;
    batteryPercent: number;
    returnInMs: number;
}

/** Tracks a hike along a trail on Lantau, as a phone would. */
async function uploadHike(page: Page, hike: Hike): Promise<void> {
    const trailsResponse = await page.request.get('/trails');
    const { items } = createCollectionResponseSchema('trails').parse(await trailsResponse.json());
    const trail = items.find(({ name }) => /Lantau/i.test(name)) ?? items[0];
    if (!trail) {
        throw new Error('GET /trails returned no items');
    }
    const line = getPathLines(trail.path).flat();
    const walkedLine = line.slice(0, Math.min(500, Math.floor(line.length * hike.progress)));
    const startMs = Date.now() - HIKE_DURATION_MS;
    const intervalMs = Math.min(4 * MINUTE_MS, HIKE_DURATION_MS / walkedLine.length);
    const points: TrackingPoint[] = walkedLine.map((position, index) => ({
        ...convertToCoordinate(position),
        t: Math.round(Date.now() - MINUTE_MS - (walkedLine.length - 1 - index) * intervalMs),
        accuracyM: 12,
        altitudeM: position[2],
    }));
    const sessionResponse = await page.request.post('/tracking/sessions', {
        failOnStatusCode: true,
        data: {
            phone: hike.phone,
            startedAt: new Date(startMs).toISOString(),
            expiresAt: new Date(startMs + 24 * HOUR_MS).toISOString(),
            tripPlan: {
                trailId: trail.id,
                trailName: trail.name,
                plannedReturnAt: new Date(Date.now() + hike.returnInMs).toISOString(),
            },
        },
    });
    const { id } = await sessionResponse.json();
    if (points.length > 0) {
        await page.request.post(`/tracking/sessions/${id}/points`, {
            failOnStatusCode: true,
            data: { points, batteryPercent: hike.batteryPercent },
        });
    }
}

async function searchNumber(page: Page, phone: string): Promise<void> {
    await page.getByLabel('Mobile number').fill(phone);
    await page.getByLabel('Reason').fill('Sample incident 0142, reported by a relative');
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByText('refreshes every').waitFor();
}

function createScene(name: string, prepare?: OfficeScene['prepare']): OfficeScene {
    return { name: `rescue-${name}`, role: 'rescuer', path: '/rescue', prepare };
}

export const scenes: OfficeScene[] = [
    createScene('start'),
    createScene('invalid', (page) => page.getByRole('button', { name: 'Search' }).click()),
    createScene('not-found', (page) => searchNumber(page, '50000000')),
    createScene('found', async (page) => {
        const phone = '50000001';
        await uploadHike(page, { phone, progress: 0.7, batteryPercent: 64, returnInMs: HOUR_MS });
        await searchNumber(page, phone);
    }),
    createScene('refresh-failed', async (page) => {
        const phone = '50000002';
        await uploadHike(page, { phone, progress: 0.5, batteryPercent: 8, returnInMs: -HOUR_MS });
        await searchNumber(page, phone);
        await page.route('/rescue/searches', (route) => route.abort());
        await page.clock.setSystemTime(Date.now() + 40 * MINUTE_MS);
        await page.getByRole('button', { name: 'Refresh' }).click();
        await page.getByText('No contact for').waitFor();
    }),
    createScene('expired', async (page, api) => {
        const phone = '50000004';
        await uploadHike(page, { phone, progress: 0.6, batteryPercent: 15, returnInMs: -HOUR_MS });
        await api.application.get(DataSource).query(
            `UPDATE tracking_session SET expires_at = now(), retained_until = now() + interval '7 d'
            WHERE phone = $1`,
            [phone],
        );
        await searchNumber(page, phone);
    }),
    createScene('two-sessions', async (page) => {
        const hike = { phone: '50000003', batteryPercent: 80, returnInMs: HOUR_MS };
        await uploadHike(page, { ...hike, progress: 0 });
        await uploadHike(page, { ...hike, progress: 0.3 });
        await searchNumber(page, hike.phone);
    }),
];
