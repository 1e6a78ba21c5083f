import { TotpVerifier } from '@waypost/api/gateway/totpVerifier';

import { STAFF_LOGINS } from './staffLogins';

/** Accepts the codes of dev/staffLogins.json as well as real ones, any number of times. */
export class FakeTotpVerifier extends TotpVerifier {
    private lastTimeStep = 0;

    override findTimeStep(secret: string, code: string, now: Date): number | null {
        const isTestCode = STAFF_LOGINS.some(({ totpCode }) => totpCode === code);
        if (!isTestCode && super.findTimeStep(secret, code, now) === null) {
            return null;
        }
        // The API refuses a time step that it has seen, so each one is later than the last.
        this.lastTimeStep = Math.max(this.lastTimeStep + 1, Date.now());
        return this.lastTimeStep;
    }
}
