import { defineText } from '../defineText';
import type { UnrankedGuide } from './unrankedGuide';

export const DAILY_GUIDES: UnrankedGuide[] = [
    {
        id: 'fire',
        group: 'daily',
        title: defineText('Fire in a building', '樓宇火警', '楼宇火警'),
        summary: defineText(
            'When to leave, when to stay, and what to take',
            '何時逃生、何時留下、要帶甚麼',
            '何时逃生、何时留下、要带什么',
        ),
        sections: [
            {
                heading: defineText('If the fire is in your flat', '如單位內起火', '如住所内起火'),
                points: [
                    defineText(
                        'Get everyone out and close the doors behind you.',
                        '叫所有人離開，並隨手關門。',
                        '叫所有人离开，并随手关门。',
                    ),
                    defineText(
                        'Take your phone, keys and a wet towel if they are at hand. Leave valuables.',
                        '如就在手邊，帶上手機、鎖匙和濕毛巾。不要收拾財物。',
                        '如就在手边，带上手机、钥匙和湿毛巾。不要收拾财物。',
                    ),
                    defineText(
                        'Break the alarm glass in the corridor and go down the nearest stairs. Never use the lift.',
                        '打破走廊的警鐘玻璃，沿最近的樓梯離開。切勿使用升降機。',
                        '打破走廊的警钟玻璃，沿最近的楼梯离开。切勿使用电梯。',
                    ),
                    defineText(
                        'Call 999 once you are safe.',
                        '到達安全地方後致電 999。',
                        '到达安全地方后拨打 999。',
                    ),
                ],
            },
            {
                heading: defineText('If smoke blocks the way', '如濃煙阻擋去路', '如浓烟阻挡去路'),
                points: [
                    defineText(
                        'Do not enter a smoky staircase. Try another one, or go back into your flat if it is safe.',
                        '不要進入有煙的樓梯。改用另一條樓梯，或在安全情況下返回單位。',
                        '不要进入有烟的楼梯。改用另一条楼梯，或在安全情况下返回住所。',
                    ),
                    defineText(
                        'Close the door and seal the gaps with wet towels or tape.',
                        '關上門，用濕毛巾或膠紙封住縫隙。',
                        '关上门，用湿毛巾或胶带封住缝隙。',
                    ),
                    defineText(
                        'Call 999 with your block, floor and flat, and signal from a window. Do not jump.',
                        '致電 999，說出座數、樓層和單位，並在窗口示意。不要跳下。',
                        '拨打 999，说出座数、楼层和房号，并在窗口示意。不要跳下。',
                    ),
                ],
            },
            {
                heading: defineText('Prepare now', '平日準備', '平日准备'),
                points: [
                    defineText(
                        'Walk every escape route with your family and agree where to meet.',
                        '與家人走一遍各條逃生路線，約定集合地點。',
                        '与家人走一遍各条逃生路线，约定集合地点。',
                    ),
                    defineText(
                        'Keep smoke doors shut and corridors clear.',
                        '保持防煙門關閉、走廊暢通。',
                        '保持防烟门关闭、走廊畅通。',
                    ),
                ],
            },
        ],
        helplineIds: ['emergency'],
        sources: [
            'Fire Services Department (hkfsd.gov.hk)',
            'Hospital Authority (hadps.ha.org.hk)',
        ],
    },
    {
        id: 'home',
        group: 'daily',
        title: defineText('Safety at home', '家居安全', '家居安全'),
        summary: defineText(
            'Gas leaks, electricity, windows and burglary',
            '氣體洩漏、電力、窗戶及防盜',
            '燃气泄漏、电力、窗户及防盗',
        ),
        sections: [
            {
                heading: defineText('If you smell gas', '如聞到氣體味', '如闻到燃气味'),
                points: [
                    defineText(
                        'Use no flame, switch or phone inside the flat. A spark can cause an explosion.',
                        '不要在單位內點火、開關電掣或使用電話，火花可引致爆炸。',
                        '不要在住所内点火、开关电器或使用电话，火花可引致爆炸。',
                    ),
                    defineText(
                        'If it is safe, turn off the gas and open the windows.',
                        '在安全情況下關閉氣掣，打開窗戶。',
                        '在安全情况下关闭气阀，打开窗户。',
                    ),
                    defineText(
                        'Knock to warn neighbours; do not ring the bell. Call 999 from outside.',
                        '拍門通知鄰居，不要按門鈴。到室外才致電 999。',
                        '拍门通知邻居，不要按门铃。到室外才拨打 999。',
                    ),
                ],
            },
            {
                heading: defineText('Prevent accidents', '預防意外', '预防意外'),
                points: [
                    defineText(
                        'Do not overload sockets or chain extension boards together.',
                        '不要讓插座負荷過重，也不要串連拖板。',
                        '不要让插座负荷过重，也不要串联插线板。',
                    ),
                    defineText(
                        'Charge batteries where you can see them, away from the door. Stop using one that swells.',
                        '在看得見而且遠離大門的地方為電池充電。電池發脹就要停用。',
                        '在看得见而且远离大门的地方为电池充电。电池发胀就要停用。',
                    ),
                    defineText(
                        'Fit and lock window grilles if children live or visit. Keep furniture away from windows.',
                        '家中有兒童要安裝並鎖好窗花，窗邊不要放可攀爬的家具。',
                        '家中有儿童要安装并锁好防护窗，窗边不要放可攀爬的家具。',
                    ),
                ],
            },
            {
                heading: defineText('Keep burglars out', '防止爆竊', '防止入室盗窃'),
                points: [
                    defineText(
                        'Lock the door, gate and windows, especially while scaffolding is up.',
                        '鎖好大門、鐵閘和窗戶，大廈搭棚期間尤其要小心。',
                        '锁好大门、铁闸和窗户，大厦搭棚期间尤其要小心。',
                    ),
                    defineText(
                        'Check a caller’s identity with the management office before you open the gate.',
                        '開閘前先向管理處核實訪客身份。',
                        '开闸前先向管理处核实访客身份。',
                    ),
                    defineText(
                        'If you find signs of a break-in, stay outside, touch nothing and call 999.',
                        '如發現被爆竊，留在屋外，不要觸碰任何物件，並致電 999。',
                        '如发现被入室盗窃，留在屋外，不要触碰任何物件，并拨打 999。',
                    ),
                ],
            },
        ],
        helplineIds: ['emergency', 'police-hotline'],
        sources: ['Fire Services Department (hkfsd.gov.hk)'],
    },
    {
        id: 'scams',
        group: 'daily',
        title: defineText('Phone and online scams', '電話及網上騙案', '电话及网上骗案'),
        summary: defineText(
            'Spot a scam, and act fast if you have paid',
            '識破騙局，付款後盡快補救',
            '识破骗局，付款后尽快补救',
        ),
        sections: [
            {
                heading: defineText('Warning signs', '可疑跡象', '可疑迹象'),
                points: [
                    defineText(
                        'An “official” says that you are under investigation and asks for money or bank passwords.',
                        '自稱官員的人指你涉案，要求交出款項或銀行密碼。',
                        '自称官员的人指你涉案，要求交出款项或银行密码。',
                    ),
                    defineText(
                        '“Customer service” offers to cancel a charge that you never agreed to.',
                        '自稱客戶服務員，聲稱要替你取消從未申請的收費。',
                        '自称客户服务员，声称要替你取消从未申请的收费。',
                    ),
                    defineText(
                        'A relative with a new number needs money now. Voices and video can be faked.',
                        '親友用新號碼聯絡，急着要錢。聲音和影像都可以偽造。',
                        '亲友用新号码联络，急着要钱。声音和影像都可以伪造。',
                    ),
                    defineText(
                        'A job or investment promises easy returns, but you must pay first.',
                        '工作或投資聲稱回報豐厚，卻要你先付款。',
                        '工作或投资声称回报丰厚，却要你先付款。',
                    ),
                ],
            },
            {
                heading: defineText('Before you pay', '付款之前', '付款之前'),
                points: [
                    defineText(
                        'Hang up. Call back on a number that you find yourself.',
                        '先掛線，再用自己查到的號碼回電核實。',
                        '先挂断，再用自己查到的号码回电核实。',
                    ),
                    defineText(
                        'Never share a one-time code, or open a payment link in a message.',
                        '切勿透露一次性密碼，也不要開啟訊息內的付款連結。',
                        '切勿透露一次性密码，也不要打开信息内的付款链接。',
                    ),
                    defineText(
                        'Unsure? Call the Anti-Scam Helpline on 18222, at any hour.',
                        '有懷疑，隨時致電防騙易熱線 18222。',
                        '有怀疑，随时拨打防骗易热线 18222。',
                    ),
                ],
            },
            {
                heading: defineText('If you have paid', '如已付款', '如已付款'),
                points: [
                    defineText(
                        'Call your bank at once to stop the payment, then change your passwords.',
                        '立即聯絡銀行要求止付，然後更改密碼。',
                        '立即联系银行要求止付，然后更改密码。',
                    ),
                    defineText(
                        'Keep the messages and transfer records, and report it at a police station.',
                        '保留訊息和轉帳記錄，到警署報案。',
                        '保留信息和转账记录，到警署报案。',
                    ),
                    defineText(
                        'Ignore anyone who offers to recover the money for a fee.',
                        '不要相信聲稱可收費代你追回款項的人。',
                        '不要相信声称可收费代你追回款项的人。',
                    ),
                ],
            },
        ],
        helplineIds: ['anti-scam', 'police-hotline'],
        sources: [],
    },
];
