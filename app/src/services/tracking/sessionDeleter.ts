import { calculateRetryDelayMs } from '../../domain/tracking/schedule';
import type { ClockGateway } from '../../gateways/clock.gateway';
import type { TrackingApi } from './trackingApi';
import type { TrackingRepository } from './trackingRepository';

/** Asks the server to delete stopped sessions until it answers. Calls must not overlap. */
export class SessionDeleter {
    private failureCount = 0;
    private retryAtMonotonicMs = 0;

    constructor(
        private readonly api: TrackingApi,
        private readonly repository: TrackingRepository,
        private readonly clock: ClockGateway,
    ) {}

    /** Infinity when no deletion is pending. */
    getRetryDelayMs(): number {
        return this.repository.record.pendingDeletionIds.length > 0
            ? this.retryAtMonotonicMs - this.clock.getMonotonicMs()
            : Infinity;
    }

    async deleteSessions(isUrgent: boolean): Promise<void> {
        const { repository } = this;
        if (!isUrgent && this.getRetryDelayMs() > 0) {
            return;
        }
        for (const sessionId of repository.record.pendingDeletionIds) {
            const result = await this.api.deleteSession(sessionId);
            if (result.kind === 'retryable') {
                this.failureCount += 1;
                this.retryAtMonotonicMs =
                    this.clock.getMonotonicMs() +
                    calculateRetryDelayMs(this.failureCount, result.retryAfterMs);
                return;
            }
            this.failureCount = 0;
            repository.updateRecord({
                pendingDeletionIds: repository.record.pendingDeletionIds.filter(
                    (id) => id !== sessionId,
                ),
            });
            await repository.save();
        }
    }
}
