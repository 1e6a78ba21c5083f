import { useNavigation } from '@react-navigation/native';
import { isStampSpot, type Attraction } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPermitStatus } from '../../domain/guide/attractions';
import type { ColorName } from '../../theme';
import { AppText, Icon, Touchable, useLayoutStyles, type IconName } from '../ui';
import { GuidePicture } from './GuidePicture';
import { PERMIT_ICONS } from './PermitNotice';
import { useStyles } from './style';

interface StatusLineProps {
    icon: IconName;
    label: string;
    color: ColorName;
}

function StatusLine({ icon, label, color }: StatusLineProps): ReactElement {
    const layout = useLayoutStyles();
    return (
        <View style={layout.tightRow}>
            <Icon name={icon} size={16} color={color} />
            <AppText variant="caption" color={color} style={layout.shrink}>
                {label}
            </AppText>
        </View>
    );
}

interface AttractionCardProps {
    attraction: Attraction;
    /** `wide` fills a row of the grid, `grid` half of one; `map` has its picture at the side. */
    variant: 'wide' | 'grid' | 'map';
}

export function AttractionCard({ attraction, variant }: AttractionCardProps): ReactElement {
    const { t } = useTranslation('guide');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const navigation = useNavigation();
    const permitStatus = getPermitStatus(attraction);
    const isOnMap = variant === 'map';
    const { cardStyle, pictureStyle } = {
        wide: { cardStyle: styles.wideCard, pictureStyle: styles.widePicture },
        grid: { cardStyle: styles.gridCard, pictureStyle: styles.gridPicture },
        map: { cardStyle: [styles.sideCard, styles.mapCard], pictureStyle: styles.sidePicture },
    }[variant];
    return (
        <Touchable
            onPress={() => navigation.navigate('AttractionDetail', { attractionId: attraction.id })}
            style={[styles.card, cardStyle]}
        >
            <GuidePicture item={attraction} style={pictureStyle} />
            <View style={styles.rankBadge}>
                <AppText variant="label" color="lime" align="center">
                    {attraction.rank}
                </AppText>
            </View>
            <View style={[styles.cardText, isOnMap && layout.fill]}>
                <AppText
                    variant={variant === 'wide' ? 'cardTitle' : 'label'}
                    numberOfLines={isOnMap ? 2 : undefined}
                >
                    {attraction.title}
                </AppText>
                {attraction.locationName && !isOnMap ? (
                    <AppText variant="caption">{attraction.locationName}</AppText>
                ) : null}
                {permitStatus !== 'notRequired' && (
                    <StatusLine
                        icon={PERMIT_ICONS[permitStatus]}
                        label={t(`permit.${permitStatus}.short`)}
                        color="warningText"
                    />
                )}
                {isStampSpot(attraction) && (
                    <StatusLine icon="stamper" label={t('stamp.short')} color="link" />
                )}
            </View>
        </Touchable>
    );
}
