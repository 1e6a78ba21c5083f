import { useEffect, useState } from 'react';

import type { ActivityKind } from '../../domain/recording/activityRecord';
import { useGateways, useServices } from '../../providers/ServicesProvider';
import { canLocate } from '../../services/location/location.service';
import { useAppSelector } from '../../store/useAppSelector';

export type StartPermission = 'location' | 'motion' | 'notifications';

interface StartPermissions {
    /** Those that the system has not asked for yet. */
    undetermined: StartPermission[];
    /** True when the user has refused precise location or switched location off. */
    isLocationRefused: boolean;
    areWarningsRefused: boolean;
    /** Shows the system's dialogs. Resolves true when the phone can record. */
    requestPermissions: () => Promise<boolean>;
}

/** Recording needs location. Steps need motion, and off-trail warnings need notifications. */
export function useStartPermissions(kind: ActivityKind, hasRoute: boolean): StartPermissions {
    const { pedometer } = useGateways();
    const { locationService, pushService } = useServices();
    const access = useAppSelector((state) => state.locationService.access);
    const notificationStatus = useAppSelector((state) => state.pushService.permission);
    const [isMotionUndetermined, setIsMotionUndetermined] = useState(false);
    useEffect(() => {
        pedometer
            .getPermission()
            .then((status) => setIsMotionUndetermined(status === 'undetermined'), console.error);
    }, [pedometer]);

    const shouldRequest: Record<StartPermission, boolean> = {
        location: access.foreground === 'undetermined',
        motion: kind === 'hike' && isMotionUndetermined,
        notifications: hasRoute && notificationStatus === 'undetermined',
    };

    async function requestPermissions(): Promise<boolean> {
        const newAccess = shouldRequest.location
            ? await locationService.requestForegroundPermission()
            : access;
        if (!canLocate(newAccess) || !newAccess.isPrecise) {
            return false;
        }
        if (shouldRequest.motion) {
            await pedometer.requestPermission().catch(console.error);
            setIsMotionUndetermined(false);
        }
        if (shouldRequest.notifications) {
            await pushService.requestPermission().catch(console.error);
        }
        return true;
    }

    return {
        undetermined: (Object.keys(shouldRequest) as StartPermission[]).filter(
            (name) => shouldRequest[name],
        ),
        isLocationRefused: !shouldRequest.location && !(canLocate(access) && access.isPrecise),
        areWarningsRefused:
            hasRoute && (notificationStatus === 'denied' || notificationStatus === 'blocked'),
        requestPermissions,
    };
}
