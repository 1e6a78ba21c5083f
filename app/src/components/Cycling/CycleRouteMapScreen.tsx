import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollection } from '../../providers/useCollection';
import { useSelection } from '../Map/useSelection';
import { FullScreenMap } from '../Trails/FullScreenMap';
import { MissingRouteScreen } from '../Trails/MissingRouteScreen';
import type { ScreenProps } from '../ui';
import { ParkingCard } from './ParkingCard';
import { useParkingPins } from './useParkingPins';

export function CycleRouteMapScreen({
    route: { params },
}: ScreenProps<'CycleRouteMap'>): ReactElement {
    const { t } = useTranslation('cycling');
    const routes = useCollection('cycle-routes');
    const { items: sites, data: parkingData } = useCollection('parking');
    const clusteredPins = useParkingPins(sites);
    const [selectedSite, selectionProps] = useSelection(sites);
    const route = routes.items.find(({ id }) => id === params.routeId);
    if (!route) {
        return <MissingRouteScreen title={t('title')} collection={routes} />;
    }
    return (
        <FullScreenMap
            route={route.path}
            clusteredPins={clusteredPins}
            attribution={[routes.data?.attribution, parkingData?.attribution]
                .filter(Boolean)
                .join(' · ')}
            card={selectedSite && <ParkingCard site={selectedSite} />}
            {...selectionProps}
        />
    );
}
