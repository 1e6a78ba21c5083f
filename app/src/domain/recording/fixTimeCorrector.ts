import type { Fix } from '../fix';
import { SECOND_MS } from '../time';

const MAX_OFFSET_ERROR_MS = 10 * SECOND_MS;
const MAX_DELIVERY_JITTER_MS = 5 * SECOND_MS;

/**
 * Converts the time of fixes to the recording's clock. A fix is stamped by the satellites or by
 * the phone's clock, and either can differ from the recording's. When two deliveries in a row are
 * late or early by the same amount, that amount is a clock offset; a cached fix has no such pair.
 */
export class FixTimeCorrector {
    private previousDelivery: { t: number; lagMs: number } | null = null;

    constructor(public offsetMs: number) {}

    /** `fixes` is one delivery in time order. Leaves out those that lie in the future. */
    correctFixes(fixes: readonly Fix[], nowMs: number): Fix[] {
        const newestFix = fixes.at(-1);
        if (newestFix) {
            this.updateOffset(newestFix.t, nowMs - newestFix.t);
        }
        return fixes
            .map((fix) => ({ ...fix, t: Math.round(fix.t + this.offsetMs) }))
            .filter(({ t }) => t <= nowMs + MAX_OFFSET_ERROR_MS);
    }

    private updateOffset(t: number, lagMs: number): void {
        const previous = this.previousDelivery;
        const isSteady =
            previous !== null &&
            t > previous.t &&
            Math.abs(lagMs - previous.lagMs) <= MAX_DELIVERY_JITTER_MS;
        if (isSteady && Math.abs(lagMs - this.offsetMs) > MAX_OFFSET_ERROR_MS) {
            this.offsetMs = lagMs;
        }
        this.previousDelivery = { t, lagMs };
    }
}
