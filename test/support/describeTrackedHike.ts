import { readFile } from 'node:fs/promises';

import { calculateDistanceM, type Coordinate } from '@waypost/common';

import type { Fix } from '../../app/src/domain/fix';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../app/src/domain/time';
import { readGpxFixes } from '../../dev/recording/readGpxFixes';
import { ApiHiker } from './apiHiker';
import { clickButton, readText, setUpBackOffice } from './backOffice';

interface TrackedHike {
    readGpxText: () => Promise<string>;
    expectedLastPosition: Coordinate;
}

/** Replays `fixes` on the hiker's clock, offline for the middle hour. Resolves that hour's fixes. */
async function replayWithOutage(hiker: ApiHiker, fixes: Fix[]) {
    const { clock, location } = hiker.phone.gateways;
    const offsetMs = clock.getTimeMs() - fixes[0].t;
    const outageStartMs = (fixes[0].t + fixes[fixes.length - 1].t - HOUR_MS) / 2 + offsetMs;
    const outageFixes: Fix[] = [];
    for (const recordedFix of fixes) {
        const fix = { ...recordedFix, t: recordedFix.t + offsetMs };
        const isInOutage = fix.t >= outageStartMs && fix.t < outageStartMs + HOUR_MS;
        hiker.advanceClocks(fix.t - clock.getTimeMs());
        await hiker.setOnline(!isInOutage);
        await location.emitFixes([fix]);
        if (isInOutage) {
            outageFixes.push(fix);
        }
    }
    // The hiker rests at the end, until the next scheduled upload has gone.
    const { lat, lng } = fixes[fixes.length - 1];
    await hiker.reportFixes(6 * MINUTE_MS, { lat, lng });
    return outageFixes;
}

/** Follows a hike from the app's tracking service, through the API, to the rescue page. */
export function describeTrackedHike({ readGpxText, expectedLastPosition }: TrackedHike) {
    const office = setUpBackOffice();
    let hiker: ApiHiker;
    let outageFixes: Fix[];

    beforeAll(async () => {
        hiker = await new ApiHiker(office.api).start();
        outageFixes = await replayWithOutage(hiker, readGpxFixes(await readGpxText()).flat());
    });

    async function searchHiker() {
        const page = await office.openPage('rescuer', '/rescue');
        await page.getByLabel('Mobile number').fill(hiker.number);
        await page.getByLabel('Reason').fill('Reported missing');
        await clickButton(page, 'Search');
        return page;
    }

    async function downloadRouteTimes() {
        const page = await searchHiker();
        const [download] = await Promise.all([
            page.waitForEvent('download'),
            clickButton(page, 'Download GPX'),
        ]);
        const gpxText = await readFile(await download.path(), 'utf8');
        // Not `readGpxFixes`, which skips a segment that has only one point.
        return [...gpxText.matchAll(/<time>(.+?)<\/time>/g)].map(([, time]) => Date.parse(time));
    }

    it('shows the last position and the route on the rescue page', async () => {
        const page = await searchHiker();

        const text = await readText(page.getByRole('region', { name: 'Last position' }));

        const [lat, lng] = (text.match(/\d+\.\d{4,}/g) ?? []).map(Number);
        expect(calculateDistanceM({ lat, lng }, expectedLastPosition)).toBeLessThan(20);
        await page.getByTitle('Last position', { exact: true }).waitFor();
    });

    it('has a point at most 30 s before each fix of the outage', async () => {
        const timesMs = await downloadRouteTimes();

        const uncoveredFixes = outageFixes.filter(
            ({ t }) => !timesMs.some((timeMs) => timeMs <= t && t - timeMs <= 30 * SECOND_MS),
        );
        expect(outageFixes.length).toBeGreaterThan(100);
        expect(uncoveredFixes).toEqual([]);
    });

    it('has no duplicate point', async () => {
        const timesMs = await downloadRouteTimes();

        expect(new Set(timesMs).size).toBe(timesMs.length);
    });

    // This runs last, because it ends the session that the other tests read.
    it('leaves neither points nor the number in the database after Stop', async () => {
        await hiker.stop();

        const [{ databaseText }] = await office.api.query<{ databaseText: string }>(
            `SELECT schema_to_xml('public', false, false, '')::text AS "databaseText"`,
        );
        expect(databaseText).toContain('tracking_session');
        expect(databaseText).not.toContain(hiker.number);
        expect(await office.api.query('SELECT FROM tracking_point')).toEqual([]);
    });
}
