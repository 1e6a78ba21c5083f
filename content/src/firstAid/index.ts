import type { StoredFirstAidTopic } from '@waypost/common';

import { assignRanks } from '../assignRanks';
import { CHOKING, INFANT_CHOKING } from './choking';
import { ADULT_CPR, CHILD_CPR } from './cpr';
import { ANAPHYLAXIS, CHEST_PAIN, STROKE } from './illness';
import { BLEEDING, BURNS, FRACTURE } from './injury';
import { DROWNING, HEAT_STROKE, HYPOTHERMIA, SNAKE_BITE } from './outdoor';
import { RECOVERY_POSITION } from './recoveryPosition';

export const FIRST_AID_TOPICS: StoredFirstAidTopic[] = assignRanks([
    ADULT_CPR,
    CHILD_CPR,
    CHOKING,
    INFANT_CHOKING,
    RECOVERY_POSITION,
    BLEEDING,
    BURNS,
    FRACTURE,
    CHEST_PAIN,
    STROKE,
    ANAPHYLAXIS,
    HEAT_STROKE,
    HYPOTHERMIA,
    SNAKE_BITE,
    DROWNING,
]);
