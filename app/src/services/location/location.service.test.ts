import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { createFix } from '../../../../dev/gateways/location.fake';
import { HikerPhone, launchHikerPhone, TRAILHEAD } from '../../../../test/fixtures/tracking';
import { TEST_START_TIME_MS } from '../../../../test/support/testPhone';
import type { Fix } from '../../domain/fix';

async function addConsumer(phone: HikerPhone, intervalMs: number) {
    const handleFixes = jest.fn(async (_fixes: readonly Fix[]) => undefined);
    const consumer = phone.services.locationService.registerConsumer(handleFixes);
    await consumer.setDemand(intervalMs);
    return { consumer, handleFixes };
}

async function setForeground(phone: HikerPhone, isInForeground: boolean) {
    phone.gateways.lifecycle.setForeground(isInForeground);
    await flushPromises();
}

afterEach(() => jest.restoreAllMocks());

describe('background updates', () => {
    it('run at the shortest interval that a consumer needs', async () => {
        const phone = await launchHikerPhone();

        await addConsumer(phone, 30_000);
        await addConsumer(phone, 1000);

        expect(phone.gateways.location.updateIntervalMs).toBe(1000);
    });

    it('return to the longer interval when the shorter demand ends', async () => {
        const phone = await launchHikerPhone();
        await addConsumer(phone, 30_000);
        const { consumer } = await addConsumer(phone, 1000);

        await consumer.setDemand(null);

        expect(phone.gateways.location.updateIntervalMs).toBe(30_000);
    });

    it('stop when the last demand ends', async () => {
        const phone = await launchHikerPhone();
        const { consumer } = await addConsumer(phone, 1000);

        await consumer.setDemand(null);

        expect(phone.gateways.location.updateIntervalMs).toBeNull();
    });

    it('continue for another consumer after tracking stops', async () => {
        const phone = await launchHikerPhone();
        await phone.startTracking();
        await addConsumer(phone, 1000);

        await phone.services.tracking.stop();

        expect(phone.gateways.location.updateIntervalMs).toBe(1000);
    });

    it('wait for the foreground before they start', async () => {
        const phone = await launchHikerPhone();
        await setForeground(phone, false);
        await addConsumer(phone, 1000);
        expect(phone.gateways.location.updateIntervalMs).toBeNull();

        await setForeground(phone, true);

        expect(phone.gateways.location.updateIntervalMs).toBe(1000);
    });

    it('restart on each foreground entry', async () => {
        const phone = await launchHikerPhone();
        await addConsumer(phone, 1000);

        await setForeground(phone, false);
        await setForeground(phone, true);

        expect(phone.gateways.location.startCount).toBe(2);
    });

    it('deliver a batch in time order without duplicates', async () => {
        const phone = await launchHikerPhone();
        const { handleFixes } = await addConsumer(phone, 1000);

        await phone.gateways.location.emitFixes(
            [3, 1, 3, 2].map((t) => createFix({ ...TRAILHEAD, t })),
        );

        expect(handleFixes.mock.calls[0][0].map(({ t }) => t)).toEqual([1, 2, 3]);
    });

    it('reach a consumer although an earlier one fails and another never returns', async () => {
        const phone = await launchHikerPhone();
        jest.spyOn(console, 'error').mockImplementation(() => undefined);
        (await addConsumer(phone, 1000)).handleFixes.mockRejectedValue(new Error('disk error'));
        (await addConsumer(phone, 1000)).handleFixes.mockReturnValue(new Promise(() => undefined));
        const { handleFixes } = await addConsumer(phone, 1000);

        void phone.gateways.location.setPosition(TRAILHEAD);
        await flushPromises();

        expect(handleFixes).toHaveBeenCalledTimes(1);
    });
});

describe('watchPosition', () => {
    it('shares one subscription until the last watcher leaves', async () => {
        const phone = await launchHikerPhone();
        const stopFirst = phone.services.locationService.watchPosition();
        const stopSecond = phone.services.locationService.watchPosition();

        stopFirst();
        await flushPromises();
        expect(phone.gateways.location.watcherCount).toBe(1);

        stopSecond();
        await flushPromises();
        expect(phone.gateways.location.watcherCount).toBe(0);
    });

    it('starts reporting when the permission is granted later', async () => {
        const phone = new HikerPhone();
        phone.environment.permissions.setAllStatuses('undetermined');
        await phone.launch();
        const { locationService } = phone.services;
        locationService.watchPosition();

        await locationService.requestForegroundPermission();
        await phone.gateways.location.setPosition(TRAILHEAD);

        expect(locationService.state.get().lastFix).toMatchObject(TRAILHEAD);
    });
});

describe('getCurrentFix', () => {
    it('falls back to the last known fix, with its old time, after 10 s', async () => {
        const phone = await launchHikerPhone();
        await phone.gateways.location.setPosition(TRAILHEAD);
        phone.gateways.location.hasSignal = false;

        const fixPromise = phone.services.locationService.getCurrentFix();
        await phone.gateways.clock.advance(10_000);

        expect(await fixPromise).toMatchObject({ ...TRAILHEAD, t: TEST_START_TIME_MS });
    });

    it('resolves null after the permission is revoked', async () => {
        const phone = await launchHikerPhone();
        await phone.gateways.location.setPosition(TRAILHEAD);
        phone.environment.permissions.setStatus('location', 'blocked');
        await setForeground(phone, true);

        expect(await phone.services.locationService.getCurrentFix()).toBeNull();
    });
});

it('requests the foreground permission before Always', async () => {
    const phone = new HikerPhone();
    phone.environment.permissions.setAllStatuses('undetermined');
    await phone.launch();

    await phone.services.locationService.requestBackgroundPermission();

    expect(phone.environment.eventLog.listDescriptions('permission')).toEqual([
        'Location: granted',
        'Always location: granted',
    ]);
});
