import { defineText } from '../defineText';

export const DAILY_SOURCE_TEXTS = {
    hello: defineText('Hello.', '你好。', '你好。'),
    thankYou: defineText('Thank you.', '謝謝。', '谢谢。'),
    excuseMe: defineText('Excuse me.', '不好意思，請問……', '不好意思，请问……'),
    sorry: defineText('I’m sorry.', '對不起。', '对不起。'),
    goodbye: defineText('Goodbye.', '再見。', '再见。'),
    yes: defineText('Yes.', '是。', '是。'),
    no: defineText('No.', '不是。', '不是。'),
    doNotUnderstand: defineText('I don’t understand.', '我不明白。', '我不明白。'),
    speakEnglish: defineText('Do you speak English?', '你會說英語嗎？', '你会说英语吗？'),
    speakSlowly: defineText('Please speak slowly.', '請說慢一點。', '请说慢一点。'),
    writeDown: defineText('Please write it down.', '請寫下來。', '请写下来。'),
    fromHongKong: defineText('I’m from Hong Kong.', '我來自香港。', '我来自香港。'),
    whereToilet: defineText('Where is the toilet?', '洗手間在哪裏？', '洗手间在哪里？'),
    whereStation: defineText('Where is the train station?', '火車站在哪裏？', '火车站在哪里？'),
    whereBusStop: defineText('Where is the bus stop?', '巴士站在哪裏？', '公交车站在哪里？'),
    takeToAddress: defineText(
        'Please take me to this address.',
        '請載我到這個地址。',
        '请送我到这个地址。',
    ),
    showOnMap: defineText(
        'Please show me on the map.',
        '請在地圖上指給我看。',
        '请在地图上指给我看。',
    ),
    stopHere: defineText('Please stop here.', '請在這裏停車。', '请在这里停车。'),
    haveReservation: defineText('I have a reservation.', '我已經預訂了。', '我已经预订了。'),
    howMuch: defineText('How much is this?', '這個多少錢？', '这个多少钱？'),
    payByCard: defineText('Can I pay by card?', '可以用卡付款嗎？', '可以刷卡吗？'),
    menu: defineText('The menu, please.', '請給我餐牌。', '请给我菜单。'),
    bill: defineText('The bill, please.', '請結帳。', '请结账。'),
    noMeat: defineText('I don’t eat meat.', '我不吃肉。', '我不吃肉。'),
    wifiPassword: defineText(
        'What is the Wi-Fi password?',
        'Wi-Fi 密碼是甚麼？',
        'Wi-Fi 密码是什么？',
    ),
    water: defineText('Drinking water', '飲用水', '饮用水'),
    airport: defineText('Airport', '機場', '机场'),
    hotel: defineText('Hotel', '酒店', '酒店'),
    left: defineText('Left', '左邊', '左边'),
    right: defineText('Right', '右邊', '右边'),
};

export const EMERGENCY_SOURCE_TEXTS = {
    help: defineText('Help!', '救命！', '救命！'),
    callAmbulance: defineText('Please call an ambulance.', '請叫救護車。', '请叫救护车。'),
    callPolice: defineText('Please call the police.', '請報警。', '请报警。'),
    fire: defineText('Fire!', '失火了！', '着火了！'),
    injured: defineText('I am injured.', '我受傷了。', '我受伤了。'),
    accident: defineText('There has been an accident.', '發生了意外。', '发生了事故。'),
    unconscious: defineText(
        'This person is unconscious.',
        '這個人失去了知覺。',
        '这个人失去了意识。',
    ),
    notBreathing: defineText(
        'This person is not breathing.',
        '這個人沒有呼吸。',
        '这个人没有呼吸。',
    ),
    needDoctor: defineText('I need a doctor.', '我需要看醫生。', '我需要看医生。'),
    whereHospital: defineText('Where is the hospital?', '醫院在哪裏？', '医院在哪里？'),
    wherePharmacy: defineText('Where is the pharmacy?', '藥房在哪裏？', '药店在哪里？'),
    hurtsHere: defineText('It hurts here.', '我這裏痛。', '我这里疼。'),
    chestPain: defineText('I have chest pain.', '我胸口痛。', '我胸口疼。'),
    breathingDifficulty: defineText('I have difficulty breathing.', '我呼吸困難。', '我呼吸困难。'),
    fever: defineText('I have a fever.', '我發燒了。', '我发烧了。'),
    diabetes: defineText('I have diabetes.', '我有糖尿病。', '我有糖尿病。'),
    pregnant: defineText('I am pregnant.', '我懷孕了。', '我怀孕了。'),
    peanutAllergy: defineText('I am allergic to peanuts.', '我對花生過敏。', '我对花生过敏。'),
    seafoodAllergy: defineText(
        'I am allergic to seafood: fish and shellfish.',
        '我對魚類及蝦蟹貝類等海鮮過敏。',
        '我对鱼类及虾蟹贝类等海鲜过敏。',
    ),
    penicillinAllergy: defineText(
        'I am allergic to penicillin.',
        '我對盤尼西林（青黴素）過敏。',
        '我对青霉素过敏。',
    ),
    bagStolen: defineText('My bag has been stolen.', '我的袋被偷了。', '我的包被偷了。'),
    lostPassport: defineText('I have lost my passport.', '我遺失了護照。', '我的护照丢了。'),
    wherePoliceStation: defineText(
        'Where is the police station?',
        '警署在哪裏？',
        '警察局在哪里？',
    ),
    contactEmbassy: defineText(
        'Please contact the Chinese embassy.',
        '請聯絡中國大使館。',
        '请联系中国大使馆。',
    ),
    lostChild: defineText('I can’t find my child.', '我找不到我的孩子。', '我找不到我的孩子。'),
    lostWay: defineText('I am lost.', '我迷路了。', '我迷路了。'),
    usePhone: defineText('May I use your phone?', '可以借用你的電話嗎？', '可以借用你的电话吗？'),
    earthquake: defineText('Earthquake!', '地震！', '地震！'),
    whereShelter: defineText('Where is the emergency shelter?', '避難所在哪裏？', '避难所在哪里？'),
    whereExit: defineText('Where is the emergency exit?', '緊急出口在哪裏？', '紧急出口在哪里？'),
};

export type PhraseKey = keyof typeof DAILY_SOURCE_TEXTS | keyof typeof EMERGENCY_SOURCE_TEXTS;

/** Every phrase in one language; a non-Latin script also has a romanization. */
export type PhraseTranslations = Record<PhraseKey, [translation: string, romanization?: string]>;
