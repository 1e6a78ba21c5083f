import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createCountrySearch, sortConsulates } from '../../domain/travel/searchCountries';
import { useCollection } from '../../providers/useCollection';
import { CardList, EmptyState, ResourceView, Screen, SearchField } from '../ui';
import { ConsulateCard } from './ConsulateCard';
import { DestinationMatches } from './DestinationMatches';
import { Hotlines } from './Hotlines';

export function ConsulatesScreen(): ReactElement {
    const { t } = useTranslation(['travel', 'common']);
    const consulates = useCollection('consulates');
    const emergencyNumbers = useCollection('emergency-numbers');
    const [query, setQuery] = useState('');
    const searchConsulates = useMemo(
        () => createCountrySearch(sortConsulates(consulates.items)),
        [consulates.items],
    );
    // Some destinations have emergency numbers but no mission.
    const searchEmergencyNumbers = useMemo(
        () => createCountrySearch(emergencyNumbers.items),
        [emergencyNumbers.items],
    );
    const matches = searchConsulates(query);
    const isSearching = query.trim() !== '';
    return (
        <Screen title={t('consulates.title')} isScrollable={false}>
            <SearchField
                placeholder={t('consulates.search')}
                value={query}
                onChangeText={setQuery}
            />
            <CardList
                scrollResetKey={query}
                data={matches}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => <ConsulateCard consulate={item} />}
                onRefresh={consulates.refresh}
                header={
                    <>
                        {isSearching && (
                            <DestinationMatches
                                matches={[...matches, ...searchEmergencyNumbers(query)]}
                            />
                        )}
                        <Hotlines />
                        <ResourceView resource={consulates}>
                            {() =>
                                matches.length === 0 && (
                                    <EmptyState
                                        icon="bank"
                                        title={t('consulates.noMatchTitle')}
                                        message={t('consulates.noMatchMessage')}
                                        action={
                                            isSearching
                                                ? {
                                                      label: t('common:clearSearch'),
                                                      onPress: () => setQuery(''),
                                                  }
                                                : undefined
                                        }
                                    />
                                )
                            }
                        </ResourceView>
                    </>
                }
            />
        </Screen>
    );
}
