import type { i18n as I18n } from 'i18next';

import { MINUTE_MS } from '../../domain/time';
import { EXPIRY_REMINDER_LEAD_MS } from '../../domain/tracking/schedule';
import type { Gateways } from '../../gateways/gateways';
import type { SessionSummary } from './trackingState';

const REMINDER_NAMES = ['interrupted', 'return', 'expiring', 'expired'] as const;
type ReminderName = (typeof REMINDER_NAMES)[number];

/** A running app reports the expiry itself first; the scheduled notice covers a dead one. */
const EXPIRED_NOTICE_DELAY_MS = MINUTE_MS;
/** Android 12 and later can delay a distant alarm by up to an hour, and a near one by less. */
const RESCHEDULE_INTERVAL_MS = 5 * MINUTE_MS;
/** Each rescheduling postpones this reminder, so it shows only if the system stops running the app. */
const INTERRUPTED_NOTICE_DELAY_MS = 20 * MINUTE_MS;

export type ReminderDependencies = Pick<Gateways, 'clock' | 'notifications'> & { i18n: I18n };

/** The system shows these even when the app's process is gone. */
export class TrackingReminders {
    private scheduledAtMs = 0;

    constructor(private readonly dependencies: ReminderDependencies) {}

    isReschedulingDue(): boolean {
        const elapsedMs = this.dependencies.clock.getTimeMs() - this.scheduledAtMs;
        return Math.abs(elapsedMs) >= RESCHEDULE_INTERVAL_MS;
    }

    /** Replaces the pending reminders. One whose time has passed is left as it is. */
    async scheduleReminders({ expiresAtMs, tripPlan }: SessionSummary): Promise<void> {
        const nowMs = this.dependencies.clock.getTimeMs();
        const interruptedAtMs = nowMs + INTERRUPTED_NOTICE_DELAY_MS;
        const timesMs: Record<ReminderName, number | null> = {
            interrupted: interruptedAtMs < expiresAtMs ? interruptedAtMs : null,
            return: tripPlan.plannedReturnAt ? Date.parse(tripPlan.plannedReturnAt) : null,
            expiring: expiresAtMs - EXPIRY_REMINDER_LEAD_MS,
            expired: expiresAtMs + EXPIRED_NOTICE_DELAY_MS,
        };
        this.scheduledAtMs = nowMs;
        // Dismisses the notice of an interruption that is now over.
        await this.cancelReminder('interrupted');
        for (const name of REMINDER_NAMES) {
            const timeMs = timesMs[name];
            if (timeMs === null) {
                await this.cancelReminder(name);
            } else if (timeMs > nowMs) {
                await this.scheduleReminder(name, timeMs - nowMs);
            }
        }
    }

    async cancelReminders(): Promise<void> {
        await Promise.all(REMINDER_NAMES.map((name) => this.cancelReminder(name)));
    }

    showExpiredNotice(): Promise<void> {
        return this.scheduleReminder('expired');
    }

    private cancelReminder(name: ReminderName): Promise<void> {
        return this.dependencies.notifications.cancelNotification(`tracking.${name}`);
    }

    private scheduleReminder(name: ReminderName, delayMs?: number): Promise<void> {
        const { i18n, notifications } = this.dependencies;
        return notifications.scheduleNotification({
            id: `tracking.${name}`,
            channelId: 'tracking',
            title: i18n.t(`tracking:reminder.${name}.title`),
            body: i18n.t(`tracking:reminder.${name}.body`),
            target: { screen: 'Tracking' },
            delayMs,
        });
    }
}
