import { defineText } from '../defineText';
import { defineTopic } from './defineTopic';
import { MONITORING_STEP } from './monitoringStep';
import { SOURCES } from './sources';

const EMERGENCY_ADVICE = defineText(
    'Call 999 now. On a trail, give the number of the nearest distance post.',
    '立即致電 999。如在山徑上，說出最近的標距柱編號。',
    '立即拨打 999。如在山径上，说出最近的标距柱编号。',
);

export const HEAT_STROKE = defineTopic({
    id: 'heat-stroke',
    group: 'outdoor',
    title: defineText('Heat stroke', '中暑', '中暑'),
    summary: defineText(
        'Very hot, and confused or collapsing',
        '身體很熱，神志不清或暈倒',
        '身体很热，神志不清或晕倒',
    ),
    emergencyAdvice: EMERGENCY_ADVICE,
    steps: [
        defineText(
            'Move them into shade\nTake off extra clothing. Their skin may be dry or sweaty: either can be heat stroke.',
            '移到陰涼處\n脫去多餘衣物。不論皮膚乾燥還是有汗，都可能是中暑。',
            '移到阴凉处\n脱去多余衣物。不论皮肤干燥还是有汗，都可能是中暑。',
        ),
        defineText(
            'Cool them at once\nIf it is safe, put them in cool water up to the neck and hold the head above the water. Otherwise soak them with water and fan them.',
            '立即降溫\n如情況安全，把頸部以下浸在涼水中，並托住頭部，使其高於水面。否則用水淋濕全身並搧風。',
            '立即降温\n如情况安全，把颈部以下浸在凉水中，并托住头部，使其高于水面。否则用水淋湿全身并扇风。',
        ),
        defineText(
            'Put cold packs on the neck, armpits and groin\nWet cloths work too. Wrap ice in cloth. Keep cooling while you wait.',
            '冷敷頸部、腋下和腹股溝\n也可用濕布。冰塊要用布包住。等候期間繼續降溫。',
            '冷敷颈部、腋下和腹股沟\n也可用湿布。冰块要用布包住。等候期间继续降温。',
        ),
        MONITORING_STEP,
    ],
    cautions: [
        defineText(
            'Do not give a drink to anyone who is drowsy or confused.',
            '患者昏昏欲睡或神志不清時，不要給他喝東西。',
            '患者昏昏欲睡或神志不清时，不要给他喝东西。',
        ),
        defineText(
            'Do not give fever medicine or alcohol.',
            '不要給予退燒藥或酒精。',
            '不要给予退烧药或酒精。',
        ),
    ],
    relatedTopicIds: ['recovery-position', 'adult-cpr'],
    sources: [SOURCES.afcdHiking, SOURCES.cdcHeat, SOURCES.bayCare, SOURCES.sharecare],
});

export const HYPOTHERMIA = defineTopic({
    id: 'hypothermia',
    group: 'outdoor',
    title: defineText('Hypothermia', '低溫症', '失温症'),
    summary: defineText(
        'Cold, pale, shivering, drowsy or confused',
        '身體冰冷、蒼白、發抖、昏睡或神志不清',
        '身体冰冷、苍白、发抖、昏睡或神志不清',
    ),
    emergencyAdvice: EMERGENCY_ADVICE,
    steps: [
        defineText(
            'Get them out of the wind and rain\nPut a mat, a backpack or spare clothing between them and the ground.',
            '移到避風擋雨的地方\n用地墊、背囊或衣物把身體與地面隔開。',
            '移到避风挡雨的地方\n用地垫、背包或衣物把身体与地面隔开。',
        ),
        defineText(
            'Replace wet clothes with dry ones\nWrap them in layers and cover the head.',
            '換上乾衣服\n多包幾層，並蓋住頭部。',
            '换上干衣服\n多包几层，并盖住头部。',
        ),
        defineText(
            'If fully alert, give a warm drink\nAdd high-energy food such as chocolate.',
            '如完全清醒，給予暖飲\n也可給朱古力等高熱量食物。',
            '如完全清醒，给予暖饮\n也可给巧克力等高热量食物。',
        ),
        MONITORING_STEP,
    ],
    cautions: [
        defineText(
            'Do not rub the skin or use a hot bath.',
            '不要搓揉皮膚或浸熱水浴。',
            '不要搓揉皮肤或泡热水澡。',
        ),
        defineText('Do not give alcohol.', '不要給予酒精。', '不要给予酒精。'),
    ],
    relatedTopicIds: ['recovery-position', 'adult-cpr'],
    sources: [SOURCES.stJohn],
});

export const SNAKE_BITE = defineTopic({
    id: 'snake-bite',
    group: 'outdoor',
    title: defineText('Snake bite', '被蛇咬傷', '被蛇咬伤'),
    summary: defineText(
        'Any bite, even if you do not know the snake',
        '被任何蛇咬傷，即使不知道品種',
        '被任何蛇咬伤，即使不知道品种',
    ),
    emergencyAdvice: EMERGENCY_ADVICE,
    steps: [
        defineText(
            'Move away from the snake\nPhotograph it only from a safe distance.',
            '遠離那條蛇\n只可在安全距離拍照。',
            '远离那条蛇\n只可在安全距离拍照。',
        ),
        defineText(
            'Keep them calm and still\nHave them sit or lie down and wait for help.',
            '讓傷者保持鎮定，不要走動\n坐下或躺下等候救援。',
            '让伤者保持镇定，不要走动\n坐下或躺下等候救援。',
        ),
        defineText(
            'Take off rings and watches\nDo it before the limb swells.',
            '除下戒指和手錶\n要在肢體腫脹前除下。',
            '摘下戒指和手表\n要在肢体肿胀前摘下。',
        ),
        defineText(
            'Wash and cover the bite\nUse a clean, dry dressing. Note the time of the bite.',
            '清洗並遮蓋傷口\n用清潔、乾爽的敷料。記下被咬的時間。',
            '清洗并遮盖伤口\n用清洁、干爽的敷料。记下被咬的时间。',
        ),
        MONITORING_STEP,
    ],
    cautions: [
        defineText(
            'Do not cut or suck the bite, or use a tourniquet or ice.',
            '不要切開或吸吮傷口，也不要用止血帶或冰敷。',
            '不要切开或吸吮伤口，也不要用止血带或冰敷。',
        ),
        defineText(
            'Do not give alcohol, aspirin or ibuprofen.',
            '不要給予酒精、亞士匹靈或布洛芬。',
            '不要给予酒精、阿司匹林或布洛芬。',
        ),
        defineText('Do not try to catch the snake.', '不要嘗試捉蛇。', '不要尝试捉蛇。'),
    ],
    relatedTopicIds: ['recovery-position', 'adult-cpr'],
    sources: [SOURCES.cdcSnakeBite, SOURCES.macaoGovernment],
});

export const DROWNING = defineTopic({
    id: 'drowning',
    group: 'outdoor',
    title: defineText('Drowning', '遇溺', '溺水'),
    summary: defineText(
        'In trouble in the water, or just pulled out',
        '在水中遇險，或剛被救起',
        '在水中遇险，或刚被救起',
    ),
    emergencyAdvice: defineText(
        'Call 999 now, on speaker. Anyone who needed breaths or CPR must go to hospital, even if they seem well.',
        '立即用擴音致電 999。曾接受吹氣或心肺復甦法的人，即使看似無恙也必須送院。',
        '立即用免提拨打 999。曾接受吹气或心肺复苏法的人，即使看似无恙也必须送医。',
    ),
    steps: [
        defineText(
            'Help from dry land\nReach out with a pole or rope, or throw something that floats.',
            '在岸上施救\n伸出長竿或繩索，或拋出浮物。',
            '在岸上施救\n伸出长竿或绳索，或抛出浮物。',
        ),
        defineText(
            'Out of the water, check response and breathing\nIf they do not respond, tilt the head back, lift the chin and watch for breathing for up to 10 seconds.',
            '救上岸後，檢查反應和呼吸\n如沒有反應，按額提起下巴，用不多於 10 秒觀察呼吸。',
            '救上岸后，检查反应和呼吸\n如没有反应，按额提起下巴，用不多于 10 秒观察呼吸。',
        ),
        defineText(
            'No response and not breathing normally? Give 5 breaths\nPinch the nose, cover the mouth with yours and blow until the chest rises.',
            '沒有反應也沒有正常呼吸？先吹氣 5 次\n捏住鼻子，用口封住他的口，吹氣至胸口升起。',
            '没有反应也没有正常呼吸？先吹气 5 次\n捏住鼻子，用口封住他的口，吹气至胸口升起。',
        ),
        defineText(
            'Repeat 30 pushes and 2 breaths\nPush the centre of the chest 100–120 times a minute. If you cannot give breaths, keep pushing. Dry the chest before using an AED.',
            '重複按壓 30 次、吹氣 2 次\n按壓胸口中央，每分鐘 100 至 120 次。如無法吹氣，就持續按壓。使用 AED 前先抹乾胸口。',
            '重复按压 30 次、吹气 2 次\n按压胸口中央，每分钟 100 至 120 次。如无法吹气，就持续按压。使用 AED 前先抹干胸口。',
        ),
        defineText(
            'If they are breathing normally, keep them warm\nUse the recovery position if they do not respond. Keep watching their breathing.',
            '如呼吸正常，為他保暖\n如沒有反應，擺放成復原臥式。繼續觀察呼吸。',
            '如呼吸正常，为他保暖\n如没有反应，摆放成复原卧位。继续观察呼吸。',
        ),
    ],
    cautions: [
        defineText(
            'Do not enter the water unless you are trained in water rescue.',
            '未受過拯溺訓練，不要下水。',
            '未受过水上救生训练，不要下水。',
        ),
        defineText(
            'Do not delay CPR to wait for an AED.',
            '不要為等候 AED 而延遲心肺復甦法。',
            '不要为等候 AED 而延迟心肺复苏法。',
        ),
    ],
    illustrations: [
        { stepNumber: 2, name: 'openAirway' },
        { stepNumber: 4, name: 'cprPosture' },
    ],
    hasMetronome: true,
    relatedTopicIds: ['adult-cpr', 'child-cpr', 'recovery-position', 'hypothermia'],
    sources: [SOURCES.ahaDrowning2024, SOURCES.stJohn, SOURCES.saudiHealthMinistry],
});
