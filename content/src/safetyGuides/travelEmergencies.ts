import { defineText } from '../defineText';
import type { UnrankedGuide } from './unrankedGuide';

export const TRAVEL_EMERGENCY_GUIDES: UnrankedGuide[] = [
    {
        id: 'earthquake',
        group: 'travel',
        title: defineText('Earthquake and tsunami', '地震及海嘯', '地震及海啸'),
        summary: defineText(
            'Drop, cover and hold on, then leave the coast',
            '趴下、掩護、抓緊，然後遠離海岸',
            '趴下、掩护、抓紧，然后远离海岸',
        ),
        sections: [
            {
                heading: defineText('While the ground shakes', '震動期間', '震动期间'),
                points: [
                    defineText(
                        'Indoors: drop, cover your head under a strong table, and hold on. Keep away from windows.',
                        '在室內：趴下，躲在堅固的桌下保護頭部，並抓緊桌腳。遠離窗戶。',
                        '在室内：趴下，躲在坚固的桌下保护头部，并抓紧桌脚。远离窗户。',
                    ),
                    defineText(
                        'Outdoors: move away from buildings, signs, slopes and cables.',
                        '在室外：遠離建築物、招牌、斜坡和電線。',
                        '在室外：远离建筑物、招牌、斜坡和电线。',
                    ),
                ],
            },
            {
                heading: defineText('When it stops', '震動停止後', '震动停止后'),
                points: [
                    defineText(
                        'Expect aftershocks. Put on shoes and leave a damaged building by the stairs, not the lift.',
                        '提防餘震。穿上鞋，經樓梯離開受損的建築物，不要乘搭升降機。',
                        '提防余震。穿上鞋，经楼梯离开受损的建筑物，不要乘坐电梯。',
                    ),
                    defineText(
                        'If trapped, cover your mouth and tap on a pipe or use a whistle.',
                        '如被困，掩住口鼻，敲打喉管或吹哨求救。',
                        '如被困，掩住口鼻，敲打管道或吹哨求救。',
                    ),
                    defineText(
                        'Text your family. Abroad, call +852 1868 if you need help.',
                        '用短訊向家人報平安。身在外地如需協助，致電 +852 1868。',
                        '用短信向家人报平安。身在外地如需协助，拨打 +852 1868。',
                    ),
                ],
            },
            {
                heading: defineText('Near the sea', '如在海邊', '如在海边'),
                points: [
                    defineText(
                        'After strong shaking, go inland or uphill without waiting for a warning. If there is no time, climb a tall concrete building.',
                        '強烈震動後，不要等警告，立即前往內陸或高地。如來不及，登上鋼筋混凝土大廈的高層。',
                        '强烈震动后，不要等警告，立即前往内陆或高地。如来不及，登上钢筋混凝土大厦的高层。',
                    ),
                    defineText(
                        'More waves can follow. Stay away until the warning is cancelled.',
                        '海嘯可能接連而來，警告取消前不要返回。',
                        '海啸可能接连而来，警告取消前不要返回。',
                    ),
                ],
            },
        ],
        helplineIds: ['residents-abroad', 'consular-protection'],
        sources: ['Hong Kong Observatory, tsunami warning (weather.gov.hk)'],
    },
    {
        id: 'crowd-attack',
        group: 'travel',
        title: defineText('Attack or crush in a crowd', '人群中遇襲或擠迫', '人群中遇袭或挤迫'),
        summary: defineText('Run, hide, report', '閃、避、求', '闪、避、求'),
        sections: [
            {
                heading: defineText('In an attack', '遇上襲擊', '遇上袭击'),
                points: [
                    defineText(
                        'Run: leave by a safe route, away from the attacker. Drop your belongings and do not stop to film.',
                        '閃：循安全路線遠離襲擊者。放下財物，不要停下拍攝。',
                        '闪：循安全路线远离袭击者。放下财物，不要停下拍摄。',
                    ),
                    defineText(
                        'Hide: if you cannot leave, get behind something solid, block the door and silence your phone.',
                        '避：如無法離開，躲在堅固物件後面，堵住門口，把手機調至靜音。',
                        '避：如无法离开，躲在坚固物件后面，堵住门口，把手机调至静音。',
                    ),
                    defineText(
                        'Report: once safe, call 999 or the local emergency number. Say where, how many, and what weapons.',
                        '求：安全後致電 999 或當地緊急電話，說出地點、人數和武器。',
                        '求：安全后拨打 999 或当地紧急电话，说出地点、人数和武器。',
                    ),
                    defineText(
                        'When police arrive, keep your hands visible and do as they say.',
                        '警察到場時，讓他們看見你的雙手，並聽從指示。',
                        '警察到场时，让他们看见你的双手，并听从指示。',
                    ),
                ],
            },
            {
                heading: defineText('In a dense crowd', '人群過度擠迫', '人群过度挤迫'),
                points: [
                    defineText(
                        'Note the exits when you arrive. Leave as soon as you cannot move freely.',
                        '到場時先認清出口。一旦不能自由走動，就要盡快離開。',
                        '到场时先认清出口。一旦不能自由走动，就要尽快离开。',
                    ),
                    defineText(
                        'Stay on your feet, with your arms in front of your chest. Do not bend to pick things up.',
                        '保持站立，雙臂護在胸前。不要彎身拾物。',
                        '保持站立，双臂护在胸前。不要弯身拾物。',
                    ),
                    defineText(
                        'Move with the crowd and edge sideways, away from walls and barriers.',
                        '順着人流逐步向旁邊移動，避開牆壁和欄杆。',
                        '顺着人流逐步向旁边移动，避开墙壁和栏杆。',
                    ),
                ],
            },
        ],
        helplineIds: ['emergency', 'residents-abroad'],
        sources: [],
    },
];
