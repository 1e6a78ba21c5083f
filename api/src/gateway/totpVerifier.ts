import { Injectable } from '@nestjs/common';
import { TOTP } from 'otpauth';

@Injectable()
export class TotpVerifier {
    /**
     * Returns the 30 s time step that `code` belongs to, or null when it matches neither the step
     * of `now` nor an adjacent one. `secret` is base32.
     */
    findTimeStep(secret: string, code: string, now: Date): number | null {
        const totp = new TOTP({ secret });
        const timestamp = now.getTime();
        const stepOffset = totp.validate({ token: code, timestamp, window: 1 });
        return stepOffset === null ? null : totp.counter({ timestamp }) + stepOffset;
    }
}
