import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ShapeCanvas } from '../Guide/artwork/ShapeCanvas';
import { AppText, Touchable } from '../ui';
import { STICKER_VIEW_BOX } from './FilterOverlay';
import { FILTERS, type Filter } from './filters';
import { FILTER_THUMBNAIL_SIZE, useStyles } from './style';

interface FilterPickerProps {
    selectedFilter: Filter;
    onSelect: (filter: Filter) => void;
}

/** Memoized, because its parent renders for each compass reading and each step of a gesture. */
export const FilterPicker = memo(function FilterPicker({
    selectedFilter,
    onSelect,
}: FilterPickerProps): ReactElement {
    const { t } = useTranslation('guide');
    const styles = useStyles();
    return (
        <ScrollView
            horizontal
            role="radiogroup"
            aria-label={t('camera.filters')}
            showsHorizontalScrollIndicator={false}
            style={styles.filterRow}
            contentContainerStyle={styles.filterRowContent}
        >
            {FILTERS.map((filter) => {
                const isSelected = filter === selectedFilter;
                return (
                    <Touchable
                        key={filter.id}
                        role="radio"
                        aria-checked={isSelected}
                        onPress={() => onSelect(filter)}
                        style={styles.filterOption}
                    >
                        <View style={[styles.filterRing, isSelected && styles.selectedFilterRing]}>
                            <View style={styles.filterThumbnail}>
                                <ShapeCanvas
                                    shape={filter.thumbnail}
                                    viewBox={STICKER_VIEW_BOX}
                                    width={FILTER_THUMBNAIL_SIZE}
                                    height={FILTER_THUMBNAIL_SIZE}
                                />
                            </View>
                        </View>
                        <AppText variant="tab" color={isSelected ? 'mint' : 'secondaryText'}>
                            {t(`filter.${filter.id}`)}
                        </AppText>
                    </Touchable>
                );
            })}
        </ScrollView>
    );
});
