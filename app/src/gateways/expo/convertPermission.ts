import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../permission';

export function convertPermission({ status, canAskAgain }: PermissionResponse): PermissionStatus {
    return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
