import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BORDER_REFRESH_INTERVAL_MS } from '../../domain/travel/borderWait';
import { useServices } from '../../providers/ServicesProvider';
import { useCollection } from '../../providers/useCollection';
import { useNow } from '../../providers/useNow';
import { pollInForeground } from '../../services/pollInForeground';
import { AppText, ResourceView, Screen } from '../ui';
import { ControlPointCard } from './ControlPointCard';

export function BorderWaitsScreen(): ReactElement {
    const { t } = useTranslation('travel');
    const { content, gateways } = useServices();
    const controlPoints = useCollection('control-points');
    const nowMs = useNow();
    useFocusEffect(
        useCallback(() => {
            const refresh = (): void => void content.getCollection('control-points').refresh();
            refresh();
            return pollInForeground(gateways, refresh, BORDER_REFRESH_INTERVAL_MS);
        }, [content, gateways]),
    );
    return (
        <Screen title={t('border.title')} onRefresh={controlPoints.refresh}>
            <ResourceView resource={controlPoints}>
                {({ items }) =>
                    items.map((controlPoint) => (
                        <ControlPointCard
                            key={controlPoint.id}
                            controlPoint={controlPoint}
                            nowMs={nowMs}
                        />
                    ))
                }
            </ResourceView>
            <AppText variant="secondary">{t('border.scope')}</AppText>
        </Screen>
    );
}
