import { useNavigation } from '@react-navigation/native';
import type { PhraseLanguageCode } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listDestinationLanguages } from '../../domain/travel/phraseLanguages';
import { sortConsulates } from '../../domain/travel/searchCountries';
import { useServices } from '../../providers/ServicesProvider';
import { useCollection } from '../../providers/useCollection';
import { useAppSelector } from '../../store/useAppSelector';
import { ConsulateCard } from '../Consulates/ConsulateCard';
import { Hotlines } from '../Consulates/Hotlines';
import {
    ListRow,
    RowGroup,
    SampleDataNotice,
    Screen,
    SectionHeader,
    Skeleton,
    type ScreenProps,
} from '../ui';
import { DestinationAlerts } from './DestinationAlerts';
import { EmergencyNumberRows } from './EmergencyNumberRows';

export function DestinationScreen({ route }: ScreenProps<'Destination'>): ReactElement {
    const { countryCode } = route.params;
    const { t } = useTranslation(['travel', 'phrasebook']);
    const navigation = useNavigation();
    const { alerts, phrasebook } = useServices();
    const consulates = useCollection('consulates');
    const emergencyNumbers = useCollection('emergency-numbers');
    const isOfDestination = (item: { countryCode: string | null }): boolean =>
        item.countryCode === countryCode;
    const alertDestination = useAppSelector(
        (state) => state.alerts.data?.items.find(isOfDestination)?.destination,
    );
    const missions = sortConsulates(consulates.items.filter(isOfDestination));
    const localNumbers = emergencyNumbers.items.find(isOfDestination);
    const country =
        localNumbers?.country ?? missions[0]?.country ?? alertDestination ?? t('destination.title');

    function openPhrasebook(languageCode: PhraseLanguageCode): void {
        void phrasebook.selectLanguage(languageCode);
        navigation.navigate('Phrasebook');
    }

    return (
        <Screen
            title={country}
            onRefresh={() => Promise.all([alerts.refresh(), consulates.refresh()])}
        >
            <DestinationAlerts countryCode={countryCode} country={country} />
            <SectionHeader title={t('destination.emergencyNumbers')} />
            {emergencyNumbers.data ? (
                <EmergencyNumberRows numbers={localNumbers?.numbers ?? []} />
            ) : (
                <Skeleton rowCount={2} />
            )}
            <RowGroup>
                {listDestinationLanguages(countryCode).map((languageCode) => (
                    <ListRow
                        key={languageCode}
                        icon="translate"
                        title={t('destination.phrases', {
                            language: t(`phrasebook:language.${languageCode}`),
                        })}
                        subtitle={t('destination.phrasesSummary')}
                        onPress={() => openPhrasebook(languageCode)}
                    />
                ))}
            </RowGroup>
            <SectionHeader title={t('destination.consularHelp')} />
            <Hotlines />
            {missions.length > 0 && consulates.data?.isSample && <SampleDataNotice />}
            {missions.map((mission) => (
                <ConsulateCard key={mission.id} consulate={mission} />
            ))}
        </Screen>
    );
}
