import { ALERT_TYPES, type AlertType } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/useAppSelector';
import { TYPE_APPEARANCES } from '../Alerts/appearance';
import { Banner, RowGroup, SectionHeader, SwitchRow, useLinks, useUpdateSettings } from '../ui';
import { NotificationPrompt } from './NotificationPrompt';

const TOPICS: AlertType[] = ['emergency', 'weather', 'travel', 'traffic'];

function DeliveryProblem(): ReactElement | null {
    const { t } = useTranslation(['settings', 'common']);
    const { pushService } = useServices();
    const { openSettings } = useLinks();
    const { permission, disabledChannelIds, hasRegistrationFailed } = useAppSelector(
        (state) => state.pushService,
    );
    const settingsAction = { label: t('common:openSettings'), onPress: openSettings };
    if (permission === 'denied' || permission === 'blocked') {
        return (
            <Banner
                icon="bell-off"
                tone="danger"
                title={t('blockedTitle')}
                message={t('blockedMessage')}
                action={settingsAction}
            />
        );
    }
    if (ALERT_TYPES.some((type) => disabledChannelIds.includes(type))) {
        return (
            <Banner
                icon="bell-off"
                tone="warning"
                title={t('channelsBlockedTitle')}
                action={settingsAction}
            />
        );
    }
    if (hasRegistrationFailed) {
        const retryAction = {
            label: t('common:retry'),
            onPress: () => void pushService.synchronize(),
        };
        return (
            <Banner
                icon="cloud-off-outline"
                tone="warning"
                title={t('registrationFailedTitle')}
                message={t('registrationFailedMessage')}
                action={retryAction}
            />
        );
    }
    return null;
}

export function NotificationSettings(): ReactElement {
    const { t } = useTranslation('settings');
    const updateSettings = useUpdateSettings();
    const topics = useAppSelector((state) => state.settings.notificationTopics);
    const disabledChannelIds = useAppSelector((state) => state.pushService.disabledChannelIds);

    function setTopic(topic: AlertType, isOn: boolean): void {
        const otherTopics = topics.filter((other) => other !== topic);
        updateSettings({ notificationTopics: isOn ? [...otherTopics, topic] : otherTopics });
    }

    function describeTopic(topic: AlertType): string | null {
        if (disabledChannelIds.includes(topic)) {
            return t('channelDisabled');
        }
        return topic === 'emergency' ? t('alwaysOn') : null;
    }

    return (
        <>
            <SectionHeader title={t('notifications')} />
            <NotificationPrompt />
            <DeliveryProblem />
            <RowGroup>
                {TOPICS.map((topic) => (
                    <SwitchRow
                        key={topic}
                        {...TYPE_APPEARANCES[topic]}
                        title={t(`topic.${topic}`)}
                        subtitle={describeTopic(topic)}
                        value={topic === 'emergency' || topics.includes(topic)}
                        isDisabled={topic === 'emergency'}
                        onChange={(isOn) => setTopic(topic, isOn)}
                    />
                ))}
            </RowGroup>
        </>
    );
}
