import type { TripPlan } from '@waypost/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityKind } from '../../domain/recording/activityRecord';
import { useFormatter } from '../../providers/useFormatter';
import { useNow } from '../../providers/useNow';
import { selectIsTracking } from '../../reducers/tracking.selectors';
import { useAppSelector } from '../../store/useAppSelector';
import { LocationPrompt } from '../Location/LocationPrompt';
import { AppText, Banner, Button, ListRow, RowGroup, useLinks, type IconName } from '../ui';
import { useStartPermissions, type StartPermission } from './useStartPermissions';

const PERMISSION_ICONS: Record<StartPermission, IconName> = {
    location: 'map-marker-outline',
    motion: 'shoe-print',
    notifications: 'bell-ring-outline',
};

function TrackingRow({ tripPlan }: { tripPlan: TripPlan | undefined }): ReactElement {
    const { t } = useTranslation('recording');
    const formatter = useFormatter();
    const nowMs = useNow();
    const isTracking = useAppSelector(selectIsTracking);
    const returnText =
        tripPlan?.plannedReturnAt &&
        t('tracking.backBy', {
            time: formatter.formatDateTime(Date.parse(tripPlan.plannedReturnAt), nowMs),
        });
    return (
        <ListRow
            icon="shield-check"
            tone={isTracking ? 'active' : 'success'}
            title={t(isTracking ? 'tracking.activeTitle' : 'tracking.offerTitle')}
            subtitle={
                isTracking ? tripPlan && t('tracking.activeMessage') : t('tracking.offerMessage')
            }
        >
            {tripPlan && (
                <AppText variant="label" color="link">
                    {[tripPlan.trailName, returnText].filter(Boolean).join(' · ')}
                </AppText>
            )}
        </ListRow>
    );
}

interface StartOptionsProps {
    kind: ActivityKind;
    /** Undefined for an activity without a route. */
    tripPlan: TripPlan | undefined;
    onStart: () => Promise<void>;
    onStartWithTracking: () => void;
}

/** Explains the permissions before the system asks, and offers hiker tracking. */
export function StartOptions({
    kind,
    tripPlan,
    onStart,
    onStartWithTracking,
}: StartOptionsProps): ReactElement {
    const { t } = useTranslation(['recording', 'common']);
    const { openSettings } = useLinks();
    const isTracking = useAppSelector(selectIsTracking);
    const permissions = useStartPermissions(kind, tripPlan !== undefined);
    const [isBusy, setIsBusy] = useState(false);

    async function runWithPermissions(action: () => unknown): Promise<void> {
        setIsBusy(true);
        try {
            if (await permissions.requestPermissions()) {
                await action();
            }
        } finally {
            setIsBusy(false);
        }
    }

    if (permissions.isLocationRefused) {
        return <LocationPrompt message={t('locationNeeded')} isPreciseRequired />;
    }
    return (
        <>
            <RowGroup>
                <TrackingRow tripPlan={tripPlan} />
            </RowGroup>
            {permissions.undetermined.length > 0 && (
                <>
                    <AppText variant="secondary">{t('permission.intro')}</AppText>
                    <RowGroup>
                        {permissions.undetermined.map((name) => (
                            <ListRow
                                key={name}
                                icon={PERMISSION_ICONS[name]}
                                title={t(`permission.${name}`)}
                                subtitle={t(`permission.${name}Reason`)}
                            />
                        ))}
                    </RowGroup>
                </>
            )}
            {permissions.areWarningsRefused && (
                <Banner
                    tone="warning"
                    icon="bell-off-outline"
                    title={t('notificationsOffTitle')}
                    message={t('notificationsOffMessage')}
                    action={{ label: t('common:openSettings'), onPress: openSettings }}
                />
            )}
            {!isTracking && (
                <Button
                    label={t('tracking.startWith')}
                    icon="shield-check"
                    isDisabled={isBusy}
                    onPress={() => void runWithPermissions(onStartWithTracking)}
                />
            )}
            <Button
                label={t(isTracking ? `start.${kind}` : 'tracking.startWithout')}
                variant={isTracking ? 'primary' : 'outline'}
                isDisabled={isBusy}
                onPress={() => void runWithPermissions(onStart)}
            />
        </>
    );
}
