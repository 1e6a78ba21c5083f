import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { PermissionStatus } from '../../gateways/permission';
import { useGateways } from '../../providers/ServicesProvider';

interface CameraPermission {
    /** Null until it has been read. */
    status: PermissionStatus | null;
    /** False once the user has refused, which hides the entries to the camera. */
    isCameraOffered: boolean;
    requestPermission: () => void;
}

/** Reads the permission on focus and on foreground entry, since SOS or Settings can change it. */
export function useCameraPermission(): CameraPermission {
    const { cameraPermission, lifecycle } = useGateways();
    const [status, setStatus] = useState<PermissionStatus | null>(null);
    useFocusEffect(
        useCallback(() => {
            const readStatus = (): void => void cameraPermission.getPermission().then(setStatus);
            readStatus();
            return lifecycle.onForegroundChange(readStatus);
        }, [cameraPermission, lifecycle]),
    );
    return {
        status,
        isCameraOffered: status === 'granted' || status === 'undetermined',
        requestPermission: () => void cameraPermission.requestPermission().then(setStatus),
    };
}
