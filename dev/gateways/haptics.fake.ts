import type { HapticPattern, HapticsGateway } from '../../app/src/gateways/haptics.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeHapticsGateway implements HapticsGateway {
    constructor(private readonly environment: FakeEnvironment) {}

    vibrate(pattern: HapticPattern): void {
        this.environment.eventLog.addEvent('vibration', pattern);
    }
}
