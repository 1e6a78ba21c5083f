import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollection } from '../../providers/useCollection';
import { StartActivityButton } from '../Record/StartActivityButton';
import { AppText, RowGroup, type ScreenProps } from '../ui';
import { WeatherWarningRows } from '../Weather/WeatherWarningRows';
import { DaylightRow } from './DaylightRow';
import { describeEnds } from './describeRoute';
import { DifficultyMeter } from './DifficultyMeter';
import { DirectionsRow } from './DirectionsRow';
import { MissingRouteScreen } from './MissingRouteScreen';
import { RouteDetailLayout } from './RouteDetailLayout';
import { RouteFigures } from './RouteFigures';
import { TrailFacilities } from './TrailFacilities';

export function TrailDetailScreen({ route }: ScreenProps<'TrailDetail'>): ReactElement {
    const { t } = useTranslation('trails');
    const navigation = useNavigation();
    const trails = useCollection('trails');
    const trail = trails.items.find(({ id }) => id === route.params.trailId);
    if (!trail) {
        return <MissingRouteScreen title={t('title')} collection={trails} />;
    }

    const ends = describeEnds(trail);
    return (
        <RouteDetailLayout
            route={trail}
            collection={trails}
            subtitle={
                <>
                    {ends !== '' && <AppText color="secondaryText">{ends}</AppText>}
                    <DifficultyMeter difficulty={trail.difficulty} detail={trail.region} />
                </>
            }
            footer={<StartActivityButton kind="hike" route={trail} />}
            onExpandMap={() => navigation.navigate('TrailMap', route.params)}
        >
            <RouteFigures route={trail} />
            <RowGroup>
                <DaylightRow trail={trail} />
                <WeatherWarningRows />
                <DirectionsRow path={trail.path} startName={trail.startName} />
            </RowGroup>
            <TrailFacilities trail={trail} />
        </RouteDetailLayout>
    );
}
