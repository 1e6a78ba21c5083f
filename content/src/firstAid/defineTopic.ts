import type { StoredFirstAidTopic } from '@waypost/common';

type DefaultedField = 'illustrations' | 'imageUrls' | 'hasMetronome' | 'relatedTopicIds';
export type UnrankedTopic = Omit<StoredFirstAidTopic, 'rank'>;

export function defineTopic(
    topic: Omit<UnrankedTopic, DefaultedField> & Partial<Pick<UnrankedTopic, DefaultedField>>,
): UnrankedTopic {
    return { illustrations: [], imageUrls: [], hasMetronome: false, relatedTopicIds: [], ...topic };
}
