import { ObservableValue } from '../../domain/observableValue';
import { LOW_BATTERY_PERCENT } from '../../domain/tracking/schedule';
import type { BatteryStatus } from '../../gateways/battery.gateway';
import type { Gateways } from '../../gateways/gateways';
import type { LocationService, LocationState } from '../location/location.service';

/** Something on the phone that weakens tracking, the most serious first. */
export const READINESS_ISSUES = [
    'locationOff',
    'notAlways',
    'updatesFailed',
    'approximate',
    'batteryLow',
    'batterySaver',
    'notifications',
] as const;
export type ReadinessIssue = (typeof READINESS_ISSUES)[number];

export interface DeviceStatus {
    battery: BatteryStatus;
    canNotify: boolean;
}

export type ReadinessDependencies = Pick<Gateways, 'battery' | 'linking' | 'notifications'> & {
    locationService: LocationService;
};

export function isBatteryLow({ percent }: BatteryStatus): boolean {
    return percent !== null && percent <= LOW_BATTERY_PERCENT;
}

export function listReadinessIssues(
    { access, hasUpdateFailure }: Omit<LocationState, 'lastFix'>,
    { battery, canNotify }: DeviceStatus,
): ReadinessIssue[] {
    const isGranted = access.foreground === 'granted';
    const presence: Record<ReadinessIssue, boolean> = {
        locationOff: !access.isServiceEnabled,
        notAlways: access.background !== 'granted',
        updatesFailed: hasUpdateFailure && isGranted && access.isServiceEnabled,
        approximate: isGranted && !access.isPrecise,
        batteryLow: isBatteryLow(battery),
        batterySaver: battery.isSaverOn,
        notifications: !canNotify,
    };
    return READINESS_ISSUES.filter((issue) => presence[issue]);
}

/** Reads the phone settings that tracking depends on, and helps the user to change them. */
export class ReadinessMonitor {
    readonly status = new ObservableValue<DeviceStatus>({
        battery: { percent: null, isSaverOn: false },
        canNotify: true,
    });

    constructor(private readonly dependencies: ReadinessDependencies) {}

    /** Never rejects: an upload must not depend on the battery reading. */
    async refreshBattery(): Promise<BatteryStatus> {
        const battery = await this.dependencies.battery
            .getStatus()
            .catch(() => ({ percent: null, isSaverOn: false }));
        this.status.update({ battery });
        return battery;
    }

    async refreshNotifications(): Promise<void> {
        const { notifications } = this.dependencies;
        const isGranted = (await notifications.getPermission()) === 'granted';
        const isChannelOff = (await notifications.listDisabledChannels()).includes('tracking');
        this.status.update({ canNotify: isGranted && !isChannelOff });
    }

    /** Requests "Always", and then notifications for the reminders. Resolves true for "Always". */
    async requestPermissions(): Promise<boolean> {
        const { locationService, notifications } = this.dependencies;
        const { background } = await locationService.requestBackgroundPermission();
        if (background === 'granted' && (await notifications.getPermission()) === 'undetermined') {
            await notifications.requestPermission();
            await this.refreshNotifications();
        }
        return background === 'granted';
    }

    /** Shows the system's dialog where there still is one, and otherwise opens Settings. */
    async resolveIssue(issue: ReadinessIssue): Promise<void> {
        const { linking, locationService, notifications } = this.dependencies;
        const { access } = locationService.state.get();
        if (issue === 'updatesFailed') {
            await locationService.refreshAccess();
        } else if (issue === 'notAlways' && access.background === 'undetermined') {
            await this.requestPermissions();
        } else if (
            issue === 'notifications' &&
            (await notifications.getPermission()) === 'undetermined'
        ) {
            await notifications.requestPermission();
            await this.refreshNotifications();
        } else {
            await linking.openSettings();
        }
    }
}
