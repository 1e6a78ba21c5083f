import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../providers/ServicesProvider';
import { describePosition } from '../../services/sos/safetyMessage';
import { useAppSelector } from '../../store/useAppSelector';
import { LocationPrompt } from '../Location/LocationPrompt';
import { AppText, EmptyState, SampleDataNotice, Screen, SectionHeader, Skeleton } from '../ui';
import { ContactRows } from './ContactRows';
import { SendControls } from './SendControls';
import { useStyles } from './style';
import { usePositionReport } from './usePositionReport';

function NoContacts(): ReactElement {
    const { t } = useTranslation(['sos', 'common']);
    const navigation = useNavigation();
    const { sos } = useServices();
    const loadStatus = useAppSelector((state) => state.sos.loadStatus);
    if (loadStatus === 'pending') {
        return <Skeleton rowCount={2} />;
    }
    return loadStatus === 'failed' ? (
        <EmptyState
            icon="account-alert"
            title={t('contacts.loadFailed')}
            action={{ label: t('common:retry'), onPress: () => void sos.loadData() }}
        />
    ) : (
        <EmptyState
            icon="account-heart"
            title={t('contacts.empty')}
            message={t('contacts.emptyMessage')}
            action={{
                label: t('contacts.add'),
                onPress: () => navigation.navigate('EmergencyContact', {}),
            }}
        />
    );
}

export function SafetyCheckScreen(): ReactElement {
    const { t, i18n } = useTranslation('sos');
    const styles = useStyles();
    const hasContacts = useAppSelector((state) => state.sos.contacts.length > 0);
    const { report, hasSamplePost } = usePositionReport();
    if (!hasContacts) {
        return (
            <Screen title={t('safetyCheck.title')}>
                <NoContacts />
            </Screen>
        );
    }
    return (
        <Screen title={t('safetyCheck.title')} footer={<SendControls report={report} />}>
            <SectionHeader title={t('safetyCheck.recipients')} />
            <ContactRows />
            <SectionHeader title={t('safetyCheck.preview')} />
            <View style={styles.messageBubble}>
                <AppText selectable>{describePosition(report, i18n)}</AppText>
            </View>
            {hasSamplePost && <SampleDataNotice />}
            <LocationPrompt message={t('safetyCheck.permissionMessage')} isPreciseRequired />
            <AppText variant="secondary">{t('safetyCheck.note')}</AppText>
        </Screen>
    );
}
