import { defineText } from '../defineText';

/** The last step of each topic in which the person may lose consciousness. */
export const MONITORING_STEP = defineText(
    'Stay with them and watch their breathing\nNo response but breathing normally: use the recovery position. No response and not breathing normally: start CPR.',
    '留在身旁，觀察呼吸\n沒有反應但呼吸正常：擺放成復原臥式。沒有反應也沒有正常呼吸：開始心肺復甦法。',
    '留在身旁，观察呼吸\n没有反应但呼吸正常：摆放成复原卧位。没有反应也没有正常呼吸：开始心肺复苏法。',
);
