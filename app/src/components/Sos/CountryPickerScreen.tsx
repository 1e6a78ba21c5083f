import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sortDestinations } from '../../domain/sos/sortDestinations';
import { createCountrySearch } from '../../domain/travel/searchCountries';
import { useServices } from '../../providers/ServicesProvider';
import { useCollection } from '../../providers/useCollection';
import { useAppSelector } from '../../store/useAppSelector';
import {
    CardList,
    EmptyState,
    Flag,
    Icon,
    ListRow,
    RowGroup,
    Screen,
    SearchField,
    Skeleton,
} from '../ui';

export function CountryPickerScreen(): ReactElement {
    const { t } = useTranslation(['sos', 'common']);
    const navigation = useNavigation();
    const { sos } = useServices();
    const { data, items } = useCollection('emergency-numbers');
    const selectedCode = useAppSelector((state) => state.sos.countryCode);
    const [query, setQuery] = useState('');
    const search = useMemo(() => createCountrySearch(sortDestinations(items)), [items]);

    function selectCountry(countryCode: string): void {
        void sos.selectCountry(countryCode);
        navigation.goBack();
    }

    return (
        <Screen title={t('abroad.pickerTitle')} isScrollable={false}>
            <SearchField placeholder={t('abroad.search')} value={query} onChangeText={setQuery} />
            <CardList
                data={search(query)}
                scrollResetKey={query}
                keyExtractor={(item) => item.id}
                renderItem={({ item }) => (
                    <RowGroup>
                        <ListRow
                            leading={<Flag countryCode={item.countryCode} />}
                            title={item.country}
                            subtitle={item.numbers.map(({ phone }) => phone).join(' · ')}
                            trailing={
                                item.countryCode === selectedCode && (
                                    <Icon name="check-circle" color="link" />
                                )
                            }
                            accessibilityProps={{
                                role: 'radio',
                                'aria-checked': item.countryCode === selectedCode,
                            }}
                            onPress={() => selectCountry(item.countryCode)}
                        />
                    </RowGroup>
                )}
                ListEmptyComponent={
                    data ? (
                        <EmptyState
                            icon="earth-off"
                            title={t('abroad.noMatch')}
                            message={t('abroad.noMatchMessage')}
                            action={{ label: t('common:clearSearch'), onPress: () => setQuery('') }}
                        />
                    ) : (
                        <Skeleton rowCount={5} />
                    )
                }
            />
        </Screen>
    );
}
