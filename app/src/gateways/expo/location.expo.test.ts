import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { defineLocationTask, ExpoLocationGateway } from './location.expo';

jest.mock('expo-location', () => ({
    ...jest.requireActual('expo-location'),
    getBackgroundPermissionsAsync: jest.fn(),
    getForegroundPermissionsAsync: jest.fn(),
    getLastKnownPositionAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    startLocationUpdatesAsync: jest.fn(),
    stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

const location = jest.mocked(Location);
const taskManager = jest.mocked(TaskManager);
const gateway = new ExpoLocationGateway();

const GRANTED = {
    status: Location.PermissionStatus.GRANTED,
    granted: true,
    canAskAgain: true,
    expires: 'never',
} as const;
const UPDATE_OPTIONS = { intervalMs: 30_000, notificationTitle: 'Title', notificationBody: 'Body' };

function createLocation(
    coords: Partial<Location.LocationObjectCoords> = {},
): Location.LocationObject {
    return {
        timestamp: 1000.4,
        coords: {
            latitude: 22.3,
            longitude: 114.2,
            accuracy: 5,
            altitude: 120,
            altitudeAccuracy: 4,
            heading: 0,
            speed: 1.2,
            ...coords,
        },
    };
}

async function runTask(body: Pick<TaskManager.TaskManagerTaskBody, 'data' | 'error'>) {
    const handleFixes = jest.fn();
    defineLocationTask(handleFixes);
    const [taskName, executeTask] = taskManager.defineTask.mock.calls[0];
    await executeTask({ ...body, executionInfo: { eventId: '1', taskName } });
    return handleFixes;
}

beforeEach(() => jest.resetAllMocks());

it('starts updates that continue while the phone lies still in the background', async () => {
    await gateway.startUpdates(UPDATE_OPTIONS);

    const [, options] = location.startLocationUpdatesAsync.mock.calls[0];
    expect(options).toMatchObject({
        accuracy: Location.Accuracy.High,
        timeInterval: 30_000,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        deferredUpdatesDistance: 0,
        deferredUpdatesInterval: 0,
        foregroundService: { notificationTitle: 'Title', killServiceOnDestroy: false },
    });
    expect(options?.distanceInterval).toBe(Platform.OS === 'android' ? 0 : undefined);
});

it('starts updates for the task that it defines', async () => {
    defineLocationTask(jest.fn());

    await gateway.startUpdates(UPDATE_OPTIONS);

    const [taskName] = location.startLocationUpdatesAsync.mock.calls[0];
    expect(taskName).toBe(taskManager.defineTask.mock.calls[0][0]);
});

it.each([
    [true, 1],
    [false, 0],
])('with isTaskRegistered %s stops updates %d times', async (isRegistered, stopCount) => {
    taskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);

    await gateway.stopUpdates();

    expect(location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(stopCount);
});

it("converts the task's locations to fixes", async () => {
    const handleFixes = await runTask({ data: { locations: [createLocation()] }, error: null });

    expect(handleFixes).toHaveBeenCalledWith([
        {
            lat: 22.3,
            lng: 114.2,
            t: 1000,
            accuracyM: 5,
            altitudeM: 120,
            speedMps: 1.2,
            isMocked: false,
        },
    ]);
});

it('runs the task without fixes when the system reports an error', async () => {
    const handleFixes = await runTask({ data: null, error: { code: 0, message: 'unknown' } });

    expect(handleFixes).toHaveBeenCalledWith([]);
});

it("reports the system's placeholder values as unknown", async () => {
    location.getLastKnownPositionAsync.mockResolvedValue(
        createLocation({ accuracy: 0, speed: -1, altitude: 0, altitudeAccuracy: -1 }),
    );

    expect(await gateway.getLastKnownFix()).toMatchObject({
        accuracyM: null,
        altitudeM: null,
        speedMps: null,
    });
});

it.each([
    [{ ios: { scope: 'always', accuracy: 'full' } }, true],
    [{ ios: { scope: 'always', accuracy: 'reduced' } }, false],
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
] as const)('reads %j as isPrecise %s', async (details, isPrecise) => {
    location.getForegroundPermissionsAsync.mockResolvedValue({ ...GRANTED, ...details });
    location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await gateway.getAccess()).toMatchObject({ foreground: 'granted', isPrecise });
});

it('reports a denial that cannot be requested again as blocked', async () => {
    location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
    location.getBackgroundPermissionsAsync.mockResolvedValue({
        ...GRANTED,
        status: Location.PermissionStatus.DENIED,
        granted: false,
        canAskAgain: false,
    });

    expect(await gateway.getAccess()).toMatchObject({ background: 'blocked' });
});
