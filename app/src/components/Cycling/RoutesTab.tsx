import { CYCLE_ROUTE_KINDS, type CycleRouteKind } from '@waypost/common';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPathMidpoint } from '../../domain/map/lines';
import type { MapPin } from '../../domain/map/mapPin';
import { useCollection } from '../../providers/useCollection';
import { RouteMap } from '../Map/RouteMap';
import { useSelection } from '../Map/useSelection';
import { ResultsMap } from '../Trails/ResultsMap';
import { ResultsView } from '../Trails/ResultsView';
import { Chip, ChipRow, EmptyState } from '../ui';
import { CycleRouteCard } from './CycleRouteCard';
import type { CyclingTabProps } from './cyclingTab';
import { useStyles } from './style';

export function RoutesTab({ isMapShown, onShowMap }: CyclingTabProps): ReactElement {
    const { t } = useTranslation(['cycling', 'common']);
    const styles = useStyles();
    const collection = useCollection('cycle-routes');
    const [kind, setKind] = useState<CycleRouteKind | null>(null);
    const routes = useMemo(
        () => collection.items.filter((route) => kind === null || route.kind === kind),
        [collection.items, kind],
    );
    const paths = useMemo(() => routes.map(({ path }) => path), [routes]);
    const pins = useMemo(
        () =>
            routes.map((route): MapPin => ({
                id: route.id,
                kind: route.kind,
                title: route.name,
                ...getPathMidpoint(route.path),
            })),
        [routes],
    );
    const [selectedRoute, selectionProps] = useSelection(routes);

    const map = (
        <ResultsMap
            route={selectedRoute?.path}
            fitKey={selectedRoute?.id}
            otherRoutes={paths}
            clusteredPins={{
                pins,
                describeCluster: (members) => ({
                    kind: members.every((pin) => pin.kind === 'mtb') ? 'mtb' : 'cycle',
                    title: t('routeCount', { count: members.length }),
                    label: String(members.length),
                }),
            }}
            attribution={collection.data?.attribution}
            card={selectedRoute && <CycleRouteCard route={selectedRoute} hasThumbnail={false} />}
            {...selectionProps}
        />
    );
    return (
        <>
            <ChipRow>
                {[null, ...CYCLE_ROUTE_KINDS].map((option) => (
                    <Chip
                        key={option}
                        label={option ? t(`kind.${option}`) : t('common:all')}
                        isSelected={option === kind}
                        onPress={() => setKind(option)}
                    />
                ))}
            </ChipRow>
            <ResultsView
                collection={collection}
                items={routes}
                renderItem={(route) => <CycleRouteCard route={route} />}
                header={
                    <View style={styles.mapPreview}>
                        <RouteMap otherRoutes={paths} onExpand={onShowMap} />
                    </View>
                }
                emptyState={
                    <EmptyState
                        icon="bike"
                        title={t('noRoutesTitle')}
                        message={t('noRoutesMessage')}
                        action={{
                            label: t('common:retry'),
                            onPress: () => void collection.refresh(),
                        }}
                    />
                }
                map={isMapShown && map}
                scrollResetKey={kind}
            />
        </>
    );
}
