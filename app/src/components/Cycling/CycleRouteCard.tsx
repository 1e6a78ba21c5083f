import { useNavigation } from '@react-navigation/native';
import type { CycleRoute } from '@waypost/common';
import type { ReactElement } from 'react';

import { RouteCard } from '../Trails/RouteCard';
import { RouteKindLabel } from './RouteKindLabel';

interface CycleRouteCardProps {
    route: CycleRoute;
    hasThumbnail?: boolean;
}

export function CycleRouteCard(props: CycleRouteCardProps): ReactElement {
    const navigation = useNavigation();
    const { id, kind } = props.route;
    return (
        <RouteCard
            {...props}
            onPress={() => navigation.navigate('CycleRouteDetail', { routeId: id })}
        >
            <RouteKindLabel kind={kind} />
        </RouteCard>
    );
}
