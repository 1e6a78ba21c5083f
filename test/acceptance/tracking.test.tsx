import { act, fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../app/src/domain/time';
import { flushPromises } from '../../dev/gateways/clock.fake';
import {
    HIKER_PHONE_NUMBER,
    HikerPhone,
    launchTrackedPhone,
    TRAILHEAD,
} from '../fixtures/tracking';
import { pressControl, renderApp } from '../support/renderApp';

async function openTracking(phone = new HikerPhone()) {
    await phone.gateways.location.setPosition(TRAILHEAD);
    const app = await renderApp(phone);
    await app.navigate('Tracking');
    return { phone, app };
}

async function submitNumber(number = HIKER_PHONE_NUMBER) {
    fireEvent.changeText(screen.getByLabelText('Your mobile number'), number);
    await pressControl('Start tracking');
}

async function openActiveTracking() {
    const context = await openTracking();
    await submitNumber();
    return context;
}

function changePhone(change: () => void) {
    return act(async () => {
        change();
        await flushPromises();
    });
}

it('check 4: "12ab" is blocked with an error, and 8 valid digits start 24:00 of tracking', async () => {
    const { phone } = await openTracking();

    await submitNumber('12ab');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter your 8-digit mobile number/);
    expect(phone.trackingState.status).toBe('idle');

    await submitNumber('91234567');
    expect(phone.trackingState.status).toBe('active');
    expect(screen.getByText('24:00')).toBeVisible();
    expect(screen.getByText('Rescuers can find you by your number')).toBeVisible();
});

it('check 5: with the clock moved past 24 h, the session expires and uploads stop', async () => {
    const { phone } = await openActiveTracking();
    const uploadCount = phone.listUploadRequests().length;

    phone.gateways.clock.shiftTime(24 * HOUR_MS + MINUTE_MS);
    await act(() => phone.reportFixes(10 * MINUTE_MS, MINUTE_MS));

    expect(screen.getByText('Tracking expired')).toBeVisible();
    expect(phone.listUploadRequests()).toHaveLength(uploadCount);
});

it('check 6: points are queued while the endpoint is unreachable, and sent when it returns', async () => {
    const { phone, app } = await openActiveTracking();
    phone.trackingServer.defaultReply = 'noResponse';
    await act(() => phone.reportFixes(10 * MINUTE_MS));
    expect(screen.getByText('20 positions waiting to send')).toBeVisible();

    phone.trackingServer.defaultReply = 'normal';
    await app.advanceClock(5 * MINUTE_MS);

    expect(screen.getByText('Nothing waiting to send')).toBeVisible();
    expect(phone.trackingServer.listPoints()).toHaveLength(1 + 20);
});

describe('the Always permission', () => {
    it('is explained before the system asks', async () => {
        const phone = new HikerPhone();
        phone.environment.permissions.setAllStatuses('undetermined');
        await openTracking(phone);

        await submitNumber();
        expect(await screen.findByText(/while your phone is locked/)).toBeOnTheScreen();
        expect(phone.environment.eventLog.listDescriptions('permission')).toEqual([]);

        await pressControl('Continue');
        expect(phone.trackingState.status).toBe('active');
    });

    it('leads to Settings when it is refused, and the number stays typed', async () => {
        const phone = new HikerPhone();
        phone.environment.permissions.setStatus('backgroundLocation', 'blocked');
        const openSettings = jest.spyOn(phone.gateways.linking, 'openSettings');
        await openTracking(phone);

        await submitNumber();
        await pressControl('Open Settings');

        expect(openSettings).toHaveBeenCalledTimes(1);
        expect(screen.getByDisplayValue(HIKER_PHONE_NUMBER)).toBeOnTheScreen();
    });
});

it.each([
    ['backgroundLocation', /Location is not set to “Always”/],
    ['preciseLocation', /Precise location is off/],
] as const)('says so and links to Settings when %s is lost mid-session', async (name, title) => {
    const { phone } = await openActiveTracking();
    const openSettings = jest.spyOn(phone.gateways.linking, 'openSettings');
    phone.environment.permissions.setStatus(name, 'denied');

    await changePhone(() => phone.gateways.lifecycle.setForeground(true));
    await pressControl(title);

    expect(openSettings).toHaveBeenCalledTimes(1);
});

it('says that rescuers cannot see the user after an offline start, until reconnection', async () => {
    const { phone } = await openTracking();
    phone.gateways.network.setMode('offline');

    await submitNumber();
    expect(screen.getByText('Rescuers cannot see you yet')).toBeVisible();

    await changePhone(() => phone.gateways.network.setMode('online'));
    expect(screen.getByText('Rescuers can find you by your number')).toBeVisible();
});

it('shows the age of the last contact after 15 min without an upload', async () => {
    const { phone } = await openActiveTracking();
    phone.gateways.network.setMode('offline');

    await act(() => phone.reportFixes(15 * MINUTE_MS, 5 * MINUTE_MS));

    expect(screen.getByText('Position received 15 min ago')).toBeVisible();
    expect(screen.getByText('Rescuers can see only an older position')).toBeVisible();
});

it('sends the picked return time and the 7-day choice with the session', async () => {
    const { phone } = await openTracking();

    await pressControl(/Return time/);
    await pressControl('In 6 h');
    await pressControl('15 minutes later');
    await pressControl('Set return time');
    await pressControl(/Keep my route for 7 days/, 'switch');
    await submitNumber();

    expect(screen.getByText('Back by 15:15')).toBeVisible();
    expect([...phone.trackingServer.sessions.values()]).toMatchObject([
        { tripPlan: { plannedReturnAt: '2027-01-11T07:15:00.000Z' }, isRetentionExtended: true },
    ]);
});

it('offers another 24 hours before expiry', async () => {
    const { phone, app } = await openActiveTracking();
    phone.gateways.clock.shiftTime(23 * HOUR_MS);
    await app.advanceClock(MINUTE_MS);

    await pressControl('Track for another 24 hours');

    expect(screen.getByText('24:00')).toBeVisible();
});

it('offers a retry, not the start form, while storage is unreadable', async () => {
    const phone = await launchTrackedPhone();
    phone.kill();
    const getItem = jest.spyOn(phone.gateways.keyValueStorage, 'getItem');
    getItem.mockImplementation(async (key) => {
        if (key === 'tracking') {
            throw new Error('storage is unavailable');
        }
        return null;
    });
    await openTracking(phone);
    expect(screen.queryByRole('button', { name: 'Start tracking' })).toBeNull();

    getItem.mockRestore();
    await pressControl('Try again');

    expect(screen.getByText('24:00')).toBeVisible();
});

it('stops only after a confirmation', async () => {
    const { phone } = await openActiveTracking();

    await pressControl('Stop tracking');
    await pressControl('Keep tracking');
    expect(phone.trackingState.status).toBe('active');

    await pressControl('Stop tracking');
    await pressControl('Stop and delete');
    expect(screen.getByText('Your number and route have been deleted.')).toBeVisible();
});
