import { getPathLines, type Path } from '@waypost/common';

import type { ActivityKind } from '../../../app/src/domain/recording/activityRecord';
import { DAY_MS } from '../../../app/src/domain/time';
import { createFix } from '../../gateways/location.fake';
import { createSampleRecord } from '../../recording/createSampleRecord';
import { moveCoordinate, samplePositions } from '../../recording/simulateMovement';
import type { PhoneDriver } from '../phoneDriver';
import type { Scene } from '../scene';

const STEP_M = 20;
const STEP_INTERVAL_MS = 22_000;

interface SceneRoute {
    id: string;
    name: string;
    path: Path;
    distanceKm: number;
}

/** The routes of `kind`, those nearest to 8 km first. */
async function listRoutes(
    driver: PhoneDriver,
    kind: ActivityKind,
): Promise<[SceneRoute, ...SceneRoute[]]> {
    const routes = await driver.page.evaluate(
        async (name) => {
            const resource = window.waypost.services.content.getCollection(name);
            await resource.load();
            return (resource.state.get().data?.items ?? []) as SceneRoute[];
        },
        kind === 'hike' ? ('trails' as const) : ('cycle-routes' as const),
    );
    const [first, ...others] = routes.sort(
        (a, b) => Math.abs(a.distanceKm - 8) - Math.abs(b.distanceKm - 8),
    );
    if (!first) {
        throw new Error(`the content must have a route for kind ${kind}`);
    }
    return [first, ...others];
}

function listLines({ path }: SceneRoute): { lat: number; lng: number; altitudeM?: number }[][] {
    return getPathLines(path).map((line) =>
        line.map(([lng, lat, altitudeM]) => ({ lat, lng, altitudeM })),
    );
}

/** Records `distanceM` of a route, and then stays `strayM` east and south of that point. */
async function recordRoute(
    driver: PhoneDriver,
    { kind = 'hike' as ActivityKind, distanceM = 2400, strayM = 0, hasRoute = true } = {},
): Promise<void> {
    const [route] = await listRoutes(driver, kind);
    const positions = samplePositions(listLines(route)[0] ?? [], STEP_M).slice(
        0,
        distanceM / STEP_M + 1,
    );
    const lastPosition = moveCoordinate(positions.at(-1) ?? { lat: 0, lng: 0 }, [strayM, -strayM]);
    const fixes = [...positions, lastPosition, lastPosition, lastPosition].map((position) =>
        createFix({
            ...position,
            t: 0,
            accuracyM: 6,
            altitudeM: 24,
            speedMps: kind === 'hike' ? 0.9 : 5,
        }),
    );
    await driver.page.evaluate(
        async (hike) => {
            const { environment, gateways, services } = window.waypost;
            await services.recording.startRecording(hike.kind, hike.route);
            for (const { t, ...fields } of hike.fixes) {
                window.waypost.position = fields;
                await environment.clock.skip(hike.intervalMs);
                gateways.pedometer.addSteps(28);
                await window.waypost.moveTo(fields);
            }
        },
        {
            kind,
            fixes,
            route: hasRoute ? route : null,
            intervalMs: STEP_INTERVAL_MS / (kind === 'hike' ? 1 : 5),
        },
    );
}

async function openRecord(
    driver: PhoneDriver,
    options?: Parameters<typeof recordRoute>[1],
): Promise<void> {
    await recordRoute(driver, options);
    await driver.navigate('Record');
}

async function fillJournal(driver: PhoneDriver): Promise<void> {
    const trails = (await listRoutes(driver, 'hike')).slice(0, 4);
    const [cycleRoute] = await listRoutes(driver, 'ride');
    const records = [...trails.slice(0, 1), cycleRoute, ...trails.slice(1)].map((route, index) => {
        const isRide = route === cycleRoute;
        return createSampleRecord(listLines(route), {
            id: `record-${index}`,
            kind: isRide ? 'ride' : 'hike',
            routeName: index === 2 ? null : route.name,
            startedAt: new Date(
                Date.parse('2027-01-09T07:05:00+08:00') - index * 6.9 * DAY_MS,
            ).toISOString(),
            durationS: Math.round(route.distanceKm * (isRide ? 221 : 1213)),
            steps: isRide ? null : Math.round(route.distanceKm * 1433),
            isStepCountPartial: index === 2,
        });
    });
    for (const record of records) {
        await driver.page.evaluate(
            (value) => window.waypost.services.journal.saveRecord(value),
            record,
        );
    }
}

async function openSummary(driver: PhoneDriver, recordId = 'record-0'): Promise<void> {
    await fillJournal(driver);
    await driver.navigate('ActivitySummary', { recordId });
}

async function openStartOptions(driver: PhoneDriver): Promise<void> {
    const [trail] = await listRoutes(driver, 'hike');
    await driver.navigate('TrailDetail', { trailId: trail.id });
    await driver.tap('recording:start.hike');
}

async function startTracking(driver: PhoneDriver): Promise<void> {
    await driver.page.evaluate(() => window.waypost.services.tracking.start({ phone: '91234567' }));
}

function allowAll(driver: PhoneDriver): Promise<void> {
    return driver.setPermissions('granted');
}

/** Each of these runs with every permission. */
const PERMITTED_SCENES: Record<string, (driver: PhoneDriver) => Promise<void>> = {
    async hike(driver) {
        await recordRoute(driver);
        await startTracking(driver);
        await driver.navigate('Record');
    },
    'off-trail': (driver) => openRecord(driver, { strayM: 150 }),
    async 'ride-paused'(driver) {
        await openRecord(driver, { kind: 'ride', hasRoute: false });
        await driver.tap('recording:pause');
    },
    async interrupted(driver) {
        await recordRoute(driver);
        await driver.restart();
        await driver.navigate('Record');
    },
    async 'interrupted-card'(driver) {
        await recordRoute(driver);
        await driver.restart();
        await driver.openTab('Outdoor');
    },
    async 'full-disk'(driver) {
        await openRecord(driver);
        await driver.page.evaluate(() => (window.waypost.environment.disk.isFull = true));
        await driver.page.waitForFunction(
            () => window.waypost.services.recording.state.get().hasStorageFailure,
        );
    },
    async short(driver) {
        await openRecord(driver, { distanceM: 20 });
        await driver.tap('recording:stop');
    },
    async 'stop-tracking'(driver) {
        await openRecord(driver);
        await startTracking(driver);
        await driver.tap('recording:stop');
    },
    async 'start-tracked'(driver) {
        await startTracking(driver);
        await openStartOptions(driver);
    },
};

export const scenes: Scene[] = [
    ...Object.entries(PERMITTED_SCENES).map(([name, run]) => ({ name, prepare: allowAll, run })),
    { name: 'start', run: openStartOptions },
    {
        name: 'start-denied',
        prepare: (driver) => driver.setPermissions('blocked'),
        run: openStartOptions,
    },
    { name: 'none', run: (driver) => driver.navigate('Record') },
    { name: 'journal-empty', run: (driver) => driver.navigate('Journal') },
    {
        name: 'journal',
        async run(driver) {
            await fillJournal(driver);
            await driver.navigate('Journal');
        },
    },
    {
        name: 'journal-unreadable',
        async run(driver) {
            await driver.page.evaluate(() => (window.waypost.environment.disk.isUnreadable = true));
            await driver.navigate('Journal');
        },
    },
    {
        name: 'summary-damaged-track',
        async run(driver) {
            await fillJournal(driver);
            await driver.page.evaluate(() =>
                window.waypost.gateways.fileStorage.writeText(
                    'documents/journal/track-record-0.json',
                    '{"truncated',
                ),
            );
            await driver.navigate('ActivitySummary', { recordId: 'record-0' });
        },
    },
    {
        name: 'summary-missing',
        run: (driver) => driver.navigate('ActivitySummary', { recordId: 'missing' }),
    },
    { name: 'summary', run: (driver) => openSummary(driver) },
    {
        name: 'summary-partial-steps',
        async run(driver) {
            await openSummary(driver, 'record-2');
            await driver.scrollBy(2000);
        },
    },
    {
        name: 'summary-map',
        async run(driver) {
            await openSummary(driver);
            await driver.tap('map:expand');
        },
    },
    {
        name: 'summary-delete',
        async run(driver) {
            await openSummary(driver, 'record-1');
            await driver.tap('journal:deleteActivity');
        },
    },
    {
        name: 'share-image',
        async run(driver) {
            await openSummary(driver, 'record-1');
            await driver.waitForAnimations();
            await driver.tap('journal:share');
            const file = await driver.page.waitForFunction(
                () => window.waypost.gateways.sharing.sharedFiles[0]?.fileUri,
            );
            await driver.page.setContent(`<img width="100%" src="${await file.jsonValue()}">`);
        },
    },
];
