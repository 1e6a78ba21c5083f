import { calculateDistanceM, type Coordinate } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COLLECTION_RADIUS_M } from '../../domain/stamps/assessFix';
import { useFormatter } from '../../providers/useFormatter';
import { AppText, Touchable } from '../ui';
import { StampImage } from './StampImage';
import { StampProgress } from './StampProgress';
import { useStyles } from './style';
import type { StampSlot } from './useStampSlots';

interface PaperCardProps {
    slots: StampSlot[];
    collectedCount: number;
    position: Coordinate | null;
    onSelect: (spotId: string) => void;
}

export function PaperCard({
    slots,
    collectedCount,
    position,
    onSelect,
}: PaperCardProps): ReactElement {
    const { t } = useTranslation('stamps');
    const styles = useStyles();
    const formatter = useFormatter();

    function describeSlot({ spot, collectedAt }: StampSlot): string | null {
        if (collectedAt) {
            return t('collected');
        }
        return position && formatter.formatDistance(calculateDistanceM(position, spot));
    }

    return (
        <View style={styles.paper}>
            <View style={styles.paperBorder}>
                <View style={styles.paperHeader}>
                    <AppText variant="section" role="heading">
                        {t('progress', { collectedCount, totalCount: slots.length })}
                    </AppText>
                    <StampProgress collectedCount={collectedCount} totalCount={slots.length} />
                    {collectedCount < slots.length && (
                        <AppText variant="secondary">
                            {t('instructions', { radiusM: COLLECTION_RADIUS_M })}
                        </AppText>
                    )}
                </View>
                <View style={styles.grid}>
                    {slots.map((slot) => {
                        const { spot, index, collectedAt } = slot;
                        const description = describeSlot(slot);
                        return (
                            <Touchable
                                key={spot.id}
                                aria-label={`${spot.title}, ${description ?? t('notCollected')}`}
                                onPress={() => onSelect(spot.id)}
                                style={styles.slot}
                            >
                                <View style={styles.slotImage}>
                                    <StampImage
                                        drawing={spot.drawing}
                                        index={index}
                                        collectedAt={collectedAt}
                                    />
                                </View>
                                <AppText variant="caption" color="text" align="center">
                                    {spot.title}
                                </AppText>
                                {description && (
                                    <AppText
                                        variant="label"
                                        color={collectedAt ? 'link' : 'secondaryText'}
                                        align="center"
                                        style={styles.slotStatus}
                                    >
                                        {description}
                                    </AppText>
                                )}
                            </Touchable>
                        );
                    })}
                </View>
            </View>
        </View>
    );
}
