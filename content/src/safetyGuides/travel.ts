import { defineText } from '../defineText';
import type { UnrankedGuide } from './unrankedGuide';

export const TRAVEL_GUIDES: UnrankedGuide[] = [
    {
        id: 'before-a-trip',
        group: 'travel',
        title: defineText('Before a trip', '外遊之前', '外游之前'),
        summary: defineText(
            'Alerts, documents, insurance and contacts',
            '警示、證件、保險及聯絡方法',
            '警示、证件、保险及联系方式',
        ),
        sections: [
            {
                heading: defineText('When you book', '預訂時', '预订时'),
                points: [
                    defineText(
                        'Check the Outbound Travel Alert for each stop. A place with no alert can still have risks.',
                        '查看每個目的地的外遊警示。沒有警示不代表沒有風險。',
                        '查看每个目的地的外游警示。没有警示不代表没有风险。',
                    ),
                    defineText(
                        'Check visa rules and your passport. Many places ask for six months of validity.',
                        '查核簽證要求和護照有效期，很多地方要求最少六個月。',
                        '查核签证要求和护照有效期，很多地方要求最少六个月。',
                    ),
                    defineText(
                        'Buy insurance that covers treatment, evacuation and the activities that you plan.',
                        '購買涵蓋醫療、緊急運送及計劃中活動的旅遊保險。',
                        '购买涵盖医疗、紧急运送及计划中活动的旅游保险。',
                    ),
                ],
            },
            {
                heading: defineText('Before you leave', '出發前', '出发前'),
                points: [
                    defineText(
                        'Register your trip with the Immigration Department’s Registration of Outbound Travel Information.',
                        '使用入境事務處的「外遊提示登記服務」登記行程。',
                        '使用入境事务处的“外游提示登记服务”登记行程。',
                    ),
                    defineText(
                        'Leave your itinerary with family. Keep copies of your passport apart from the original.',
                        '把行程留給家人。護照副本要與正本分開存放。',
                        '把行程留给家人。护照副本要与正本分开存放。',
                    ),
                    defineText(
                        'Save +852 1868, your insurer’s number and the local emergency number.',
                        '儲存 +852 1868、保險公司和當地的緊急電話號碼。',
                        '保存 +852 1868、保险公司和当地的紧急电话号码。',
                    ),
                    defineText(
                        'Carry medicines in their own packaging with the prescription, and check that they are allowed.',
                        '藥物連原裝包裝和處方一併攜帶，並查明當地是否准許入境。',
                        '药物连原装包装和处方一并携带，并查明当地是否准许入境。',
                    ),
                    defineText(
                        'Never carry a bag or parcel across a border for someone else.',
                        '切勿替他人攜帶行李或包裹過關。',
                        '切勿替他人携带行李或包裹过关。',
                    ),
                ],
            },
        ],
        helplineIds: ['residents-abroad', 'immigration'],
        sources: [],
    },
    {
        id: 'theft-abroad',
        group: 'travel',
        title: defineText(
            'Theft and lost documents abroad',
            '在外地被竊或遺失證件',
            '在外地被窃或遗失证件',
        ),
        summary: defineText(
            'Replace a passport and protect your money',
            '補領護照，保障財物',
            '补领护照，保障财物',
        ),
        sections: [
            {
                heading: defineText('If your passport is gone', '如遺失護照', '如遗失护照'),
                points: [
                    defineText(
                        'Report it to the local police and ask for a written report.',
                        '向當地警方報案，並索取報案證明。',
                        '向当地警方报案，并索取报案证明。',
                    ),
                    defineText(
                        'Call +852 1868, at any hour, or the nearest Chinese embassy or consulate, about a replacement travel document.',
                        '隨時致電 +852 1868，或聯絡最近的中國使領館，查詢如何補領旅行證件。',
                        '随时拨打 +852 1868，或联系最近的中国使领馆，查询如何补领旅行证件。',
                    ),
                    defineText(
                        'Tell your airline if you may miss your flight.',
                        '如可能趕不上航班，通知航空公司。',
                        '如可能赶不上航班，通知航空公司。',
                    ),
                ],
            },
            {
                heading: defineText(
                    'If your wallet or phone is gone',
                    '如遺失錢包或手機',
                    '如遗失钱包或手机',
                ),
                points: [
                    defineText(
                        'Freeze your cards and SIM, and lock the phone from another device.',
                        '凍結銀行卡和電話卡，並用另一部裝置鎖上手機。',
                        '冻结银行卡和电话卡，并用另一台设备锁定手机。',
                    ),
                    defineText(
                        'Keep the police report and receipts for your insurer.',
                        '保留報案證明和收據，以便向保險公司索償。',
                        '保留报案证明和收据，以便向保险公司索赔。',
                    ),
                ],
            },
            {
                heading: defineText('Lower the risk', '減低風險', '减低风险'),
                points: [
                    defineText(
                        'Wear your bag zipped and in front. Keep a spare card somewhere else.',
                        '袋要拉好並放在身前。後備銀行卡分開存放。',
                        '包要拉好并放在身前。后备银行卡分开存放。',
                    ),
                    defineText(
                        'Be wary of strangers who crowd or distract you. If threatened, hand things over.',
                        '提防刻意擠近或引開你注意的陌生人。如受威脅，交出財物，安全為上。',
                        '提防刻意挤近或引开你注意的陌生人。如受威胁，交出财物，安全为上。',
                    ),
                ],
            },
        ],
        helplineIds: ['residents-abroad', 'consular-protection'],
        sources: [],
    },
];
