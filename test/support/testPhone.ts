import type { AppConfig } from '../../app/src/gateways/appConfig';
import { FakePhone } from '../../dev/gateways/fakePhone';
import { FakeContentServer } from '../../dev/servers/fakeContentServer';

/** 09:00 on Monday 11 January 2027 in Hong Kong. */
export const TEST_START_TIME_MS = Date.parse('2027-01-11T09:00:00+08:00');

/** A phone whose content comes from the fixtures that a test gives to `contentServer`. */
export class TestPhone extends FakePhone {
    readonly contentServer = new FakeContentServer();

    constructor(config: Partial<AppConfig> = {}, startTimeMs = TEST_START_TIME_MS) {
        super(config, startTimeMs);
        this.environment.servers.push(this.contentServer);
    }
}
