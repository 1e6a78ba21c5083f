import type { Attraction } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { EmptyState } from '../ui';
import { AttractionCard } from './AttractionCard';
import { useStyles } from './style';

/** Two columns, in which the first card and an unpaired last card fill their rows. */
export function AttractionGrid({ attractions }: { attractions: Attraction[] }): ReactElement {
    const { t } = useTranslation('guide');
    const styles = useStyles();
    const { isLargeText } = useTheme();
    if (attractions.length === 0) {
        return (
            <EmptyState
                icon="compass-outline"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
            />
        );
    }
    return (
        <View style={styles.grid}>
            {attractions.map((attraction, index) => {
                const isUnpaired = index === attractions.length - 1 && index % 2 === 1;
                const isWide = isLargeText || index === 0 || isUnpaired;
                return (
                    <AttractionCard
                        key={attraction.id}
                        attraction={attraction}
                        variant={isWide ? 'wide' : 'grid'}
                    />
                );
            })}
        </View>
    );
}
