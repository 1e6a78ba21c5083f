import type { Alert, AlertLevel, AlertType } from '@waypost/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createSearch } from '../../domain/search';
import {
    AppText,
    CardList,
    Chip,
    ChipRow,
    EmptyState,
    ResourceView,
    RowGroup,
    SampleDataNotice,
    Screen,
    SearchField,
    type ScreenProps,
} from '../ui';
import { AlertRow } from './AlertRow';
import { LEVEL_APPEARANCES, TYPE_APPEARANCES } from './appearance';
import { useStyles } from './style';
import { useAlerts } from './useAlerts';

const LEVEL_FILTERS = ['black', 'red', 'amber'] as const;
const TYPE_FILTERS = ['emergency', 'weather', 'travel', 'traffic'] as const;

export function AlertListScreen({ route }: ScreenProps<'AlertList'>): ReactElement {
    const { isTravelOnly } = route.params;
    const { t } = useTranslation(['alerts', 'common']);
    const styles = useStyles();
    const alerts = useAlerts();
    const [query, setQuery] = useState('');
    const [filter, setFilter] = useState<AlertLevel | AlertType | null>(null);

    function filterAlerts(candidates: Alert[]): Alert[] {
        const filteredAlerts = candidates
            .filter((alert) => !isTravelOnly || alert.type === 'travel')
            .filter((alert) => filter === null || alert.level === filter || alert.type === filter);
        return createSearch(filteredAlerts, (alert) => [
            alert.destination,
            alert.scope,
            alert.title,
            ...(alert.searchTerms ?? []),
        ])(query);
    }

    function clearFilters(): void {
        setQuery('');
        setFilter(null);
    }

    const activeAlerts = filterAlerts(alerts.activeAlerts);
    const endedAlerts = filterAlerts(alerts.endedAlerts);
    const listedAlerts = [...activeAlerts, ...endedAlerts];
    const filterChips = isTravelOnly
        ? LEVEL_FILTERS.map((level) => ({
              value: level,
              label: t(`level.${level}`),
              icon: LEVEL_APPEARANCES[level].icon,
          }))
        : TYPE_FILTERS.map((type) => ({
              value: type,
              label: t(`type.${type}`),
              icon: TYPE_APPEARANCES[type].icon,
          }));
    const emptyState =
        query === '' && filter === null ? (
            <EmptyState
                icon="bell-check-outline"
                title={t('noActiveAlerts')}
                message={t('noActiveAlertsMessage')}
            />
        ) : (
            <EmptyState
                icon="magnify"
                title={t('noMatchTitle')}
                message={t('noMatchMessage')}
                action={{ label: t('common:clearFilters'), onPress: clearFilters }}
            />
        );

    return (
        <Screen title={t(isTravelOnly ? 'travelAlerts' : 'allAlerts')} isScrollable={false}>
            <SearchField
                placeholder={t(isTravelOnly ? 'searchDestinations' : 'searchAlerts')}
                value={query}
                onChangeText={setQuery}
            />
            <ChipRow>
                <Chip
                    label={t('common:all')}
                    isSelected={filter === null}
                    onPress={() => setFilter(null)}
                />
                {filterChips.map(({ value, label, icon }) => (
                    <Chip
                        key={value}
                        label={label}
                        icon={icon}
                        isSelected={filter === value}
                        onPress={() => setFilter(value)}
                    />
                ))}
            </ChipRow>
            <ResourceView resource={alerts}>
                {() => (
                    <CardList
                        scrollResetKey={`${filter} ${query}`}
                        data={listedAlerts}
                        keyExtractor={(alert) => alert.id}
                        onRefresh={alerts.refresh}
                        header={
                            activeAlerts.length === 0
                                ? emptyState
                                : listedAlerts.some((alert) => alert.isSample) && (
                                      <SampleDataNotice />
                                  )
                        }
                        renderItem={({ item: alert }) => (
                            <>
                                {alert === endedAlerts[0] && (
                                    <AppText
                                        variant="cardTitle"
                                        role="heading"
                                        style={styles.endedHeader}
                                    >
                                        {t('recentlyLifted')}
                                    </AppText>
                                )}
                                <RowGroup>
                                    <AlertRow alert={alert} nowMs={alerts.nowMs} />
                                </RowGroup>
                            </>
                        )}
                    />
                )}
            </ResourceView>
        </Screen>
    );
}
