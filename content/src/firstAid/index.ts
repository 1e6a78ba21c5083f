import type { StoredFirstAidTopic } from '@waypost/common';

export const FIRST_AID_TOPICS: StoredFirstAidTopic[] = [];
