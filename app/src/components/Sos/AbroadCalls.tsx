import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EMERGENCY_NUMBER, RESIDENTS_HOTLINE } from '../../domain/links';
import { useCollection } from '../../providers/useCollection';
import { useAppSelector } from '../../store/useAppSelector';
import { CallRow } from '../Consulates/CallRow';
import { EmergencyNumberRows } from '../Destination/EmergencyNumberRows';
import { Flag, ListRow, RowGroup } from '../ui';
import { CallCard } from './CallCard';

/** The residents' hotline, the chosen country's numbers, and 999 in case the fix is out of date. */
export function AbroadCalls(): ReactElement {
    const { t } = useTranslation(['sos', 'travel']);
    const navigation = useNavigation();
    const countryCode = useAppSelector((state) => state.sos.countryCode);
    const destination = useCollection('emergency-numbers').items.find(
        (item) => item.countryCode === countryCode,
    );
    return (
        <>
            <CallCard
                phone={RESIDENTS_HOTLINE}
                description={t('travel:consulates.residentsHotline')}
            />
            <RowGroup>
                <ListRow
                    icon="earth"
                    tone="danger"
                    leading={destination && <Flag countryCode={destination.countryCode} />}
                    title={destination?.country ?? t('abroad.localNumbers')}
                    subtitle={t(destination ? 'abroad.changeCountry' : 'abroad.chooseCountry')}
                    onPress={() => navigation.navigate('SosCountryPicker')}
                />
                {destination && <EmergencyNumberRows numbers={destination.numbers} />}
            </RowGroup>
            <RowGroup>
                <CallRow
                    phone={EMERGENCY_NUMBER}
                    description={t('abroad.inHongKong')}
                    tone="danger"
                />
            </RowGroup>
        </>
    );
}
