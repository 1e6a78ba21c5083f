import { useFocusEffect } from '@react-navigation/native';
import type { FirstAidTopic } from '@waypost/common';
import { useCallback, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { useGateways } from '../../providers/ServicesProvider';
import { useCollection } from '../../providers/useCollection';
import { EmergencyCallButton } from '../Helplines/EmergencyCallButton';
import { MissingArticle, PointCard, SourceList } from '../SafetyGuides/ArticleParts';
import { AppText, RowGroup, Screen, SectionHeader, type ScreenProps } from '../ui';
import { CprControls } from './CprControls';
import { StepCard } from './StepCard';
import { useStyles } from './style';
import { TopicRow } from './TopicRow';

function TopicContent({
    topic,
    allTopics,
}: {
    topic: FirstAidTopic;
    allTopics: FirstAidTopic[];
}): ReactElement {
    const { t } = useTranslation('firstAid');
    const styles = useStyles();
    const relatedTopics = topic.relatedTopicIds.flatMap((relatedId) =>
        allTopics.filter(({ id }) => id === relatedId),
    );
    return (
        <>
            <View style={styles.emergencyAdvice}>
                <AppText variant="label" color="dangerText">
                    {topic.summary}
                </AppText>
                <AppText variant="bodyStrong">{topic.emergencyAdvice}</AppText>
            </View>
            {topic.steps.map((text, index) => (
                <StepCard
                    key={index}
                    stepNumber={index + 1}
                    text={text}
                    illustrationNames={topic.illustrations
                        .filter(({ stepNumber }) => stepNumber === index + 1)
                        .map(({ name }) => name)}
                />
            ))}
            {topic.imageUrls.map((uri) => (
                <Image
                    key={uri}
                    source={{ uri }}
                    alt={topic.title}
                    resizeMode="contain"
                    style={styles.picture}
                />
            ))}
            {topic.cautions.length > 0 && (
                <PointCard isCaution heading={t('cautions')} points={topic.cautions} />
            )}
            {relatedTopics.length > 0 && (
                <>
                    <SectionHeader title={t('related')} />
                    <RowGroup>
                        {relatedTopics.map((relatedTopic) => (
                            <TopicRow key={relatedTopic.id} topic={relatedTopic} />
                        ))}
                    </RowGroup>
                </>
            )}
            <AppText variant="secondary">{t('disclaimer')}</AppText>
            <SourceList sources={topic.sources} />
        </>
    );
}

export function FirstAidTopicScreen({ route }: ScreenProps<'FirstAidTopic'>): ReactElement {
    const { t } = useTranslation('firstAid');
    const { keepAwake } = useGateways();
    const topics = useCollection('first-aid');
    const topic = topics.items.find(({ id }) => id === route.params.topicId);
    const keepAwakeTag = useId();
    // The reader's hands are busy, so nothing touches the screen for minutes.
    useFocusEffect(
        useCallback(() => keepAwake.keepScreenOn(keepAwakeTag), [keepAwake, keepAwakeTag]),
    );

    return (
        <Screen
            title={topic?.title ?? t('title')}
            footer={topic?.hasMetronome ? <CprControls /> : <EmergencyCallButton />}
        >
            {topic ? (
                <TopicContent topic={topic} allTopics={topics.items} />
            ) : (
                <MissingArticle isLoading={topics.data === null} />
            )}
        </Screen>
    );
}
