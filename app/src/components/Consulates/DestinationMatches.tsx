import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listDistinctCountries, type CountryItem } from '../../domain/travel/searchCountries';
import { Flag, ListRow, RowGroup } from '../ui';

const MAX_DESTINATION_COUNT = 2;

/** Links to the destination pages of the best matches of a search. */
export function DestinationMatches({ matches }: { matches: CountryItem[] }): ReactElement | null {
    const { t } = useTranslation('travel');
    const navigation = useNavigation();
    if (matches.length === 0) {
        return null;
    }
    return (
        <RowGroup>
            {listDistinctCountries(matches)
                .slice(0, MAX_DESTINATION_COUNT)
                .map(({ countryCode, country }) => (
                    <ListRow
                        key={countryCode}
                        title={country}
                        subtitle={t('destination.summary')}
                        leading={<Flag countryCode={countryCode} />}
                        onPress={() => navigation.navigate('Destination', { countryCode })}
                    />
                ))}
        </RowGroup>
    );
}
