import { defineText } from '../defineText';
import { defineTopic } from './defineTopic';
import { SOURCES } from './sources';

const EMERGENCY_ADVICE = defineText(
    'Call 999 if the first blows and thrusts do not clear it. If someone is with you, have them call now.',
    '如第一輪拍背和推壓無效，致電 999。如身邊有人，請他立即致電。',
    '如第一轮拍背和推压无效，拨打 999。如身边有人，请他立即拨打。',
);
const FINGER_SWEEP_CAUTION = defineText(
    'Do not feel around in the mouth. Take out only what you can clearly see.',
    '不要用手指在口中盲目挖掃，只取出清楚看見的異物。',
    '不要用手指在口中盲目挖扫，只取出清楚看见的异物。',
);

export const CHOKING = defineTopic({
    id: 'choking',
    group: 'breathing',
    title: defineText('Choking: adult or child', '哽塞：成人及兒童', '气道梗阻：成人及儿童'),
    summary: defineText(
        'Suddenly cannot speak, cough or breathe',
        '突然不能說話、咳嗽或呼吸',
        '突然不能说话、咳嗽或呼吸',
    ),
    emergencyAdvice: EMERGENCY_ADVICE,
    steps: [
        defineText(
            'If they can cough, tell them to keep coughing\nIf they cannot cough, speak or breathe, go to the next step at once.',
            '如能咳嗽，叫他繼續咳\n如不能咳嗽、說話或呼吸，立即做下一步。',
            '如能咳嗽，叫他继续咳\n如不能咳嗽、说话或呼吸，立即做下一步。',
        ),
        defineText(
            'Give 5 back blows\nLean them well forward and support their chest with one arm. Strike sharply between the shoulder blades with the heel of your hand.',
            '拍背 5 次\n讓他身體向前傾，一手承托胸部。用另一隻手的掌根，用力拍打兩邊肩胛骨之間。',
            '拍背 5 次\n让他身体向前倾，一手支撑胸部。用另一只手的掌根，用力拍打两边肩胛骨之间。',
        ),
        defineText(
            'Give 5 abdominal thrusts\nStand behind them. Put your fist just above the navel, hold it with your other hand, and pull sharply in and up.\nIf they are pregnant or too big to reach around, put your fist on the centre of the breastbone and pull straight in.',
            '腹部推壓 5 次\n站在他背後，拳頭放在肚臍稍上方，另一隻手握住拳頭，快速向內、向上拉。\n如屬孕婦或無法環抱其腹部，改把拳頭放在胸骨中央，向內推壓。',
            '腹部推压 5 次\n站在他背后，拳头放在肚脐稍上方，另一只手握住拳头，快速向内、向上拉。\n如是孕妇或无法环抱其腹部，改把拳头放在胸骨中央，向内推压。',
        ),
        defineText(
            'Repeat until it clears\nAlternate 5 blows and 5 thrusts. Stop as soon as the object comes out. Have a doctor check them afterwards.',
            '重複至異物排出\n交替拍背 5 次、推壓 5 次。異物一排出就停止，之後要讓醫生檢查。',
            '重复至异物排出\n交替拍背 5 次、推压 5 次。异物一排出就停止，之后要让医生检查。',
        ),
        defineText(
            'If they stop responding, start CPR\nLower them to the ground and make sure that 999 has been called.',
            '如失去反應，開始心肺復甦法\n扶他躺在地上，確保已致電 999。',
            '如失去反应，开始心肺复苏法\n扶他躺在地上，确保已拨打 999。',
        ),
    ],
    cautions: [
        FINGER_SWEEP_CAUTION,
        defineText(
            'Do not give abdominal thrusts to a baby under 1.',
            '不可對 1 歲以下嬰兒做腹部推壓。',
            '不可对 1 岁以下婴儿做腹部推压。',
        ),
    ],
    illustrations: [
        { stepNumber: 2, name: 'backBlows' },
        { stepNumber: 3, name: 'abdominalThrusts' },
    ],
    relatedTopicIds: ['adult-cpr', 'child-cpr', 'infant-choking'],
    sources: [
        SOURCES.ahaCpr2025,
        SOURCES.stJohnChoking,
        SOURCES.medlinePlus,
        SOURCES.redCrossChoking,
    ],
});

export const INFANT_CHOKING = defineTopic({
    id: 'infant-choking',
    group: 'breathing',
    title: defineText('Choking: baby under 1', '哽塞：1 歲以下嬰兒', '气道梗阻：1 岁以下婴儿'),
    summary: defineText(
        'A baby suddenly cannot cry, cough or breathe',
        '嬰兒突然不能哭、咳嗽或呼吸',
        '婴儿突然不能哭、咳嗽或呼吸',
    ),
    emergencyAdvice: EMERGENCY_ADVICE,
    steps: [
        defineText(
            'Give 5 back blows\nLay the baby face down along your thigh, head low and supported. Strike between the shoulder blades with the heel of your hand.',
            '拍背 5 次\n讓嬰兒面向下伏在你的大腿上，頭部放低並托穩。用掌根拍打兩邊肩胛骨之間。',
            '拍背 5 次\n让婴儿面向下伏在你的大腿上，头部放低并托稳。用掌根拍打两边肩胛骨之间。',
        ),
        defineText(
            'Turn the baby over and look in the mouth\nKeep supporting the head. Pick out an object only if you can see it.',
            '把嬰兒翻過來，查看口腔\n繼續托住頭部。看見異物才小心取出。',
            '把婴儿翻过来，查看口腔\n继续托住头部。看见异物才小心取出。',
        ),
        defineText(
            'Give 5 chest thrusts\nWith the baby face up, push sharply on the centre of the chest with the heel of one hand.',
            '胸部推壓 5 次\n嬰兒面向上，用一隻手的掌根快速按壓胸口中央。',
            '胸部推压 5 次\n婴儿面向上，用一只手的掌根快速按压胸口中央。',
        ),
        defineText(
            'Repeat until it clears\nKeep the baby with you while you call 999.',
            '重複至異物排出\n致電 999 時不要離開嬰兒。',
            '重复至异物排出\n拨打 999 时不要离开婴儿。',
        ),
        defineText(
            'If the baby stops responding, start CPR',
            '如嬰兒失去反應，開始心肺復甦法',
            '如婴儿失去反应，开始心肺复苏法',
        ),
    ],
    cautions: [
        defineText(
            'Never press on a baby’s abdomen.',
            '切勿推壓嬰兒的腹部。',
            '切勿推压婴儿的腹部。',
        ),
        FINGER_SWEEP_CAUTION,
    ],
    illustrations: [
        { stepNumber: 1, name: 'infantBackBlows' },
        { stepNumber: 3, name: 'infantChestThrusts' },
    ],
    relatedTopicIds: ['child-cpr', 'choking'],
    sources: [SOURCES.ahaCpr2025, SOURCES.stJohnChoking],
});
