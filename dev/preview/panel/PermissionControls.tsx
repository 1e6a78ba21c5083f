import type { ReactElement } from 'react';

import type { PermissionStatus } from '../../../app/src/gateways/permission';
import { PERMISSION_NAMES, type PermissionName } from '../../gateways/fakePermissions';
import { Select, type ControlsProps } from './controls';

const STATUSES: PermissionStatus[] = ['undetermined', 'granted', 'denied', 'blocked'];

export function PermissionControls({ phone }: ControlsProps): ReactElement {
    const { lifecycle, permissions } = phone.environment;

    /** A user changes a permission in the system settings, and then returns to the app. */
    function changePermission(name: PermissionName, status: PermissionStatus): void {
        lifecycle.setForeground(false);
        permissions.setStatus(name, status);
        lifecycle.setForeground(true);
    }

    return (
        <section>
            <h2>Permissions</h2>
            {PERMISSION_NAMES.map((name) => (
                <Select
                    key={name}
                    label={name}
                    value={permissions.getStatus(name)}
                    options={STATUSES}
                    onChange={(status) => changePermission(name, status)}
                />
            ))}
        </section>
    );
}
