import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import appIcon from '../../../assets/brand/icon.png';
import { useGateways } from '../../providers/ServicesProvider';
import { AppText, ListRow, RowGroup, Screen, SectionHeader } from '../ui';
import { DataCredits } from './DataCredits';
import { useStyles } from './style';
import { TopicCard } from './TopicCard';

export function AboutScreen(): ReactElement {
    const { t } = useTranslation(['privacy', 'common']);
    const styles = useStyles();
    const navigation = useNavigation();
    const { config } = useGateways();
    return (
        <Screen title={t('about.title')}>
            <View style={styles.brand}>
                <Image aria-hidden source={appIcon} style={styles.appIcon} />
                <AppText variant="headline">{t('common:appName')}</AppText>
                <AppText variant="secondary" selectable>
                    {t('about.version', { version: config.appVersion })}
                </AppText>
            </View>
            <TopicCard
                icon="phone-alert"
                tone="danger"
                title={t('about.limitsTitle')}
                body={t('about.limitsBody')}
            />
            <TopicCard
                icon="translate"
                title={t('about.writingTitle')}
                body={t('about.writingBody')}
            />
            <RowGroup>
                <ListRow
                    icon="license"
                    title={t('licences.title')}
                    subtitle={t('licences.summary')}
                    onPress={() => navigation.navigate('Licences')}
                />
            </RowGroup>
            <SectionHeader title={t('about.credits')} />
            <DataCredits />
        </Screen>
    );
}
