import { createPath, type Offset } from '../../../dev/recording/simulateMovement';
import { RecordingPhone, STRAIGHT_ROUTE } from '../../support/recordingPhone';

function listWarnings(phone: RecordingPhone) {
    return phone.environment.eventLog.listDescriptions('notification');
}

async function countWarningsOnWalk(route: Offset[], walk: Offset[]) {
    const phone = await RecordingPhone.startRecording('hike', {
        ...STRAIGHT_ROUTE,
        path: createPath(route),
    });
    await phone.walk(walk, { stepM: 5, intervalMs: 5000 });
    return listWarnings(phone).length;
}

it('warns at the 3rd and 11th of 55, 55, 55, 45, 55, 55, 55, 25, 55, 55, 55 m', async () => {
    const phone = await RecordingPhone.startRecording('hike', STRAIGHT_ROUTE);
    await phone.leaveRoute([0]);
    const warningCounts = [];

    for (const distanceM of [55, 55, 55, 45, 55, 55, 55, 25, 55, 55, 55]) {
        await phone.leaveRoute([distanceM]);
        warningCounts.push(listWarnings(phone).length);
    }

    expect(warningCounts).toEqual([0, 0, 1, 1, 1, 1, 1, 1, 1, 1, 2]);
});

describe('gives no warning', () => {
    const straight: Offset[] = [
        [0, 0],
        [400, 0],
    ];
    const switchbacks: Offset[] = [
        [0, 0],
        [100, 0],
        [100, 25],
        [0, 25],
        [0, 50],
        [100, 50],
    ];

    it('in the middle of a 400 m straight segment', async () => {
        expect(
            await countWarningsOnWalk(straight, [
                [150, 0],
                [250, 0],
            ]),
        ).toBe(0);
    });

    it('on switchbacks 25 m apart', async () => {
        expect(await countWarningsOnWalk(switchbacks, switchbacks)).toBe(0);
    });

    it('on a trail walked in reverse', async () => {
        expect(await countWarningsOnWalk(switchbacks, [...switchbacks].reverse())).toBe(0);
    });

    it('during a pause', async () => {
        const phone = await RecordingPhone.startRecording('hike', STRAIGHT_ROUTE);
        await phone.recording.pauseRecording();

        await phone.leaveRoute([60, 60, 60]);

        expect(listWarnings(phone)).toEqual([]);
    });
});

it('warns once, with the distance and direction, on the way to a trailhead 300 m away', async () => {
    const phone = await RecordingPhone.startRecording('hike', STRAIGHT_ROUTE);

    await phone.walkEast(-300, 100);

    expect(listWarnings(phone)).toEqual(['You are 298 m off the trail: The trail is to the east']);
});

it.each([true, false])(
    'does not warn again after a restart with relaunchInForeground %s',
    async (relaunchInForeground) => {
        const phone = await RecordingPhone.startRecording('hike', STRAIGHT_ROUTE);
        await phone.leaveRoute([0, 60, 60, 60]);
        await phone.restart({ relaunchInForeground });
        await phone.recording.resumeRecording();

        await phone.leaveRoute([60, 60, 60, 60]);

        expect(listWarnings(phone)).toHaveLength(1);
    },
);

it('counts the 3 fixes across a background relaunch', async () => {
    const phone = await RecordingPhone.startRecording('hike', STRAIGHT_ROUTE);
    await phone.leaveRoute([0, 60, 60]);
    await phone.restart({ relaunchInForeground: false });

    await phone.leaveRoute([60]);

    expect(listWarnings(phone)).toHaveLength(1);
});

it('warns with a full disk too', async () => {
    const phone = await RecordingPhone.startRecording('hike', STRAIGHT_ROUTE);
    phone.environment.disk.isFull = true;

    await phone.leaveRoute([0, 60, 60, 60]);

    expect(listWarnings(phone)).toHaveLength(1);
});

it('keeps the way back current until the user is within 30 m', async () => {
    const phone = await RecordingPhone.startRecording('hike', STRAIGHT_ROUTE);
    await phone.leaveRoute([0, 60, 60, 60, 40]);
    expect(phone.activity?.offTrail?.distanceM).toBeCloseTo(40, 0);

    await phone.leaveRoute([25]);

    expect(phone.activity?.offTrail).toBeNull();
});
