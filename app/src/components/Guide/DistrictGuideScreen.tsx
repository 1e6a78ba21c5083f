import { ATTRACTION_LISTS, type AttractionList } from '@waypost/common';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { listAttractions } from '../../domain/guide/attractions';
import { useCollection } from '../../providers/useCollection';
import { MapToggle } from '../Map/MapToggle';
import { useMeasuredSize } from '../Map/useMeasuredSize';
import {
    ResourceView,
    Screen,
    TopTabs,
    useBottomInset,
    useLayoutStyles,
    useRefreshControl,
} from '../ui';
import { AttractionGrid } from './AttractionGrid';
import { AttractionListMap } from './AttractionListMap';
import { DistrictHero } from './DistrictHero';
import { GuideShortcuts } from './GuideShortcuts';
import { useStyles } from './style';

export function DistrictGuideScreen(): ReactElement {
    const { t } = useTranslation('guide');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const paddingBottom = useBottomInset();
    const collection = useCollection('attractions');
    const districts = useCollection('featured-districts');
    const refreshControl = useRefreshControl(() =>
        Promise.all([collection.refresh(), districts.refresh()]),
    );
    const [list, setList] = useState<AttractionList>('sights');
    const [isMapShown, setIsMapShown] = useState(false);
    const attractions = useMemo(
        () => listAttractions(collection.items, list),
        [collection.items, list],
    );
    const scrollViewRef = useRef<ScrollView>(null);
    const [heroSize, handleHeroLayout] = useMeasuredSize();

    function selectList(selectedList: AttractionList): void {
        setList(selectedList);
        scrollViewRef.current?.scrollTo({ y: heroSize?.height ?? 0 });
    }

    const tabs = (
        <TopTabs
            options={ATTRACTION_LISTS.map((value) => ({ value, label: t(`list.${value}`) }))}
            value={list}
            onChange={selectList}
        />
    );
    return (
        <Screen
            title={t('title')}
            isScrollable={false}
            headerActions={<MapToggle isMapShown={isMapShown} onChange={setIsMapShown} />}
        >
            {isMapShown ? (
                <>
                    {tabs}
                    <ResourceView resource={collection}>
                        {() => <AttractionListMap attractions={attractions} />}
                    </ResourceView>
                </>
            ) : (
                <View style={styles.fullWidth}>
                    <ScrollView
                        ref={scrollViewRef}
                        stickyHeaderIndices={[1]}
                        refreshControl={refreshControl}
                        contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
                    >
                        <View onLayout={handleHeroLayout}>
                            <DistrictHero />
                            <GuideShortcuts />
                        </View>
                        <View style={styles.stickyTabs}>{tabs}</View>
                        <View style={layout.column}>
                            <ResourceView resource={collection}>
                                {() => <AttractionGrid attractions={attractions} />}
                            </ResourceView>
                        </View>
                    </ScrollView>
                </View>
            )}
        </Screen>
    );
}
