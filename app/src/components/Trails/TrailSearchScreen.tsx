import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EMPTY_TRAIL_FILTER, filterTrails, listRegions } from '../../domain/trails/trailSearch';
import { useCollection } from '../../providers/useCollection';
import { MapToggle } from '../Map/MapToggle';
import { AppText, EmptyState, Screen, TextButton, useLayoutStyles } from '../ui';
import { ResultsView } from './ResultsView';
import { useStyles } from './style';
import { TrailCard } from './TrailCard';
import { TrailFilterBar } from './TrailFilterBar';
import { TrailResultsMap } from './TrailResultsMap';

export function TrailSearchScreen(): ReactElement {
    const { t } = useTranslation(['trails', 'common']);
    const styles = useStyles();
    const layout = useLayoutStyles();
    const trails = useCollection('trails');
    const [filter, setFilter] = useState(EMPTY_TRAIL_FILTER);
    const [isMapShown, setIsMapShown] = useState(false);
    const results = useMemo(() => filterTrails(trails.items, filter), [trails.items, filter]);
    const regions = useMemo(() => listRegions(trails.items), [trails.items]);

    const clearAction = {
        label: t('common:clearFilters'),
        onPress: () => setFilter(EMPTY_TRAIL_FILTER),
    };

    const summary = (
        <View style={styles.resultSummary}>
            <AppText variant="secondary" aria-live="polite" style={layout.fill}>
                {t('trailCount', { count: results.length })}
            </AppText>
            {results.length < trails.items.length && (
                <TextButton {...clearAction} style={styles.clearAction} />
            )}
        </View>
    );
    const emptyState =
        trails.items.length === 0 ? (
            <EmptyState
                icon="hiking"
                title={t('noTrailsTitle')}
                message={t('noTrailsMessage')}
                action={{ label: t('common:retry'), onPress: () => void trails.refresh() }}
            />
        ) : (
            <EmptyState
                icon="magnify"
                title={t('noMatchTitle')}
                message={t('noMatchMessage')}
                action={clearAction}
            />
        );

    return (
        <Screen
            title={t('title')}
            isScrollable={false}
            headerActions={<MapToggle isMapShown={isMapShown} onChange={setIsMapShown} />}
        >
            <TrailFilterBar
                filter={filter}
                regions={regions}
                resultCount={results.length}
                onChange={setFilter}
            />
            <ResultsView
                collection={trails}
                items={results}
                renderItem={(trail) => <TrailCard trail={trail} />}
                header={summary}
                emptyState={emptyState}
                map={
                    isMapShown && (
                        <TrailResultsMap trails={results} attribution={trails.data?.attribution} />
                    )
                }
                scrollResetKey={filter}
            />
        </Screen>
    );
}
