import { FIRST_AID_GROUPS } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCollection } from '../../providers/useCollection';
import { EmergencyCallButton } from '../Helplines/EmergencyCallButton';
import { GroupedRows } from '../Helplines/GroupedRows';
import { AppText, OfflineBanner, Screen, Skeleton } from '../ui';
import { TopicRow } from './TopicRow';

export function FirstAidScreen(): ReactElement {
    const { t } = useTranslation('firstAid');
    const topics = useCollection('first-aid');
    return (
        <Screen title={t('title')} footer={<EmergencyCallButton />}>
            {topics.data === null && <Skeleton />}
            <GroupedRows
                groups={FIRST_AID_GROUPS}
                items={topics.items}
                getGroupTitle={(group) => t(`group.${group}`)}
                renderRow={(topic) => <TopicRow key={topic.id} topic={topic} />}
            />
            {/* Below the topics, so that a lost signal never pushes CPR down the screen. */}
            <OfflineBanner resource={topics} />
            <AppText variant="secondary">{t('disclaimer')}</AppText>
        </Screen>
    );
}
