import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollection } from '../../providers/useCollection';
import { StartActivityButton } from '../Record/StartActivityButton';
import { DirectionsRow } from '../Trails/DirectionsRow';
import { MissingRouteScreen } from '../Trails/MissingRouteScreen';
import { RouteDetailLayout } from '../Trails/RouteDetailLayout';
import { RouteFigures } from '../Trails/RouteFigures';
import { ListRow, RowGroup, type ScreenProps } from '../ui';
import { WeatherWarningRows } from '../Weather/WeatherWarningRows';
import { RouteKindLabel } from './RouteKindLabel';
import { RouteParking } from './RouteParking';

export function CycleRouteDetailScreen({
    route: { params },
}: ScreenProps<'CycleRouteDetail'>): ReactElement {
    const { t } = useTranslation('cycling');
    const navigation = useNavigation();
    const routes = useCollection('cycle-routes');
    const route = routes.items.find(({ id }) => id === params.routeId);
    if (!route) {
        return <MissingRouteScreen title={t('title')} collection={routes} />;
    }
    return (
        <RouteDetailLayout
            route={route}
            collection={routes}
            subtitle={<RouteKindLabel kind={route.kind} />}
            footer={<StartActivityButton kind="ride" route={route} />}
            onExpandMap={() => navigation.navigate('CycleRouteMap', params)}
        >
            <RouteFigures route={route} />
            <RowGroup>
                <WeatherWarningRows />
                {route.kind === 'mtb' && (
                    <ListRow
                        icon="sign-caution"
                        tone="warning"
                        title={t('designatedTrailsTitle')}
                        subtitle={t('designatedTrailsMessage')}
                    />
                )}
                <DirectionsRow path={route.path} />
            </RowGroup>
            <RouteParking path={route.path} />
        </RouteDetailLayout>
    );
}
