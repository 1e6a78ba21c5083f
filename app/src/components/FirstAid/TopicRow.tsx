import { StackActions, useNavigation } from '@react-navigation/native';
import type { FirstAidTopic } from '@waypost/common';
import type { ReactElement } from 'react';

import { ListRow, type IconName } from '../ui';

const ICONS_BY_TOPIC_ID: Record<string, IconName> = {
    'adult-cpr': 'heart-pulse',
    'child-cpr': 'human-child',
    choking: 'lungs',
    'infant-choking': 'baby-face-outline',
    'recovery-position': 'bed',
    bleeding: 'water',
    burns: 'fire',
    fracture: 'bone',
    'chest-pain': 'heart-flash',
    stroke: 'brain',
    anaphylaxis: 'needle',
    'heat-stroke': 'sun-thermometer',
    hypothermia: 'snowflake-thermometer',
    'snake-bite': 'snake',
    drowning: 'lifebuoy',
};

export function TopicRow({ topic }: { topic: FirstAidTopic }): ReactElement {
    const navigation = useNavigation();
    return (
        <ListRow
            icon={ICONS_BY_TOPIC_ID[topic.id] ?? 'medical-bag'}
            tone={topic.group === 'breathing' ? 'danger' : 'neutral'}
            title={topic.title}
            subtitle={topic.summary}
            // From another topic, `navigate` would reuse the screen and keep its scroll position.
            onPress={() =>
                navigation.dispatch(StackActions.push('FirstAidTopic', { topicId: topic.id }))
            }
        />
    );
}
