import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import {
    EmptyState,
    ListRow,
    OfflineBanner,
    RowGroup,
    Screen,
    SectionHeader,
    Skeleton,
    type ScreenProps,
} from '../ui';
import { AlertDetails } from './AlertDetails';
import { AlertRow } from './AlertRow';
import { FollowDestinationRow } from './FollowDestinationRow';
import { useAlerts } from './useAlerts';

export function AlertDetailScreen({ route }: ScreenProps<'AlertDetail'>): ReactElement {
    const { alertId } = route.params;
    const { t } = useTranslation(['alerts', 'common']);
    const navigation = useNavigation();
    const services = useServices();
    const alerts = useAlerts();
    const [refreshedAlertId, setRefreshedAlertId] = useState<string | null>(null);

    // A notification can open an alert that is newer than the cache.
    useEffect(() => {
        void services.alerts.refresh().then(() => setRefreshedAlertId(alertId));
    }, [services, alertId]);

    const alert = alerts.data?.items.find(({ id }) => id === alertId);
    if (!alert) {
        return (
            <Screen title={t('details')}>
                {refreshedAlertId === alertId ? (
                    <EmptyState
                        icon="bell-off-outline"
                        title={t('notFoundTitle')}
                        message={t('notFoundMessage')}
                        action={{ label: t('common:retry'), onPress: () => void alerts.refresh() }}
                    />
                ) : (
                    <Skeleton rowCount={3} />
                )}
            </Screen>
        );
    }

    const { countryCode, destination } = alert;
    const otherAlerts = alerts.activeAlerts.filter(
        (other) => countryCode && other.countryCode === countryCode && other.id !== alertId,
    );
    return (
        <Screen title={t(`typeTitle.${alert.type}`)} onRefresh={alerts.refresh}>
            <OfflineBanner resource={alerts} />
            <AlertDetails alert={alert} nowMs={alerts.nowMs} />
            {countryCode && destination && (
                <RowGroup>
                    <FollowDestinationRow countryCode={countryCode} destination={destination} />
                    <ListRow
                        icon="bank"
                        title={t('destinationHelp', { destination })}
                        subtitle={t('destinationHelpHint')}
                        onPress={() => navigation.navigate('Destination', { countryCode })}
                    />
                </RowGroup>
            )}
            {otherAlerts.length > 0 && (
                <>
                    <SectionHeader title={t('otherAlerts', { destination })} />
                    <RowGroup>
                        {otherAlerts.map((other) => (
                            <AlertRow key={other.id} alert={other} nowMs={alerts.nowMs} />
                        ))}
                    </RowGroup>
                </>
            )}
        </Screen>
    );
}
