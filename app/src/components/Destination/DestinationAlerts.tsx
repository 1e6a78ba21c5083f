import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertRow } from '../Alerts/AlertRow';
import { FollowDestinationRow } from '../Alerts/FollowDestinationRow';
import { useAlerts } from '../Alerts/useAlerts';
import { ListRow, ResourceView, RowGroup, SampleDataNotice } from '../ui';

export function DestinationAlerts({
    countryCode,
    country,
}: {
    countryCode: string;
    country: string;
}): ReactElement {
    const { t } = useTranslation(['travel', 'alerts']);
    const alerts = useAlerts();
    const destinationAlerts = alerts.activeAlerts.filter(
        (alert) => alert.countryCode === countryCode,
    );
    return (
        <ResourceView resource={alerts} isCompact>
            {() => (
                <>
                    {destinationAlerts.some((alert) => alert.isSample) && <SampleDataNotice />}
                    <RowGroup>
                        {destinationAlerts.length === 0 && (
                            <ListRow
                                icon="information-outline"
                                title={t('destination.noAlert')}
                                subtitle={t('alerts:noMatchMessage')}
                            />
                        )}
                        {destinationAlerts.map((alert) => (
                            <AlertRow key={alert.id} alert={alert} nowMs={alerts.nowMs} />
                        ))}
                        <FollowDestinationRow countryCode={countryCode} destination={country} />
                    </RowGroup>
                </>
            )}
        </ResourceView>
    );
}
