import { defineText } from '../defineText';
import type { UnrankedGuide } from './unrankedGuide';

const OBSERVATORY = 'Hong Kong Observatory (hko.gov.hk)';

export const WEATHER_GUIDES: UnrankedGuide[] = [
    {
        id: 'typhoon',
        group: 'weather',
        title: defineText('Typhoon', '颱風', '台风'),
        summary: defineText(
            'What to do at each signal, from No. 1 to No. 10',
            '一號至十號風球的應對方法',
            '一号至十号风球的应对方法',
        ),
        sections: [
            {
                heading: defineText('Signals No. 1 and No. 3', '一號及三號信號', '一号及三号信号'),
                points: [
                    defineText(
                        'Rethink hikes and boat trips. Stay away from the shore: swells arrive before the wind.',
                        '重新考慮遠足和出海計劃。遠離岸邊，湧浪會比強風先到。',
                        '重新考虑徒步和出海计划。远离岸边，涌浪会比强风先到。',
                    ),
                    defineText(
                        'Bring in pots and laundry racks, and clear drains.',
                        '收回花盆和晾衣架，清理去水渠。',
                        '收回花盆和晾衣架，清理排水口。',
                    ),
                    defineText(
                        'Charge phones, and keep water, food, medicine and a torch at home.',
                        '為手機充電，在家備妥食水、食物、藥物和電筒。',
                        '为手机充电，在家备妥饮用水、食物、药物和手电筒。',
                    ),
                ],
            },
            {
                heading: defineText(
                    'Signals No. 8, 9 and 10',
                    '八號、九號及十號信號',
                    '八号、九号及十号信号',
                ),
                points: [
                    defineText(
                        'Get home before ferries and buses stop. If you cannot, stay in a solid building.',
                        '在渡輪和巴士停駛前回家。如趕不及，留在堅固的建築物內。',
                        '在渡轮和巴士停驶前回家。如赶不及，留在坚固的建筑物内。',
                    ),
                    defineText(
                        'Lock windows and keep away from those that face the wind.',
                        '鎖好窗戶，遠離當風的窗。',
                        '锁好窗户，远离当风的窗。',
                    ),
                    defineText(
                        'Leave low-lying coastal homes early. A storm surge can flood them.',
                        '沿岸低窪地區可能受風暴潮淹浸，居民應及早撤離。',
                        '沿岸低洼地区可能受风暴潮淹浸，居民应及早撤离。',
                    ),
                    defineText(
                        'A sudden calm may be the eye. Stay inside, because the wind will return.',
                        '風勢突然平靜可能是風眼經過。烈風會再來，要留在室內。',
                        '风势突然平静可能是风眼经过。烈风会再来，要留在室内。',
                    ),
                ],
            },
            {
                heading: defineText('Afterwards', '風暴過後', '风暴过后'),
                points: [
                    defineText(
                        'Stay indoors until the wind eases. Keep clear of fallen cables, damaged trees and scaffolding.',
                        '風勢緩和前留在室內。遠離墮下的電線、受損的樹木和棚架。',
                        '风势缓和前留在室内。远离掉落的电线、受损的树木和棚架。',
                    ),
                ],
            },
        ],
        helplineIds: ['emergency', 'home-affairs'],
        sources: [OBSERVATORY],
    },
    {
        id: 'rainstorm',
        group: 'weather',
        title: defineText('Rainstorm and flooding', '暴雨及水浸', '暴雨及积水'),
        summary: defineText(
            'Amber, red and black rain, flash floods and lightning',
            '黃、紅、黑雨，山洪及雷暴',
            '黄、红、黑雨，山洪及雷暴',
        ),
        sections: [
            {
                heading: defineText('In town', '在市區', '在市区'),
                points: [
                    defineText(
                        'Amber: expect flooding in low-lying places. Red: put off journeys. Black: stay where you are if it is safe.',
                        '黃雨：低窪地區可能水浸。紅雨：押後行程。黑雨：留在安全的地方。',
                        '黄雨：低洼地区可能积水。红雨：推迟行程。黑雨：留在安全的地方。',
                    ),
                    defineText(
                        'Leave basements, underground car parks and subways if water starts to enter.',
                        '地庫、地下停車場或行人隧道開始入水，就要立即離開。',
                        '地库、地下停车场或行人隧道开始入水，就要立即离开。',
                    ),
                    defineText(
                        'Do not walk or drive through floodwater.',
                        '不要步行或駕車穿越水浸地方。',
                        '不要步行或驾车穿越积水路段。',
                    ),
                ],
            },
            {
                heading: defineText('Near a stream', '在溪澗附近', '在溪涧附近'),
                points: [
                    defineText(
                        'Fast, muddy water warns of a flash flood. Climb away from the stream at once.',
                        '水流變急、變濁是山洪的先兆，要立即離開溪澗，走向高處。',
                        '水流变急、变浊是山洪的先兆，要立即离开溪涧，走向高处。',
                    ),
                    defineText(
                        'Do not shelter under a bridge, cross a flooded one, or enter a drainage channel.',
                        '不要在橋底避雨，不要橫過被淹的橋，也不要進入排水道。',
                        '不要在桥底避雨，不要横过被淹的桥，也不要进入排水道。',
                    ),
                ],
            },
            {
                heading: defineText('In a thunderstorm', '雷暴期間', '雷暴期间'),
                points: [
                    defineText(
                        'Get out of the water and go into a building.',
                        '離開水面，進入建築物。',
                        '离开水面，进入建筑物。',
                    ),
                    defineText(
                        'Come down from peaks and ridges. Keep away from trees, masts and metal railings.',
                        '離開山頂和山脊，遠離樹木、桅杆和金屬欄杆。',
                        '离开山顶和山脊，远离树木、桅杆和金属栏杆。',
                    ),
                ],
            },
        ],
        helplineIds: ['emergency', 'home-affairs'],
        sources: [OBSERVATORY, 'Hong Kong Red Cross (via fhss.polyu.edu.hk)'],
    },
    {
        id: 'landslip',
        group: 'weather',
        title: defineText('Landslip', '山泥傾瀉', '山泥倾泻'),
        summary: defineText(
            'Keep clear of slopes during and after heavy rain',
            '大雨期間及雨後遠離斜坡',
            '大雨期间及雨后远离斜坡',
        ),
        sections: [
            {
                heading: defineText('When the warning is in force', '警告生效時', '警告生效时'),
                points: [
                    defineText(
                        'Keep away from steep slopes and retaining walls. Do not wait for a bus below one.',
                        '遠離陡峭斜坡和擋土牆，不要在斜坡下候車。',
                        '远离陡峭斜坡和挡土墙，不要在斜坡下候车。',
                    ),
                    defineText(
                        'Avoid hill roads, and roads with landslip warning signs.',
                        '避免駛經山路或設有山泥傾瀉警告牌的道路。',
                        '避免驶经山路或设有山泥倾泻警告牌的道路。',
                    ),
                    defineText(
                        'Stay at home or in a safe shelter. Leave at once if officials tell you to.',
                        '留在家中或安全的地方。如接獲撤離通知，立即離開。',
                        '留在家中或安全的地方。如接获撤离通知，立即离开。',
                    ),
                ],
            },
            {
                heading: defineText('Signs of danger', '危險跡象', '危险迹象'),
                points: [
                    defineText(
                        'Soil or rocks are falling, or trees have begun to lean.',
                        '有泥石滾下，或樹木開始傾斜。',
                        '有泥石滚下，或树木开始倾斜。',
                    ),
                    defineText(
                        'New cracks or bulges appear in a slope, wall or road.',
                        '斜坡、牆身或路面出現新裂縫或隆起。',
                        '斜坡、墙身或路面出现新裂缝或隆起。',
                    ),
                    defineText(
                        'Water from the slope turns muddy or suddenly increases.',
                        '斜坡流出的水變得混濁或突然增多。',
                        '斜坡流出的水变得混浊或突然增多。',
                    ),
                ],
            },
            {
                heading: defineText('If you see one', '如遇上山泥傾瀉', '如遇上山泥倾泻'),
                points: [
                    defineText(
                        'Move away to the side, warn others and call 999.',
                        '向兩旁走避，警告其他人，並致電 999。',
                        '向两旁走避，警告其他人，并拨打 999。',
                    ),
                    defineText(
                        'Do not climb over the debris. More may follow.',
                        '不要攀越塌下的泥石，斜坡可能再次倒塌。',
                        '不要攀越塌下的泥石，斜坡可能再次倒塌。',
                    ),
                ],
            },
        ],
        helplineIds: ['emergency', 'government'],
        sources: [OBSERVATORY],
    },
];
