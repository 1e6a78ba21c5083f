import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { selectFeaturedTrails, type FeaturedTrail } from '../../domain/trails/featuredTrails';
import { useCollection } from '../../providers/useCollection';
import { useFormatter } from '../../providers/useFormatter';
import { SPACING } from '../../theme';
import { TerrainMap } from '../Map/TerrainMap';
import { AppText, SampleDataNotice, SectionHeader, Skeleton, Touchable } from '../ui';
import { DifficultyMeter } from './DifficultyMeter';
import { MeasurementLine } from './RouteCard';
import { FEATURED_CARD_WIDTH, FEATURED_MAP_HEIGHT, useStyles } from './style';
import { useLocalPosition } from './useLocalPosition';

function FeaturedTrailCard({ trail, distanceM }: FeaturedTrail): ReactElement {
    const { t } = useTranslation('trails');
    const styles = useStyles();
    const formatter = useFormatter();
    const navigation = useNavigation();
    return (
        <Touchable
            onPress={() => navigation.navigate('TrailDetail', { trailId: trail.id })}
            style={styles.featuredCard}
        >
            <TerrainMap
                route={trail.path}
                width={FEATURED_CARD_WIDTH}
                height={FEATURED_MAP_HEIGHT}
                isThumbnail
            />
            <View style={styles.featuredText}>
                <AppText variant="cardTitle" numberOfLines={2}>
                    {trail.name}
                </AppText>
                <AppText variant="secondary">
                    {distanceM === null
                        ? trail.region
                        : t('distanceAway', { distance: formatter.formatDistance(distanceM) })}
                </AppText>
                <DifficultyMeter difficulty={trail.difficulty} />
                <MeasurementLine route={trail} />
            </View>
        </Touchable>
    );
}

/** A section of the Outdoor tab. It is absent when there are no trails to show. */
export function FeaturedTrails(): ReactElement | null {
    const { t } = useTranslation(['trails', 'common']);
    const styles = useStyles();
    const navigation = useNavigation();
    const { items, data, status } = useCollection('trails');
    const position = useLocalPosition();
    const featuredTrails = useMemo(() => selectFeaturedTrails(items, position), [items, position]);
    const isLoading = !data && status !== 'failed';
    if (!isLoading && featuredTrails.length === 0) {
        return null;
    }
    return (
        <>
            <SectionHeader
                title={t(position ? 'featuredNearby' : 'featured')}
                action={{
                    label: t('common:seeAll'),
                    accessibilityLabel: t('seeAllTrails'),
                    onPress: () => navigation.navigate('TrailSearch'),
                }}
            />
            {isLoading ? (
                <Skeleton rowCount={3} />
            ) : (
                <ScrollView
                    horizontal
                    showsHorizontalScrollIndicator={false}
                    snapToInterval={FEATURED_CARD_WIDTH + SPACING.sm}
                    decelerationRate="fast"
                    style={styles.featuredRow}
                    contentContainerStyle={styles.featuredRowContent}
                >
                    {featuredTrails.map((featuredTrail) => (
                        <FeaturedTrailCard key={featuredTrail.trail.id} {...featuredTrail} />
                    ))}
                </ScrollView>
            )}
            {data?.isSample && <SampleDataNotice />}
        </>
    );
}
