import { defineText } from '../defineText';
import { defineTopic } from './defineTopic';
import { MONITORING_STEP } from './monitoringStep';
import { SOURCES } from './sources';

export const CHEST_PAIN = defineTopic({
    id: 'chest-pain',
    group: 'illness',
    title: defineText('Chest pain or heart attack', '胸痛或心臟病發作', '胸痛或心脏病发作'),
    summary: defineText(
        'Crushing pain that may spread to the jaw or arms',
        '胸口有壓迫痛，可能擴散至下顎或手臂',
        '胸口有压迫痛，可能扩散至下颌或手臂',
    ),
    emergencyAdvice: defineText(
        'Call 999 now and say that you suspect a heart attack.',
        '立即致電 999，說明懷疑心臟病發作。',
        '立即拨打 999，说明怀疑心脏病发作。',
    ),
    steps: [
        defineText(
            'Sit them on the floor\nKnees bent, with the head and shoulders supported. They may be breathless, sweaty or dizzy.',
            '讓患者坐在地上\n屈起雙膝，承托頭部和肩膀。患者可能氣促、冒汗或頭暈。',
            '让患者坐在地上\n屈起双膝，支撑头部和肩膀。患者可能气促、冒汗或头晕。',
        ),
        defineText(
            'Offer aspirin, if it is safe for them\nAn alert adult may slowly chew 162–325 mg, such as one 300 mg tablet.',
            '如情況合適，給予亞士匹靈\n清醒的成人可慢慢咀嚼 162 至 325 毫克，例如一粒 300 毫克的藥片。',
            '如情况合适，给予阿司匹林\n清醒的成人可慢慢咀嚼 162 至 325 毫克，例如一粒 300 毫克的药片。',
        ),
        defineText(
            'Help them take their own angina medicine\nOnly if it was prescribed for them.',
            '協助服用他自己的心絞痛藥\n只限醫生處方給他的藥物。',
            '协助服用他自己的心绞痛药\n只限医生处方给他的药物。',
        ),
        MONITORING_STEP,
    ],
    cautions: [
        defineText(
            'Do not give aspirin to anyone who is under 16, allergic to it, or has been told not to take it.',
            '未滿 16 歲、對亞士匹靈過敏或醫生囑咐不可服用的人，不可給予亞士匹靈。',
            '未满 16 岁、对阿司匹林过敏或医生嘱咐不可服用的人，不可给予阿司匹林。',
        ),
    ],
    relatedTopicIds: ['adult-cpr', 'recovery-position'],
    sources: [SOURCES.ahaFirstAid2024, SOURCES.stJohnCymru],
});

export const STROKE = defineTopic({
    id: 'stroke',
    group: 'illness',
    title: defineText('Stroke', '中風', '中风'),
    summary: defineText(
        'Drooping face, a weak arm or slurred speech',
        '面部歪斜、手臂無力或口齒不清',
        '面部歪斜、手臂无力或口齿不清',
    ),
    emergencyAdvice: defineText(
        'Call 999 now if you see any one of these signs.',
        '出現任何一項徵狀，立即致電 999。',
        '出现任何一项症状，立即拨打 999。',
    ),
    steps: [
        defineText(
            'Face: ask them to smile\nDoes one side droop?',
            '面部：請他微笑\n有沒有一邊下垂？',
            '面部：请他微笑\n有没有一边下垂？',
        ),
        defineText(
            'Arms: ask them to raise both\nDoes one drift down?',
            '手臂：請他舉起雙手\n有沒有一隻手垂下？',
            '手臂：请他举起双手\n有没有一只手垂下？',
        ),
        defineText(
            'Speech: ask them to repeat a sentence\nIs it slurred or wrong?',
            '說話：請他重複一句話\n是否含糊不清或說錯？',
            '说话：请他重复一句话\n是否含糊不清或说错？',
        ),
        defineText(
            'Time: call 999 and note when it began\nTreatment depends on that time. Help them sit or lie comfortably.',
            '時間：致電 999，記下發病時間\n治療方法取決於發病時間。協助他舒適地坐下或躺下。',
            '时间：拨打 999，记下发病时间\n治疗方法取决于发病时间。协助他舒适地坐下或躺下。',
        ),
        MONITORING_STEP,
    ],
    cautions: [
        defineText(
            'Do not give food, drink or medicine, including aspirin.',
            '不要給予食物、飲品或藥物，包括亞士匹靈。',
            '不要给予食物、饮品或药物，包括阿司匹林。',
        ),
    ],
    relatedTopicIds: ['recovery-position', 'adult-cpr'],
    sources: [SOURCES.ahaFirstAid2024, SOURCES.strokeFoundation, SOURCES.calmCue],
});

export const ANAPHYLAXIS = defineTopic({
    id: 'anaphylaxis',
    group: 'illness',
    title: defineText('Severe allergic reaction', '嚴重過敏反應', '严重过敏反应'),
    summary: defineText(
        'Swollen throat or tongue, wheezing or faintness',
        '喉嚨或舌頭腫脹、氣喘或暈眩',
        '喉咙或舌头肿胀、气喘或晕眩',
    ),
    emergencyAdvice: defineText(
        'Call 999 straight after the injection, or now if there is no injector. Say “anaphylaxis”.',
        '注射後立即致電 999；如沒有注射器，現在就致電。說明是「嚴重過敏反應」。',
        '注射后立即拨打 999；如没有注射器，现在就拨打。说明是“严重过敏反应”。',
    ),
    steps: [
        defineText(
            'Use their adrenaline auto-injector now\nInject into the outer thigh, through clothing if needed. Follow the instructions on the device. If in doubt, use it.',
            '立即使用患者的腎上腺素注射器\n按注射器上的指示注射在大腿外側，必要時可隔着衣物。即使不肯定，也應使用。',
            '立即使用患者的肾上腺素注射器\n按注射器上的指示注射在大腿外侧，必要时可隔着衣物。即使不确定，也应使用。',
        ),
        defineText(
            'Lay them flat with their legs raised\nProp them up if breathing is hard. If they are pregnant, lay them on their left side.',
            '讓患者平躺，抬高雙腿\n如呼吸困難，可墊高上身。孕婦應向左側臥。',
            '让患者平躺，抬高双腿\n如呼吸困难，可垫高上身。孕妇应向左侧卧。',
        ),
        defineText(
            'No better after 5 minutes? Use a second injector\nNote the time of each dose.',
            '5 分鐘後未好轉？注射第二支\n記下每次注射的時間。',
            '5 分钟后未好转？注射第二支\n记下每次注射的时间。',
        ),
        MONITORING_STEP,
    ],
    cautions: [
        defineText(
            'Do not let them stand or walk, even if they feel better.',
            '即使感覺好轉，也不要讓患者站立或走動。',
            '即使感觉好转，也不要让患者站立或走动。',
        ),
    ],
    illustrations: [{ stepNumber: 2, name: 'legsRaised' }],
    relatedTopicIds: ['adult-cpr', 'child-cpr', 'recovery-position'],
    sources: [SOURCES.anaphylaxisUk],
});
