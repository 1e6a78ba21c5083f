import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../store/useAppSelector';
import { ListRow } from '../ui';
import { StampProgress } from './StampProgress';
import { useStyles } from './style';
import { useStampSlots } from './useStampSlots';

/** The entry to the stamp card, for a `RowGroup`. */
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
        <ListRow
            icon={gift ? 'gift' : 'stamper'}
            title={t('title')}
            subtitle={gift ? t(gift.redeemedAt ? 'gift.redeemed' : 'gift.ready') : progressText}
            onPress={() => navigation.navigate('StampCard')}
        >
            <View style={styles.rowProgress}>
                <StampProgress collectedCount={collectedCount} totalCount={slots.length} />
            </View>
        </ListRow>
    );
}
