import { randomBytes } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { Secret, TOTP } from 'otpauth';

import { Clock } from '../gateway/clock';
import { TotpVerifier } from '../gateway/totpVerifier';
import { KeyService } from '../key/key.service';
import type { StaffAccountEntity } from './interfaces/staffAccount.entity';

const TOTP_KEY_PURPOSE = 'totpSecret';
const GENERATED_PASSWORD_BYTES = 15;

export interface Credentials {
    password: string;
    totpSecret: string;
    totpUri: string;
}

export type StoredCredentials = Pick<
    StaffAccountEntity,
    'passwordHash' | 'encryptedTotpSecret' | 'lastTotpStep'
>;

@Injectable()
export class CredentialService {
    constructor(
        private readonly keyService: KeyService,
        private readonly totpVerifier: TotpVerifier,
        private readonly clock: Clock,
    ) {}

    generateCredentials(email: string): Credentials {
        const totp = new TOTP({ issuer: 'Waypost', label: email, secret: new Secret() });
        return {
            password: randomBytes(GENERATED_PASSWORD_BYTES).toString('base64url'),
            totpSecret: totp.secret.base32,
            totpUri: totp.toString(),
        };
    }

    async protectCredentials({ password, totpSecret }: Credentials): Promise<StoredCredentials> {
        return {
            passwordHash: await hash(password),
            encryptedTotpSecret: this.keyService.encryptText(TOTP_KEY_PURPOSE, totpSecret),
            lastTotpStep: '0',
        };
    }

    /** Takes as long without an account, so that the duration does not reveal which emails exist. */
    async verifyPassword(account: StoredCredentials | null, password: string): Promise<boolean> {
        if (!account) {
            await hash(password);
            return false;
        }
        return verify(account.passwordHash, password);
    }

    /** Returns the time step of `code`, or null when the code is wrong or its step was used. */
    findUnusedTotpStep(account: StoredCredentials, code: string): number | null {
        const secret = this.keyService.decryptText(TOTP_KEY_PURPOSE, account.encryptedTotpSecret);
        const timeStep = this.totpVerifier.findTimeStep(secret, code, this.clock.getNow());
        return timeStep !== null && timeStep > Number(account.lastTotpStep) ? timeStep : null;
    }
}
