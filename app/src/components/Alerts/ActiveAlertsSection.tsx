import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, ResourceView, RowGroup, SampleDataNotice, SectionHeader } from '../ui';
import { AlertRow } from './AlertRow';
import { useAlerts } from './useAlerts';

const MIN_VISIBLE_ALERT_COUNT = 3;

export function ActiveAlertsSection(): ReactElement {
    const { t } = useTranslation(['alerts', 'common']);
    const navigation = useNavigation();
    const alerts = useAlerts();
    // Emergencies sort first, and none of them is left out.
    const visibleAlerts = alerts.activeAlerts.filter(
        (alert, alertIndex) => alertIndex < MIN_VISIBLE_ALERT_COUNT || alert.type === 'emergency',
    );
    return (
        <>
            <SectionHeader
                title={t('activeAlerts')}
                action={{
                    label: t('common:seeAll'),
                    onPress: () => navigation.navigate('AlertList', { isTravelOnly: false }),
                }}
            />
            <ResourceView resource={alerts} isCompact>
                {() => (
                    <RowGroup>
                        {visibleAlerts.length === 0 && (
                            <ListRow
                                icon="bell-check-outline"
                                tone="success"
                                title={t('noActiveAlerts')}
                                subtitle={t('noActiveAlertsMessage')}
                            />
                        )}
                        {visibleAlerts.map((alert) => (
                            <AlertRow key={alert.id} alert={alert} nowMs={alerts.nowMs} isCompact />
                        ))}
                    </RowGroup>
                )}
            </ResourceView>
            {visibleAlerts.some((alert) => alert.isSample) && <SampleDataNotice />}
        </>
    );
}
