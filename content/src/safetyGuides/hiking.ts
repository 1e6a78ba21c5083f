import { defineText } from '../defineText';
import type { UnrankedGuide } from './unrankedGuide';

export const HIKING_GUIDES: UnrankedGuide[] = [
    {
        id: 'lost',
        group: 'outdoor',
        title: defineText('Lost or hurt on a trail', '在山上迷路或受傷', '在山上迷路或受伤'),
        summary: defineText(
            'Call for help, give your position and signal',
            '求救、說出位置、發出訊號',
            '求救、说出位置、发出信号',
        ),
        sections: [
            {
                heading: defineText('Stop first', '先停下來', '先停下来'),
                points: [
                    defineText(
                        'Go back to the last marked path only if you are sure of the way. Otherwise stay put.',
                        '肯定認得路才折返至有標誌的山徑，否則留在原地。',
                        '确定认得路才折返至有标志的山径，否则留在原地。',
                    ),
                    defineText(
                        'Do not follow a stream downhill or push through scrub. Both can end at a cliff.',
                        '不要沿溪澗下山或硬闖樹叢，前面可能是懸崖。',
                        '不要沿溪涧下山或硬闯树丛，前面可能是悬崖。',
                    ),
                ],
            },
            {
                heading: defineText('Call for help', '求救', '求救'),
                points: [
                    defineText(
                        'Call 999. If your network has no signal, try 112, which uses any local network in range.',
                        '致電 999。如你的網絡沒有訊號，試打 112，它會使用任何有覆蓋的本地網絡。',
                        '拨打 999。如你的网络没有信号，试打 112，它会使用任何有覆盖的本地网络。',
                    ),
                    defineText(
                        'Give the nearest distance post number or your grid reference. The SOS tab shows them.',
                        '說出最近的標距柱編號或方格座標，可在「SOS」分頁查看。',
                        '说出最近的标距柱编号或方格坐标，可在“SOS”标签页查看。',
                    ),
                    defineText(
                        'Say how many you are, who is hurt, and how much battery you have.',
                        '說明人數、傷勢和手機剩餘電量。',
                        '说明人数、伤势和手机剩余电量。',
                    ),
                ],
            },
            {
                heading: defineText('While you wait', '等候期間', '等候期间'),
                points: [
                    defineText(
                        'Send the distress signal: six whistle blasts or flashes in a minute, pause a minute, and repeat.',
                        '發出求救訊號：一分鐘內吹哨或閃燈六次，停一分鐘，再重複。',
                        '发出求救信号：一分钟内吹哨或闪灯六次，停一分钟，再重复。',
                    ),
                    defineText(
                        'Stay together, shelter from sun and wind, and lay out something bright.',
                        '不要分散，避開烈日和強風，並攤開顏色鮮明的物件。',
                        '不要分散，避开烈日和强风，并摊开颜色鲜明的物件。',
                    ),
                    defineText(
                        'Dim the screen and keep the line free for rescuers.',
                        '調暗螢幕，保持電話暢通，方便救援人員聯絡。',
                        '调暗屏幕，保持电话畅通，方便救援人员联系。',
                    ),
                ],
            },
        ],
        helplineIds: ['emergency', 'mobile-emergency'],
        sources: ['Hong Kong Government (info.gov.hk)', 'Green Power (greenpower.org.hk)'],
    },
    {
        id: 'hiking',
        group: 'outdoor',
        title: defineText('Hiking', '遠足', '徒步'),
        summary: defineText(
            'Plan for heat, daylight and patchy signal',
            '為酷熱、天黑和訊號不穩作好準備',
            '为酷热、天黑和信号不稳作好准备',
        ),
        sections: [
            {
                heading: defineText('Before you go', '出發前', '出发前'),
                points: [
                    defineText(
                        'Check the weather. Postpone in very hot weather, thunderstorms, heavy rain or a typhoon.',
                        '查看天氣。酷熱、雷暴、大雨或颱風時應改期。',
                        '查看天气。酷热、雷暴、大雨或台风时应改期。',
                    ),
                    defineText(
                        'Choose a maintained trail that suits the slowest person, and plan to finish well before sunset.',
                        '選擇有保養、適合最慢隊員的山徑，預留時間在日落前完成。',
                        '选择有保养、适合最慢队员的山径，预留时间在日落前完成。',
                    ),
                    defineText(
                        'Tell someone your route and finishing time, and start hiker tracking.',
                        '把路線和預計完成時間告訴親友，並開啟遠足追蹤。',
                        '把路线和预计完成时间告诉亲友，并开启徒步追踪。',
                    ),
                    defineText(
                        'Carry more water than you expect to need, food, a torch, a whistle, a rain jacket and a power bank.',
                        '帶備充足有餘的食水、食物、電筒、哨子、雨衣和外置充電器。',
                        '带备充足有余的饮用水、食物、手电筒、哨子、雨衣和充电宝。',
                    ),
                ],
            },
            {
                heading: defineText('On the trail', '途中', '途中'),
                points: [
                    defineText(
                        'Note each distance post. They stand about 500 m apart on the main trails.',
                        '留意沿途的標距柱，主要山徑約每 500 米有一支。',
                        '留意沿途的标距柱，主要山径约每 500 米有一支。',
                    ),
                    defineText(
                        'Many ridges have no shade. Rest and drink often, and turn back if anyone feels unwell.',
                        '很多山脊沒有樹蔭。要經常休息和喝水，有人不適就折返。',
                        '很多山脊没有树荫。要经常休息和喝水，有人不适就折返。',
                    ),
                    defineText(
                        'Obey warning signs, and keep back from cliff edges and waterfalls when taking photos.',
                        '遵從警告牌指示，拍照時遠離崖邊和瀑布。',
                        '遵从警告牌指示，拍照时远离崖边和瀑布。',
                    ),
                    defineText(
                        'Keep food out of sight of monkeys and wild pigs, and give snakes and cattle room.',
                        '不要讓猴子和野豬看見食物，與蛇和牛保持距離。',
                        '不要让猴子和野猪看见食物，与蛇和牛保持距离。',
                    ),
                ],
            },
        ],
        helplineIds: ['emergency', 'mobile-emergency'],
        sources: [],
    },
    {
        id: 'hill-fire',
        group: 'outdoor',
        title: defineText('Hill fire', '山火', '山火'),
        summary: defineText(
            'Most likely on dry autumn and winter days',
            '秋冬乾燥日子最常發生',
            '秋冬干燥日子最常发生',
        ),
        sections: [
            {
                heading: defineText(
                    'If you see fire or smell smoke',
                    '如看見火或聞到煙味',
                    '如看见火或闻到烟味',
                ),
                points: [
                    defineText(
                        'Turn back at once, even if the fire looks far away.',
                        '即使火場看似很遠，也要立即折返。',
                        '即使火场看似很远，也要立即折返。',
                    ),
                    defineText(
                        'Fire climbs quickly. Move sideways across the slope if you can, out of its path.',
                        '山火向上蔓延得很快。盡量橫向離開，避開火勢蔓延的方向。',
                        '山火向上蔓延得很快。尽量横向离开，避开火势蔓延的方向。',
                    ),
                    defineText(
                        'Keep to existing paths and out of thick scrub and long grass.',
                        '沿現有山徑逃生，避開茂密的灌木和草叢。',
                        '沿现有山径逃生，避开茂密的灌木和草丛。',
                    ),
                    defineText(
                        'Call 999 with your position. Do not fight the fire.',
                        '致電 999 報告位置，不要自行撲救。',
                        '拨打 999 报告位置，不要自行扑救。',
                    ),
                ],
            },
            {
                heading: defineText('Prevent one', '預防山火', '预防山火'),
                points: [
                    defineText(
                        'Light fires only at barbecue sites and campsites, and put them out fully.',
                        '只在指定燒烤場和營地生火，離開前徹底弄熄。',
                        '只在指定烧烤场和营地生火，离开前彻底弄熄。',
                    ),
                    defineText(
                        'When sweeping graves, do not burn weeds or rubbish, and leave nothing alight.',
                        '掃墓時不要焚燒雜草或垃圾，不要留下火種。',
                        '扫墓时不要焚烧杂草或垃圾，不要留下火种。',
                    ),
                ],
            },
        ],
        helplineIds: ['emergency'],
        sources: ['Fire Services Department (hkfsd.gov.hk)'],
    },
];
