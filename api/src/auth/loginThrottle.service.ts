import { Injectable } from '@nestjs/common';
import { MINUTE_MS } from '@waypost/common';
import { DataSource } from 'typeorm';

import { Clock } from '../gateway/clock';
import { createRateLimitException } from '../http/limits';
import { KeyService } from '../key/key.service';

const WINDOW_MS = 15 * MINUTE_MS;
const MAX_ATTEMPTS_PER_EMAIL_AND_ADDRESS = 10;
const MAX_ATTEMPTS_PER_ADDRESS = 100;
const MAX_ATTEMPTS_PER_EMAIL = 100;

export interface LoginAttempt {
    email: string;
    address: string;
}

interface Counter {
    keyHash: Buffer;
    maxAttempts: number;
}

/** Limits failed password checks. The counters are in the database, so all processes share them. */
@Injectable()
export class LoginThrottleService {
    constructor(
        private readonly dataSource: DataSource,
        private readonly keyService: KeyService,
        private readonly clock: Clock,
    ) {}

    /** Counts an attempt before it is verified, so that parallel guesses cannot exceed the limit. */
    async countAttempt(attempt: LoginAttempt): Promise<void> {
        const now = this.clock.getNow();
        for (const { keyHash, maxAttempts } of this.listCounters(attempt)) {
            const [counter] = await this.dataSource.query<[{ count: number; endsAt: Date }]>(
                `INSERT INTO login_throttle AS stored VALUES ($1, 1, $3)
                ON CONFLICT (key_hash) DO UPDATE SET
                    attempt_count = CASE WHEN stored.window_ends_at > $2
                        THEN stored.attempt_count + 1 ELSE 1 END,
                    window_ends_at = CASE WHEN stored.window_ends_at > $2
                        THEN stored.window_ends_at ELSE $3 END
                RETURNING attempt_count AS count, window_ends_at AS "endsAt"`,
                [keyHash, now, new Date(now.getTime() + WINDOW_MS)],
            );
            if (counter.count > maxAttempts) {
                throw createRateLimitException(counter.endsAt.getTime() - now.getTime());
            }
        }
    }

    /** Uncounts an attempt that succeeded. */
    async refundAttempt(attempt: LoginAttempt): Promise<void> {
        for (const { keyHash } of this.listCounters(attempt)) {
            await this.dataSource.query(
                'UPDATE login_throttle SET attempt_count = attempt_count - 1 WHERE key_hash = $1',
                [keyHash],
            );
        }
    }

    async deleteExpiredCounters(): Promise<void> {
        await this.dataSource.query('DELETE FROM login_throttle WHERE window_ends_at <= $1', [
            this.clock.getNow(),
        ]);
    }

    /** The narrowest is first and stops the count, so one address cannot lock a rescuer out. */
    private listCounters({ email, address }: LoginAttempt): Counter[] {
        return [
            { key: `${email} ${address}`, maxAttempts: MAX_ATTEMPTS_PER_EMAIL_AND_ADDRESS },
            { key: address, maxAttempts: MAX_ATTEMPTS_PER_ADDRESS },
            { key: email, maxAttempts: MAX_ATTEMPTS_PER_EMAIL },
        ].map(({ key, maxAttempts }) => ({
            keyHash: this.keyService.hashValue('loginThrottle', key),
            maxAttempts,
        }));
    }
}
