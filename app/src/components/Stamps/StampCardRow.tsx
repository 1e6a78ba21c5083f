import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../store/useAppSelector';
import { drawRect, placeShape, type Shape } from '../Guide/artwork/kit';
import { PictureRow } from '../Guide/PictureRow';
import { getMotif } from './motifs';
import { StampProgress } from './StampProgress';
import { FRAMES } from './stampShapes';
import { useStyles } from './style';
import { useStampSlots } from './useStampSlots';

const MOTIF = getMotif('birdHide');
const SAMPLE_STAMP: Shape = [
    { path: FRAMES[0].outer, color: 'red', strokeWidth: 3 },
    { path: FRAMES[0].inner, color: 'red', strokeWidth: 1 },
    placeShape(
        [
            { path: MOTIF.solid, color: 'red' },
            { path: MOTIF.lines, color: 'red', strokeWidth: 2 },
        ],
        0,
        4,
        1,
    ),
];
const PICTURE = [drawRect('cream', -40, -40, 80, 80), placeShape(SAMPLE_STAMP, -33, -33, 0.66)];

/** The More tab's entry to the stamp card. */
export function StampCardRow(): ReactElement {
    const { t } = useTranslation('stamps');
    const styles = useStyles();
    const navigation = useNavigation();
    const { slots, collectedCount } = useStampSlots();
    const gift = useAppSelector((state) => state.stamps.gift);
    const progressText =
        collectedCount > 0
            ? t('progress', { collectedCount, totalCount: slots.length })
            : t('summary');
    return (
        <PictureRow
            picture={PICTURE}
            title={t('title')}
            subtitle={gift ? t(gift.redeemedAt ? 'gift.redeemed' : 'gift.ready') : progressText}
            onPress={() => navigation.navigate('StampCard')}
        >
            <View style={styles.rowProgress}>
                <StampProgress collectedCount={collectedCount} totalCount={slots.length} />
            </View>
        </PictureRow>
    );
}
