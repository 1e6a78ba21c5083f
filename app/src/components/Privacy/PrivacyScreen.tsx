import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../store/useAppSelector';
import {
    AppText,
    Icon,
    RowGroup,
    Screen,
    SectionHeader,
    SwitchRow,
    useUpdateSettings,
} from '../ui';
import { useStyles } from './style';
import { TopicCard } from './TopicCard';

const SECTIONS = [
    {
        name: 'onPhone',
        topics: [
            { name: 'personal', icon: 'cellphone-lock' },
            { name: 'camera', icon: 'camera' },
        ],
    },
    {
        name: 'toWaypost',
        topics: [
            { name: 'tracking', icon: 'map-marker-radius' },
            { name: 'push', icon: 'bell' },
            { name: 'weather', icon: 'weather-partly-cloudy' },
            { name: 'stamps', icon: 'stamper' },
            { name: 'counts', icon: 'chart-bar' },
        ],
    },
    {
        name: 'toOthers',
        topics: [
            { name: 'maps', icon: 'map' },
            { name: 'sharing', icon: 'message-text' },
        ],
    },
] as const;

export function PrivacyScreen(): ReactElement {
    const { t } = useTranslation('privacy');
    const styles = useStyles();
    const isAnalyticsEnabled = useAppSelector((state) => state.settings.isAnalyticsEnabled);
    const updateSettings = useUpdateSettings();
    return (
        <Screen title={t('title')}>
            <View style={styles.promise}>
                <Icon name="shield-lock" size={36} color="mint" />
                <AppText variant="section" color="white">
                    {t('promiseTitle')}
                </AppText>
                <AppText color="white">{t('promiseBody')}</AppText>
            </View>
            <RowGroup>
                <SwitchRow
                    title={t('analyticsSwitch')}
                    subtitle={t(isAnalyticsEnabled ? 'analyticsOn' : 'analyticsOff')}
                    value={isAnalyticsEnabled}
                    onChange={(isEnabled) => updateSettings({ isAnalyticsEnabled: isEnabled })}
                />
            </RowGroup>
            {SECTIONS.flatMap((section) => [
                <SectionHeader key={section.name} title={t(`section.${section.name}`)} />,
                ...section.topics.map(({ name, icon }) => (
                    <TopicCard
                        key={name}
                        icon={icon}
                        title={t(`${name}.title`)}
                        body={t(`${name}.body`)}
                    />
                )),
            ])}
        </Screen>
    );
}
