import { useNavigation } from '@react-navigation/native';
import type { Trail } from '@waypost/common';
import { memo, type ReactElement } from 'react';

import { AppText } from '../ui';
import { describeEnds } from './describeRoute';
import { DifficultyMeter } from './DifficultyMeter';
import { RouteCard } from './RouteCard';

interface TrailCardProps {
    trail: Trail;
    hasThumbnail?: boolean;
}

export const TrailCard = memo(function TrailCard({
    trail,
    hasThumbnail = true,
}: TrailCardProps): ReactElement {
    const navigation = useNavigation();
    return (
        <RouteCard
            route={trail}
            hasThumbnail={hasThumbnail}
            onPress={() => navigation.navigate('TrailDetail', { trailId: trail.id })}
        >
            {hasThumbnail && (
                <AppText variant="secondary" numberOfLines={1}>
                    {describeEnds(trail) || trail.region}
                </AppText>
            )}
            <DifficultyMeter difficulty={trail.difficulty} />
        </RouteCard>
    );
});
