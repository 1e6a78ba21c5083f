import { ObservableValue } from '../../app/src/domain/observableValue';
import type { PermissionStatus } from '../../app/src/gateways/permission';

export const PERMISSION_NAMES = [
    'location',
    'preciseLocation',
    'backgroundLocation',
    'notifications',
    'motion',
    'camera',
    'gallery',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export class FakePermissions {
    readonly statuses = new ObservableValue<Partial<Record<PermissionName, PermissionStatus>>>({});

    getStatus(name: PermissionName): PermissionStatus {
        return this.statuses.get()[name] ?? 'undetermined';
    }

    setStatus(name: PermissionName, status: PermissionStatus): void {
        this.statuses.update({ [name]: status });
    }

    setAllStatuses(status: PermissionStatus): void {
        PERMISSION_NAMES.forEach((name) => this.setStatus(name, status));
    }

    /** The simulated user allows a first request and repeats any earlier answer. */
    requestPermission(name: PermissionName): PermissionStatus {
        if (this.getStatus(name) === 'undetermined') {
            this.setStatus(name, 'granted');
        }
        return this.getStatus(name);
    }
}
