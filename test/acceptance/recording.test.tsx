import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { TerrainMap } from '../../app/src/components/Map/TerrainMap';
import type { ActivityDetails } from '../../app/src/domain/recording/createRecord';
import { createSampleRecord, createWindingLine } from '../../dev/recording/createSampleRecord';
import { convertOffset, createPath } from '../../dev/recording/simulateMovement';
import { createName, createTrail } from '../fixtures/trails';
import { RecordingPhone, STRAIGHT_ROUTE } from '../support/recordingPhone';
import { pressControl, renderApp } from '../support/renderApp';

const WALK_OPTIONS = { stepM: 20, intervalMs: 20_000 };
const TRAIL = createTrail({
    name: createName('Ridge Trail'),
    path: createPath([
        [0, 0],
        [2000, 0],
    ]),
});

async function openStartOptions(phone = new RecordingPhone()) {
    phone.contentServer.setCollection('trails', [TRAIL]);
    const app = await renderApp(phone);
    await app.navigate('TrailDetail', { trailId: TRAIL.id });
    await pressControl('Start hike');
    return { phone, app };
}

async function openRecord(phone = new RecordingPhone()) {
    const app = await renderApp(phone);
    await act(() => phone.recording.startRecording('hike', STRAIGHT_ROUTE));
    await app.navigate('Record');
    return { phone, app };
}

/** A record of two 1 km lines with a 3 km gap between them. */
async function openJournal(details: Partial<ActivityDetails> = {}) {
    const phone = new RecordingPhone();
    const app = await renderApp(phone);
    const lines = [0, 4000].map((eastM) => [
        convertOffset([eastM, 0]),
        convertOffset([eastM + 1000, 0]),
    ]);
    await act(() => phone.services.journal.saveRecord(createSampleRecord(lines, details)));
    await app.navigate('Journal');
    return { phone, app };
}

it('check 1: on a fresh install, My journal shows "No activities yet"', async () => {
    const app = await renderApp(new RecordingPhone());

    await app.navigate('Journal');

    expect(screen.getByText('No activities yet')).toBeVisible();
});

it('check 2: a 1 km walk on a trail gives a summary and appears in the journal', async () => {
    const { phone, app } = await openStartOptions();
    await pressControl('Start without tracking');
    await act(async () => {
        await phone.walkEast(0, 1000, WALK_OPTIONS);
        phone.gateways.pedometer.addSteps(1350);
    });

    await pressControl('Stop');

    expect(screen.getByLabelText('Distance 1.00 km')).toBeVisible();
    expect(screen.getByLabelText('Duration 0:16:40')).toBeVisible();
    expect(screen.getByLabelText('Steps 1,350')).toBeVisible();
    await app.navigate('Journal');
    expect(screen.getByRole('button', { name: /^Ridge Trail, Hike, .*1 km/ })).toBeVisible();
});

it('check 3: 3 fixes 60 m off the trail give one vibration and one notification', async () => {
    const { phone } = await openRecord();
    const { eventLog } = phone.environment;

    await act(() => phone.leaveRoute([0, 60, 60, 60, 60, 60, 60]));

    expect(eventLog.listDescriptions('vibration')).toEqual(['warning']);
    expect(eventLog.listDescriptions('notification')).toEqual([
        'You are 60 m off the trail: The trail is to the south',
    ]);
    expect(screen.getByText('You are 60 m off the trail')).toBeVisible();
});

it('check 9: Share on a ride opens the share sheet with an image of the map and figures', async () => {
    const { phone, app } = await openJournal({ kind: 'ride', durationS: 400 });
    await pressControl(/^Morning ride/);
    let finishCapture = (_fileUri: string) => {};
    const captureView = jest
        .spyOn(app.viewGateways.viewCapture, 'captureView')
        .mockReturnValue(new Promise((resolve) => (finishCapture = resolve)));

    await pressControl('Share');

    await waitFor(() => expect(captureView).toHaveBeenCalledTimes(1));
    const hidden = { includeHiddenElements: true };
    const image = within(screen.getByTestId('share-image', hidden));
    expect(image.getByLabelText('Distance 2.00 km', hidden)).toBeOnTheScreen();
    expect(image.getByLabelText('Duration 0:06:40', hidden)).toBeOnTheScreen();
    expect(image.getByText('Waypost', hidden)).toBeOnTheScreen();
    expect(image.UNSAFE_getByType(TerrainMap.type).props.recordedSegments).toHaveLength(2);
    await act(async () => finishCapture('file:///ride.png'));
    expect(phone.gateways.sharing.sharedFiles).toEqual([
        { fileUri: 'file:///ride.png', mimeType: 'image/png' },
    ]);
});

it('check 12: a deleted record leaves the journal after confirmation', async () => {
    const { phone } = await openJournal();
    await pressControl(/^Morning hike/);
    await pressControl('Delete activity');
    expect(phone.services.journal.state.get().summaries).toHaveLength(1);

    await pressControl(/^Delete$/);

    expect(await screen.findByText('No activities yet')).toBeVisible();
});

describe('the journal', () => {
    it('shows the time of the place of recording in another time zone', async () => {
        // The phone is in Hong Kong, where this is 15:00.
        await openJournal({ startedAt: '2027-01-09T07:00:00.000Z', utcOffsetMinutes: 0 });

        expect(screen.getByText('Sat 9 Jan · 07:00')).toBeVisible();
    });

    it('totals the activities of the chosen kind', async () => {
        const { phone } = await openJournal({ kind: 'ride' });
        const hike = createSampleRecord([createWindingLine(100)], { id: 'hike' });
        await act(() => phone.services.journal.saveRecord(hike));

        await pressControl('Rides');

        expect(screen.getByLabelText('Total distance 2.0 km')).toBeVisible();
    });
});

describe('starting', () => {
    it('offers Settings and does not record when location is denied', async () => {
        const phone = new RecordingPhone();
        phone.environment.permissions.setStatus('location', 'blocked');

        await openStartOptions(phone);

        expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
        expect(screen.queryByRole('button', { name: 'Start without tracking' })).toBeNull();
    });

    it('explains the permissions before the system asks for them', async () => {
        const phone = new RecordingPhone();
        phone.environment.permissions.setAllStatuses('undetermined');
        await openStartOptions(phone);
        expect(screen.getByText('Counts your steps')).toBeVisible();
        expect(phone.environment.eventLog.listDescriptions('permission')).toEqual([]);

        await pressControl('Start without tracking');

        expect(phone.activity).toMatchObject({ status: 'recording', steps: 0 });
    });

    it('starts hiker tracking with the trail and the return time in the same step', async () => {
        const { phone } = await openStartOptions();
        await pressControl('Start with tracking');
        fireEvent.changeText(screen.getByLabelText('Your mobile number'), '91234567');

        await pressControl('Start tracking');

        expect(phone.activity?.status).toBe('recording');
        // 09:00, the trail's 60 min and a margin of 60 min.
        expect(phone.services.tracking.state.get().session?.tripPlan).toEqual({
            trailId: TRAIL.id,
            trailName: 'Ridge Trail',
            plannedReturnAt: '2027-01-11T03:00:00.000Z',
        });
    });

    it('updates the trip plan of an active tracking session', async () => {
        const { phone } = await openStartOptions();
        await act(() => phone.services.tracking.start({ phone: '91234567' }));

        await pressControl('Start hike');

        expect(phone.services.tracking.state.get().session?.tripPlan.trailId).toBe(TRAIL.id);
    });
});

describe('the Record screen', () => {
    it('shows "—" for steps without the motion permission', async () => {
        const phone = new RecordingPhone();
        phone.environment.permissions.setStatus('motion', 'denied');

        await openRecord(phone);

        expect(screen.getByLabelText('Steps —')).toBeVisible();
    });

    it('asks before saving a recording under 50 m', async () => {
        const { phone } = await openRecord();
        await act(() => phone.walkEast(0, 40, WALK_OPTIONS));
        await pressControl('Stop');
        expect(screen.getByText('Save this short recording?')).toBeVisible();

        await pressControl('Save anyway');

        expect(screen.getByLabelText('Distance 0.04 km')).toBeVisible();
    });

    it('asks on finishing whether to stop tracking too', async () => {
        const { phone } = await openRecord();
        await act(() => phone.services.tracking.start({ phone: '91234567' }));
        await act(() => phone.walkEast(0, 60, WALK_OPTIONS));
        await pressControl('Stop');
        expect(phone.services.tracking.state.get().status).toBe('active');

        await pressControl('Stop tracking');

        expect(phone.services.tracking.state.get().status).toBe('stopped');
    });

    it('says that a save failed on a full disk, and keeps the recording', async () => {
        const { phone } = await openRecord();
        await act(() => phone.walkEast(0, 60, WALK_OPTIONS));
        phone.environment.disk.isFull = true;

        await pressControl('Stop');

        expect(screen.getByText('Couldn’t save the recording')).toBeVisible();
        expect(phone.activity?.status).toBe('paused');
    });

    it('opens SOS with one tap', async () => {
        await openRecord();
        fireEvent(screen.getByTestId('route-map'), 'layout', {
            nativeEvent: { layout: { width: 390, height: 600 } },
        });

        await pressControl('SOS');

        expect(screen.getByRole('heading', { name: 'SOS' })).toBeVisible();
    });

    it('offers Resume and Save after a kill', async () => {
        const phone = await RecordingPhone.startRecording();
        await phone.walkEast(0, 200, WALK_OPTIONS);
        phone.kill();
        const app = await renderApp(phone);

        await app.navigate('Record');

        expect(screen.getByRole('button', { name: 'Resume' })).toBeVisible();
        expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
    });

    it('shows the fixes of a locked period when the screen is unlocked', async () => {
        const { phone } = await openRecord();
        await act(async () => phone.environment.lifecycle.setForeground(false));
        await act(() => phone.walkEast(0, 200, WALK_OPTIONS));
        expect(screen.getByLabelText('Distance 0.00 km')).toBeVisible();

        await act(async () => phone.environment.lifecycle.setForeground(true));

        expect(await screen.findByLabelText('Distance 0.20 km')).toBeVisible();
    });
});
