import { useNavigation } from '@react-navigation/native';
import { isStampSpot, type Attraction } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCollection } from '../../providers/useCollection';
import { RouteMap } from '../Map/RouteMap';
import {
    AppText,
    Button,
    EmptyState,
    Icon,
    ListRow,
    ResourceView,
    RowGroup,
    Screen,
    useLayoutStyles,
    useLinks,
    type ScreenProps,
} from '../ui';
import { GuidePicture } from './GuidePicture';
import { PermitNotice } from './PermitNotice';
import { useStyles } from './style';
import { useAttractionPins } from './useAttractionPins';

function AttractionDetails({ attraction }: { attraction: Attraction }): ReactElement {
    const { t } = useTranslation('guide');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const navigation = useNavigation();
    const pinProps = useAttractionPins(useCollection('attractions').items, attraction.id);
    return (
        <>
            <GuidePicture item={attraction} style={styles.detailPicture} />
            <View style={layout.tightColumn}>
                <AppText variant="headline" role="heading">
                    {attraction.title}
                </AppText>
                {attraction.locationName ? (
                    <View style={layout.tightRow}>
                        <Icon name="map-marker" size={16} color="secondaryText" />
                        <AppText variant="secondary" style={layout.shrink}>
                            {attraction.locationName}
                        </AppText>
                    </View>
                ) : null}
            </View>
            <PermitNotice attraction={attraction} />
            <AppText selectable>{attraction.body}</AppText>
            {isStampSpot(attraction) && (
                <RowGroup>
                    <ListRow
                        icon="stamper"
                        title={t('stamp.title')}
                        subtitle={t('stamp.open')}
                        onPress={() => navigation.navigate('StampCard')}
                    />
                </RowGroup>
            )}
            <View style={styles.mapPreview}>
                <RouteMap
                    {...pinProps}
                    onExpand={() =>
                        navigation.navigate('AttractionMap', { attractionId: attraction.id })
                    }
                />
            </View>
        </>
    );
}

export function AttractionDetailScreen({ route }: ScreenProps<'AttractionDetail'>): ReactElement {
    const { t } = useTranslation(['guide', 'common']);
    const navigation = useNavigation();
    const { openMaps } = useLinks();
    const collection = useCollection('attractions');
    const attraction = collection.items.find(({ id }) => id === route.params.attractionId);
    return (
        <Screen
            title={
                attraction
                    ? t('listRank', { list: t(`list.${attraction.list}`), rank: attraction.rank })
                    : t('title')
            }
            footer={
                attraction && (
                    <Button
                        icon="directions"
                        label={t('directions')}
                        onPress={() => openMaps({ lat: attraction.lat, lng: attraction.lng })}
                    />
                )
            }
        >
            <ResourceView resource={collection}>
                {() =>
                    attraction ? (
                        <AttractionDetails attraction={attraction} />
                    ) : (
                        <EmptyState
                            icon="map-marker-off"
                            title={t('notFoundTitle')}
                            action={{ label: t('common:back'), onPress: () => navigation.goBack() }}
                        />
                    )
                }
            </ResourceView>
        </Screen>
    );
}
