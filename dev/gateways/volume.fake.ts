import type { VolumeGateway } from '../../app/src/gateways/volume.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeVolumeGateway implements VolumeGateway {
    level = 0.4;
    /** False simulates a system that refuses volume changes, as Do Not Disturb can. */
    canChange = true;

    constructor(private readonly environment: FakeEnvironment) {}

    async getVolume(): Promise<number> {
        return this.level;
    }

    async setVolume(volume: number): Promise<void> {
        if (!this.canChange) {
            throw new Error(`the system refused volume ${volume}`);
        }
        this.level = volume;
        this.environment.eventLog.addEvent('audio', `Volume ${Math.round(volume * 100)}%`);
    }
}
