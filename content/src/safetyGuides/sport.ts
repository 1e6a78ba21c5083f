import { defineText } from '../defineText';
import type { UnrankedGuide } from './unrankedGuide';

export const SPORT_GUIDES: UnrankedGuide[] = [
    {
        id: 'cycling',
        group: 'outdoor',
        title: defineText('Cycling', '踏單車', '骑行'),
        summary: defineText(
            'Rules for cycle tracks and roads',
            '單車徑及道路守則',
            '自行车道及道路守则',
        ),
        sections: [
            {
                heading: defineText('Before you ride', '出發前', '出发前'),
                points: [
                    defineText(
                        'Test both brakes and the tyres, on a rented bike too. Wear a helmet.',
                        '檢查前後煞車和車呔，租來的單車也一樣。戴上頭盔。',
                        '检查前后刹车和轮胎，租来的自行车也一样。戴上头盔。',
                    ),
                    defineText(
                        'After dark or in poor visibility, show a white light in front and a red light behind.',
                        '天黑或能見度低時，車頭亮白燈，車尾亮紅燈。',
                        '天黑或能见度低时，车头亮白灯，车尾亮红灯。',
                    ),
                ],
            },
            {
                heading: defineText('On the way', '途中', '途中'),
                points: [
                    defineText(
                        'Use the cycle track where there is one. Keep left, in single file.',
                        '有單車徑就要使用。靠左，排成單行前進。',
                        '有自行车道就要使用。靠左，排成一列前进。',
                    ),
                    defineText(
                        'Obey traffic lights and signs. Get off and push at pedestrian crossings.',
                        '遵守交通燈和標誌，在行人過路處下車推行。',
                        '遵守交通灯和标志，在行人过路处下车推行。',
                    ),
                    defineText(
                        'Riding on the pavement and carrying a passenger are offences.',
                        '在行人路上踏單車屬違法，用單車載人亦屬違法。',
                        '在人行道上骑行属违法，骑车载人也属违法。',
                    ),
                    defineText(
                        'Slow down before slopes, subways and bollards, and watch for children.',
                        '落斜、進入隧道或駛近護柱前減速，並留意兒童。',
                        '下坡、进入隧道或驶近护柱前减速，并留意儿童。',
                    ),
                ],
            },
            {
                heading: defineText('After a crash', '發生意外後', '发生意外后'),
                points: [
                    defineText(
                        'Warn other riders and call 999 if anyone is hurt. Do not move someone with neck or back pain unless they are in danger.',
                        '警告其他踏單車的人，有人受傷就致電 999。除非身處險境，不要移動頸或背部疼痛的傷者。',
                        '警告其他骑行人士，有人受伤就拨打 999。除非身处险境，不要移动颈或背部疼痛的伤者。',
                    ),
                ],
            },
        ],
        helplineIds: ['emergency'],
        sources: ['Hong Kong Police Force (police.gov.hk)', 'Hong Kong Government (news.gov.hk)'],
    },
    {
        id: 'water',
        group: 'outdoor',
        title: defineText('Beaches and water sports', '海灘及水上活動', '海滩及水上活动'),
        summary: defineText(
            'Swim where there are lifeguards, and know the flags',
            '在有救生員的地方游泳，認識旗號',
            '在有救生员的地方游泳，认识旗号',
        ),
        sections: [
            {
                heading: defineText('Before you go in', '下水前', '下水前'),
                points: [
                    defineText(
                        'Swim at a beach with lifeguards on duty, inside the marked area. Remote beaches such as Tai Long Wan in Sai Kung have none.',
                        '只在有救生員當值的泳灘範圍內游泳。西貢大浪灣等偏遠海灘沒有救生員。',
                        '只在有救生员当值的泳滩范围内游泳。西贡大浪湾等偏远海滩没有救生员。',
                    ),
                    defineText(
                        'Stay out when the red flag or the shark flag is up, and in thunderstorms or swells.',
                        '懸掛紅旗或鯊魚旗、有雷暴或湧浪時不要下水。',
                        '悬挂红旗或鲨鱼旗、有雷暴或涌浪时不要下水。',
                    ),
                    defineText(
                        'Never swim alone or after alcohol. Keep children within arm’s reach.',
                        '不要獨自或酒後游泳。兒童要在伸手可及的範圍內。',
                        '不要独自或酒后游泳。儿童要在伸手可及的范围内。',
                    ),
                    defineText(
                        'Wear a life jacket on a kayak or paddleboard. Do not jump into stream pools.',
                        '划獨木舟或直立板要穿救生衣。不要跳入石澗水潭。',
                        '划独木舟或桨板要穿救生衣。不要跳入石涧水潭。',
                    ),
                ],
            },
            {
                heading: defineText('If there is trouble', '遇險時', '遇险时'),
                points: [
                    defineText(
                        'If a current pulls you out, float on your back and wave. Then swim along the shore, not against the current.',
                        '如被水流帶離岸邊，先仰浮並揮手求救，再沿海岸方向游，不要逆流。',
                        '如被水流带离岸边，先仰浮并挥手求救，再沿海岸方向游，不要逆流。',
                    ),
                    defineText(
                        'If someone else is in trouble, shout for a lifeguard, call 999 and throw something that floats. Do not go in.',
                        '見人遇溺，呼喚救生員、致電 999 並拋出浮物，不要下水。',
                        '见人溺水，呼唤救生员、拨打 999 并抛出浮物，不要下水。',
                    ),
                ],
            },
        ],
        helplineIds: ['emergency', 'vessel-traffic'],
        sources: [],
    },
];
