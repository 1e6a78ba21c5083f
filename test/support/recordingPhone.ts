import type { Coordinate } from '@waypost/common';

import type { ActivityKind } from '../../app/src/domain/recording/activityRecord';
import {
    convertOffset,
    createPath,
    samplePositions,
    type Offset,
} from '../../dev/recording/simulateMovement';
import { TestPhone } from './testPhone';

/** 2 km due east of the origin. */
export const STRAIGHT_ROUTE = {
    id: 'straight',
    name: 'Straight Trail',
    path: createPath([
        [0, 0],
        [2000, 0],
    ]),
};

/** A phone with every permission, whose user moves through offsets from one origin. */
export class RecordingPhone extends TestPhone {
    constructor() {
        super();
        this.environment.permissions.setAllStatuses('granted');
    }

    static async startRecording(kind: ActivityKind = 'hike', route?: typeof STRAIGHT_ROUTE) {
        const phone = new RecordingPhone();
        await phone.launch();
        await phone.recording.startRecording(kind, route);
        return phone;
    }

    get recording() {
        return this.services.recording;
    }

    get activity() {
        return this.recording.state.get().activity;
    }

    /** Reports the first position at once and the others `intervalMs` apart. */
    async visitPositions(positions: readonly Coordinate[], intervalMs = 1000) {
        for (const [index, position] of positions.entries()) {
            await this.environment.clock.advance(index === 0 ? 0 : intervalMs);
            await this.gateways.location.setPosition(position);
        }
    }

    /** One fix a second at 1 m/s, unless the options differ. */
    walk(offsets: readonly Offset[], { stepM = 1, intervalMs = 1000 } = {}) {
        return this.visitPositions(samplePositions(offsets.map(convertOffset), stepM), intervalMs);
    }

    walkEast(fromM: number, toM: number, options?: { stepM: number; intervalMs: number }) {
        return this.walk(
            [
                [fromM, 0],
                [toM, 0],
            ],
            options,
        );
    }

    /** One fix every 10 s at each distance north of `STRAIGHT_ROUTE`. */
    async leaveRoute(distancesM: readonly number[], eastM = 500) {
        for (const distanceM of distancesM) {
            await this.environment.clock.advance(10_000);
            await this.gateways.location.setPosition(convertOffset([eastM, distanceM]));
        }
    }
}
