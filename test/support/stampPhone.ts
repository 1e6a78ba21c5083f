import type { StoredAttraction } from '@waypost/common';

import { flushPromises } from '../../dev/gateways/clock.fake';
import type { FixFields } from '../../dev/gateways/location.fake';
import { moveCoordinate } from '../../dev/recording/simulateMovement';
import { FakeGiftServer } from '../../dev/servers/fakeGiftServer';
import { STAMP_SPOTS } from '../fixtures/stamps';
import { HikerPhone } from '../fixtures/tracking';

/** A phone with every permission and stand-in tracking and gift servers. */
export class StampPhone extends HikerPhone {
    readonly giftServer = new FakeGiftServer();

    constructor() {
        super();
        this.environment.servers.push(this.giftServer);
    }

    get stampState() {
        return this.services.stamps.state.get();
    }

    moveNear(spot: StoredAttraction, distanceM = 0, fields: Partial<FixFields> = {}) {
        return this.gateways.location.setPosition({
            ...moveCoordinate(spot, [0, distanceM]),
            ...fields,
        });
    }

    async collectStamp(spot: StoredAttraction, distanceM?: number, fields?: Partial<FixFields>) {
        await this.moveNear(spot, distanceM, fields);
        const result = await this.services.stamps.collectStamp(spot);
        await flushPromises();
        return result;
    }

    async collectStamps(spots = STAMP_SPOTS) {
        for (const spot of spots) {
            await this.collectStamp(spot);
        }
    }
}
