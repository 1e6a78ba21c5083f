import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createPhraseSearch } from '../../domain/travel/searchPhrases';
import { useServices } from '../../providers/ServicesProvider';
import { useCollection } from '../../providers/useCollection';
import { useAppSelector } from '../../store/useAppSelector';
import { AppText, CardList, EmptyState, Screen, SearchField, Skeleton, TopTabs } from '../ui';
import { LanguagePicker } from './LanguagePicker';
import { PhraseRow } from './PhraseRow';

const TABS = ['daily', 'emergency', 'favourites'] as const;

export function PhrasebookScreen(): ReactElement {
    const { t } = useTranslation(['phrasebook', 'common']);
    const { phrasebook } = useServices();
    const { data, items } = useCollection('phrases');
    const languageCode = useAppSelector((state) => state.phrasebook.languageCode);
    const favouriteIds = useAppSelector((state) => state.phrasebook.favouriteIds);
    const [tab, setTab] = useState<(typeof TABS)[number]>('daily');
    const [query, setQuery] = useState('');
    const searchPhrases = useMemo(
        () => createPhraseSearch(items, languageCode),
        [items, languageCode],
    );
    useEffect(() => () => void phrasebook.stopSpeaking(), [phrasebook]);

    // A search covers every tab: someone in trouble should not have to guess the category.
    const isSearching = query.trim() !== '';
    const phrases = searchPhrases(query).filter(
        (phrase) =>
            isSearching ||
            (tab === 'favourites' ? favouriteIds.includes(phrase.id) : phrase.category === tab),
    );
    const emptyState = isSearching ? (
        <EmptyState
            icon="magnify"
            title={t('noMatchTitle')}
            message={t('noMatchMessage')}
            action={{ label: t('common:clearSearch'), onPress: () => setQuery('') }}
        />
    ) : (
        <EmptyState
            icon="star"
            title={t('noFavouritesTitle')}
            message={t('noFavouritesMessage', { language: t(`language.${languageCode}`) })}
            action={{ label: t('browse'), onPress: () => setTab('daily') }}
        />
    );

    return (
        <Screen title={t('title')} headerActions={<LanguagePicker />} isScrollable={false}>
            <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
            {!isSearching && (
                <TopTabs
                    options={TABS.map((value) => ({ value, label: t(value) }))}
                    value={tab}
                    onChange={setTab}
                />
            )}
            {data ? (
                <CardList
                    key={`${languageCode}-${isSearching ? 'search' : tab}`}
                    data={phrases}
                    keyExtractor={({ id }) => id}
                    renderItem={({ item }) => <PhraseRow phrase={item} />}
                    header={
                        phrases.length > 0 ? (
                            <AppText variant="caption">{t('hint')}</AppText>
                        ) : (
                            emptyState
                        )
                    }
                />
            ) : (
                <Skeleton />
            )}
        </Screen>
    );
}
