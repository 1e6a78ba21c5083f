import * as Notifications from 'expo-notifications';

import type { LocalNotification } from '../notification.gateway';
import { ExpoNotificationGateway } from './notification.expo';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { NONE: 2, DEFAULT: 5, HIGH: 6, MAX: 7 },
    SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    clearLastNotificationResponse: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    getNotificationChannelsAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
}));

const module = jest.mocked(Notifications);
const OFF_TRAIL: LocalNotification = {
    id: 'off-trail',
    channelId: 'offTrail',
    title: 'Off trail',
    body: 'Go west',
    target: { screen: 'Record' },
};
const PUSH = { request: { content: { data: { alertId: 'typhoon', version: 1 } } } };

function handleInForeground(notification) {
    return module.setNotificationHandler.mock.lastCall[0].handleNotification(notification);
}

let gateway: ExpoNotificationGateway;

beforeEach(() => {
    jest.clearAllMocks();
    gateway = new ExpoNotificationGateway();
});

it('shows a notification in the foreground', async () => {
    expect(await handleInForeground(PUSH)).toMatchObject({
        shouldShowBanner: true,
        shouldPlaySound: true,
    });
});

it('hides a second delivery of the same push', async () => {
    await handleInForeground(PUSH);

    expect(await handleInForeground(PUSH)).toMatchObject({ shouldShowBanner: false });
});

it('creates the off-trail channel with the highest importance and vibration', async () => {
    await gateway.configureChannels({ offTrail: 'Off-trail warnings' } as never);

    expect(module.setNotificationChannelAsync).toHaveBeenCalledWith(
        'offTrail',
        expect.objectContaining({ importance: 7, enableVibrate: true }),
    );
});

it('selects the channel of an immediate notification through its trigger', async () => {
    await gateway.scheduleNotification(OFF_TRAIL);

    expect(module.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
        trigger: { channelId: 'offTrail' },
        content: { sound: true },
    });
});

it('schedules a delayed notification in seconds', async () => {
    await gateway.scheduleNotification({ ...OFF_TRAIL, delayMs: 90_000 });

    expect(module.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
        type: 'timeInterval',
        seconds: 90,
        channelId: 'offTrail',
    });
});

it('reports the tap that started the app, and clears it', () => {
    module.getLastNotificationResponse.mockReturnValueOnce({ notification: PUSH } as never);
    const listener = jest.fn();

    gateway.onOpen(listener);

    expect(listener).toHaveBeenCalledWith({ screen: 'AlertDetail', alertId: 'typhoon' });
    expect(module.clearLastNotificationResponse).toHaveBeenCalled();
});

it('lists a channel that the user has switched off', async () => {
    module.getNotificationChannelsAsync.mockResolvedValue([
        { id: 'emergency', importance: 2 },
        { id: 'travel', importance: 6 },
    ] as never);

    expect(await gateway.listDisabledChannels()).toEqual(['emergency']);
});

it('reports a denial that cannot be asked again as blocked', async () => {
    module.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false } as never);

    expect(await gateway.getPermission()).toBe('blocked');
});

it('reports a fresh Android 13 install as undetermined', async () => {
    module.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true } as never);

    expect(await gateway.getPermission()).toBe('undetermined');
});
