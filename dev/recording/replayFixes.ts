import type { Fix } from '../../app/src/domain/fix';
import type {
    ActivityKind,
    ActivityRecord,
    ActivityRoute,
} from '../../app/src/domain/recording/activityRecord';
import { FakePhone } from '../gateways/fakePhone';

export interface Replay {
    record: ActivityRecord;
    warningCount: number;
}

/** Records `segments` with the app's services on stand-ins, pausing between segments. */
export async function replayFixes(
    segments: readonly (readonly Fix[])[],
    kind: ActivityKind,
    route: ActivityRoute | null = null,
): Promise<Replay> {
    const phone = new FakePhone({}, segments[0]?.[0]?.t ?? 0);
    const { clock, eventLog, network, permissions } = phone.environment;
    permissions.setStatus('location', 'granted');
    network.setMode('offline');
    await phone.launch();
    const { recording } = phone.services;
    const skipTo = (timeMs = 0): Promise<void> =>
        clock.skip(Math.max(0, timeMs - clock.getTimeMs()));

    await recording.startRecording(kind, route);
    for (const fixes of segments) {
        await skipTo(fixes[0]?.t);
        await recording.resumeRecording();
        for (const fix of fixes) {
            await skipTo(fix.t);
            await phone.gateways.location.emitFixes([fix]);
        }
        await recording.pauseRecording();
    }
    const warningCount = eventLog.listDescriptions('vibration').length;
    return { record: await recording.saveRecording(), warningCount };
}
