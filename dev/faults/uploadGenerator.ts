import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { TRACKING_DURATION_MS } from '@waypost/common';

import type { ProductionApi } from '../api/productionApi';

const PHONE_COUNT = 40;
const POINTS_PER_UPLOAD = 10;
/** Keeps each phone below its session's rate limit. */
const UPLOAD_INTERVAL_MS = 120;

/** Phones that upload to a random API process, and resend a batch until it is acknowledged. */
export class UploadGenerator {
    /** `<phone> <t>` of each acknowledged point. */
    readonly acknowledgedPoints: string[] = [];
    /** The status of each response; 0 for a failed connection. */
    readonly statuses: number[] = [];
    private phoneRuns: Promise<void>[] = [];
    private isStopping = false;

    constructor(private readonly apis: readonly ProductionApi[]) {}

    start(): void {
        this.phoneRuns = Array.from({ length: PHONE_COUNT }, (_, index) =>
            this.runPhone(String(90_000_000 + index)),
        );
    }

    async stop(): Promise<void> {
        this.isStopping = true;
        await Promise.all(this.phoneRuns);
    }

    private async runPhone(phone: string): Promise<void> {
        const id = phone.padStart(21, '0');
        const startMs = Date.now();
        await this.sendUntilAcknowledged('/tracking/sessions', {
            id,
            phone,
            startedAt: new Date(startMs).toISOString(),
            expiresAt: new Date(startMs + TRACKING_DURATION_MS).toISOString(),
        });
        for (let firstT = startMs; !this.isStopping; firstT += POINTS_PER_UPLOAD) {
            const points = Array.from({ length: POINTS_PER_UPLOAD }, (_, index) => ({
                lat: 22.3,
                lng: 114.2,
                t: firstT + index,
            }));
            if (await this.sendUntilAcknowledged(`/tracking/sessions/${id}/points`, { points })) {
                this.acknowledgedPoints.push(...points.map(({ t }) => `${phone} ${t}`));
            }
        }
    }

    /** Returns false when the fleet stops first. */
    private async sendUntilAcknowledged(urlPath: string, body: object): Promise<boolean> {
        while (!this.isStopping) {
            const response = await this.apis[randomInt(this.apis.length)]
                ?.post(urlPath, body)
                .catch(() => undefined);
            await response?.body?.cancel();
            this.statuses.push(response?.status ?? 0);
            await sleep(UPLOAD_INTERVAL_MS);
            if (response?.ok) {
                return true;
            }
        }
        return false;
    }
}
