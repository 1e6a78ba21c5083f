import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CONTACT_COUNT } from '../../domain/sos/emergencyContact';
import { formatPhoneNumber } from '../../services/formatter';
import { useAppSelector } from '../../store/useAppSelector';
import { AppText, Icon, ListRow, RowGroup } from '../ui';

export function ContactRows(): ReactElement {
    const { t } = useTranslation('sos');
    const navigation = useNavigation();
    const { contacts, drafts } = useAppSelector((state) => state.sos);
    return (
        <RowGroup>
            {contacts.map(({ id, name, phone }) => (
                <ListRow
                    key={id}
                    icon="account"
                    title={name}
                    subtitle={formatPhoneNumber(phone)}
                    trailing={<Icon name="pencil-outline" color="secondaryText" />}
                    onPress={() => navigation.navigate('EmergencyContact', { contactId: id })}
                >
                    {drafts[id] && (
                        <AppText variant="caption" color="warningText">
                            {t('contacts.unsaved')}
                        </AppText>
                    )}
                </ListRow>
            ))}
            {contacts.length < MAX_CONTACT_COUNT ? (
                <ListRow
                    icon="account-plus"
                    title={t('contacts.add')}
                    onPress={() => navigation.navigate('EmergencyContact', {})}
                />
            ) : (
                <ListRow
                    icon="information-outline"
                    title={t('contacts.limit', { limit: MAX_CONTACT_COUNT })}
                />
            )}
        </RowGroup>
    );
}
