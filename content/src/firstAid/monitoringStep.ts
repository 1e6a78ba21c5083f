import { defineText } from '../defineText';

/** The last step of each topic in which the person may lose consciousness. */
export const MONITORING_STEP = defineText(
    'Stay with them and watch their breathing\nIf they stop responding but breathe normally, use the recovery position. If they are not breathing normally, start CPR.',
    '留在身旁，觀察呼吸\n如沒有反應但呼吸正常，擺放成復原臥式。如沒有正常呼吸，開始心肺復甦法。',
    '留在身旁，观察呼吸\n如没有反应但呼吸正常，摆放成复原卧位。如没有正常呼吸，开始心肺复苏法。',
);
