import { defineText } from '../defineText';
import { defineTopic } from './defineTopic';
import { SOURCES } from './sources';

export const BLEEDING = defineTopic({
    id: 'bleeding',
    group: 'injury',
    title: defineText('Severe bleeding', '嚴重出血', '严重出血'),
    summary: defineText(
        'Blood is spurting, pouring or will not stop',
        '血液噴出、湧出或流個不停',
        '血液喷出、涌出或流个不停',
    ),
    emergencyAdvice: defineText(
        'Call 999 now, on speaker, while you press on the wound.',
        '一邊按壓傷口，一邊用擴音致電 999。',
        '一边按压伤口，一边用免提拨打 999。',
    ),
    steps: [
        defineText(
            'Press hard on the wound\nFind where the blood comes from. Press on it with a dressing or clothing, using both hands if you can.',
            '用力按壓傷口\n找出出血位置，用敷料或衣物按住，盡量用雙手。',
            '用力按压伤口\n找出出血位置，用敷料或衣物按住，尽量用双手。',
        ),
        defineText(
            'Keep pressing\nHold firm, steady pressure. If something is stuck in the wound, press on either side of it.',
            '持續按壓\n保持用力，不要放鬆。如有異物插在傷口，按壓異物兩旁。',
            '持续按压\n保持用力，不要放松。如有异物插在伤口，按压异物两旁。',
        ),
        defineText(
            'Arm or leg still bleeding? Use a tourniquet\nPut it 5–7 cm above the wound, not on a joint. Tighten until the bleeding stops, then secure it. It will hurt.',
            '手腳仍然流血？使用止血帶\n綁在傷口上方 5 至 7 厘米，避開關節。收緊至止血，然後固定。傷者會感到痛楚。',
            '手脚仍然流血？使用止血带\n绑在伤口上方 5 至 7 厘米，避开关节。收紧至止血，然后固定。伤者会感到疼痛。',
        ),
        defineText(
            'Note the time and stay with them\nTell the ambulance crew when the tourniquet went on. If they stop responding and are not breathing normally, start CPR.',
            '記下時間，留在身旁\n告訴救護員何時綁上止血帶。如傷者沒有反應也沒有正常呼吸，開始心肺復甦法。',
            '记下时间，留在身旁\n告诉救护员何时绑上止血带。如伤者没有反应也没有正常呼吸，开始心肺复苏法。',
        ),
    ],
    cautions: [
        defineText(
            'Do not pull out or press on an object that is stuck in the wound.',
            '不要拔出或按壓插在傷口的異物。',
            '不要拔出或按压插在伤口的异物。',
        ),
        defineText(
            'Do not loosen a tourniquet. Leave that to medical staff.',
            '不要鬆開止血帶，應交由醫護人員處理。',
            '不要松开止血带，应交由医护人员处理。',
        ),
    ],
    illustrations: [
        { stepNumber: 1, name: 'directPressure' },
        { stepNumber: 3, name: 'tourniquet' },
    ],
    relatedTopicIds: ['adult-cpr', 'fracture'],
    sources: [SOURCES.ahaFirstAid2024, SOURCES.binghamton, SOURCES.nhsFirstAid],
});

export const BURNS = defineTopic({
    id: 'burns',
    group: 'injury',
    title: defineText('Burns and scalds', '燒傷及燙傷', '烧伤及烫伤'),
    summary: defineText(
        'Red, blistered, white or charred skin',
        '皮膚發紅、起水泡、變白或燒焦',
        '皮肤发红、起水疱、变白或烧焦',
    ),
    emergencyAdvice: defineText(
        'Call 999 or go to A&E if the burn is bigger than their hand, is white or charred, blisters on the face, limbs or genitals, is chemical or electrical, or they breathed in smoke.',
        '如傷處大過傷者手掌、變白或燒焦，面部、四肢或私處起水泡，屬化學或觸電燒傷，或曾吸入濃煙，致電 999 或前往急症室。',
        '如伤处大过伤者手掌、变白或烧焦，面部、四肢或私处起水疱，属化学或触电烧伤，或曾吸入浓烟，拨打 999 或前往急诊室。',
    ),
    steps: [
        defineText(
            'Get away from the heat\nIf electricity is the cause, switch it off before you touch them.',
            '遠離熱源\n如屬觸電，先截斷電源才接觸傷者。',
            '远离热源\n如属触电，先截断电源才接触伤者。',
        ),
        defineText(
            'Cool it under running water for 20 minutes\nUse cool water, start at once, and continue for at least that long.',
            '用流動的水沖 20 分鐘\n立即用清涼的水沖洗傷處，最少 20 分鐘。',
            '用流动的水冲 20 分钟\n立即用清凉的水冲洗伤处，最少 20 分钟。',
        ),
        defineText(
            'Take off rings, watches and clothing near the burn\nLeave anything that is stuck to the skin.',
            '除去傷處附近的戒指、手錶和衣物\n黏住皮膚的不要撕走。',
            '除去伤处附近的戒指、手表和衣物\n黏住皮肤的不要撕走。',
        ),
        defineText(
            'Cover it loosely with cling film\nLay it on rather than wrapping it, and never on the face. A clean plastic bag works for a hand.',
            '用保鮮紙輕輕覆蓋\n平放在傷處，不要纏繞，也不可蓋在面部。手部可套上清潔的膠袋。',
            '用保鲜膜轻轻覆盖\n平放在伤处，不要缠绕，也不可盖在面部。手部可套上清洁的塑料袋。',
        ),
        defineText(
            'Keep the person warm\nUse a blanket or coat, clear of the burn.',
            '為傷者保暖\n蓋上毛氈或外套，但避開傷處。',
            '为伤者保暖\n盖上毯子或外套，但避开伤处。',
        ),
    ],
    cautions: [
        defineText(
            'Do not use ice, cream or butter.',
            '不要用冰、藥膏或牛油。',
            '不要用冰、药膏或黄油。',
        ),
        defineText('Do not burst blisters.', '不要弄破水泡。', '不要弄破水疱。'),
    ],
    illustrations: [{ stepNumber: 2, name: 'coolBurn' }],
    sources: [SOURCES.stJohn, SOURCES.nhsBurns, SOURCES.niDirect],
});

export const FRACTURE = defineTopic({
    id: 'fracture',
    group: 'injury',
    title: defineText('Broken bone', '骨折', '骨折'),
    summary: defineText(
        'A limb is swollen, bent or too painful to move',
        '肢體腫脹、變形或痛得不能活動',
        '肢体肿胀、变形或痛得不能活动',
    ),
    emergencyAdvice: defineText(
        'Call 999 once the injury is supported. On a trail, give the number of the nearest distance post.',
        '承托好傷處後致電 999。如在山徑上，說出最近的標距柱編號。',
        '支撑好伤处后拨打 999。如在山径上，说出最近的标距柱编号。',
    ),
    steps: [
        defineText(
            'Tell them to keep still\nLeave the limb as you found it.',
            '叫傷者不要動\n讓傷肢保持原來的姿勢。',
            '叫伤者不要动\n让伤肢保持原来的姿势。',
        ),
        defineText(
            'Cover any open wound\nUse a clean cloth. To stop bleeding, press around the bone, not on it.',
            '遮蓋傷口\n用清潔的布覆蓋。止血時按壓骨頭周圍，不要按在骨上。',
            '遮盖伤口\n用清洁的布覆盖。止血时按压骨头周围，不要按在骨上。',
        ),
        defineText(
            'Support the joints above and below\nHold them steady with your hands. Pack rolled clothing around the injury.',
            '承托傷處上下的關節\n用雙手扶穩，再用捲起的衣物墊在傷處周圍。',
            '支撑伤处上下的关节\n用双手扶稳，再用卷起的衣物垫在伤处周围。',
        ),
        defineText(
            'Watch them until help arrives\nCheck their breathing and response. An injured arm can rest in a sling.',
            '觀察傷者，等候救援\n留意呼吸和反應。受傷的手臂可用懸帶承托。',
            '观察伤者，等候救援\n留意呼吸和反应。受伤的手臂可用悬带支撑。',
        ),
    ],
    cautions: [
        defineText(
            'Do not move them unless they are in danger.',
            '除非身處險境，否則不要移動傷者。',
            '除非身处险境，否则不要移动伤者。',
        ),
        defineText('Do not raise an injured leg.', '不要抬高受傷的腿。', '不要抬高受伤的腿。'),
        defineText(
            'Do not give food or drink, in case they need an operation.',
            '不要讓傷者飲食，因為可能要做手術。',
            '不要让伤者饮食，因为可能要做手术。',
        ),
    ],
    illustrations: [{ stepNumber: 3, name: 'supportLeg' }],
    relatedTopicIds: ['bleeding', 'hypothermia'],
    sources: [SOURCES.stJohnFractures, SOURCES.stJohnMalta],
});
