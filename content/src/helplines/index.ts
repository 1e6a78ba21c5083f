import type { HelplineGroup, LocalizedText, StoredHelpline } from '@waypost/common';

import { assignRanks } from '../assignRanks';
import { defineText } from '../defineText';

type UnrankedHelpline = Omit<StoredHelpline, 'rank'>;

function defineHelpline(
    group: HelplineGroup,
    id: string,
    phone: string,
    name: LocalizedText,
    note: LocalizedText | null,
): UnrankedHelpline {
    return { id, group, phone, name, note, channel: 'call' };
}

const OPEN_ALL_DAY = defineText('24 hours', '24 小時', '24 小时');
const NOT_FOR_EMERGENCIES = defineText('Not for emergencies', '非緊急用途', '非紧急用途');

export const HELPLINES: StoredHelpline[] = assignRanks<UnrankedHelpline>([
    defineHelpline(
        'emergency',
        'emergency',
        '999',
        defineText('Police, fire and ambulance', '警察、消防、救護', '警察、消防、救护'),
        null,
    ),
    defineHelpline(
        'emergency',
        'mobile-emergency',
        '112',
        defineText('Emergency call from a mobile', '流動電話緊急求助', '手机紧急求助'),
        defineText(
            'Reaches the 999 centre through any local network that has a signal',
            '經任何有訊號的本地網絡接駁 999 中心',
            '经任何有信号的本地网络接通 999 中心',
        ),
    ),
    {
        ...defineHelpline(
            'emergency',
            'emergency-sms',
            '992',
            defineText('Emergency SMS', '緊急短訊求助服務', '紧急短信求助服务'),
            defineText(
                'Only for registered users with a hearing or speech impairment. It takes no calls.',
                '只供已登記的聽障或語障人士使用，不接聽來電。',
                '只供已登记的听障或语障人士使用，不接听来电。',
            ),
        ),
        channel: 'sms',
    },
    defineHelpline(
        'abroad',
        'residents-abroad',
        '+8521868',
        defineText(
            'Assistance to Hong Kong Residents Unit',
            '協助在外香港居民小組',
            '协助在外香港居民小组',
        ),
        defineText(
            '24 hours. Also on WhatsApp at this number.',
            '24 小時，亦可用 WhatsApp 聯絡此號碼。',
            '24 小时，亦可用 WhatsApp 联系此号码。',
        ),
    ),
    defineHelpline(
        'abroad',
        'consular-protection',
        '+861012308',
        defineText(
            'Foreign Ministry consular protection',
            '外交部全球領事保護與服務應急熱線',
            '外交部全球领事保护与服务应急热线',
        ),
        OPEN_ALL_DAY,
    ),
    defineHelpline(
        'abroad',
        'consular-protection-alternative',
        '+861065612308',
        defineText(
            'Consular protection, second number',
            '外交部領事保護熱線（備用）',
            '外交部领事保护热线（备用）',
        ),
        defineText(
            'If the first number does not connect',
            '主要號碼未能接通時使用',
            '主要号码未能接通时使用',
        ),
    ),
    defineHelpline(
        'emotional',
        'mental-health',
        '18111',
        defineText('Mental Health Support Hotline', '精神健康支援熱線', '精神健康支援热线'),
        OPEN_ALL_DAY,
    ),
    defineHelpline(
        'emotional',
        'samaritans',
        '28960000',
        defineText('The Samaritans', '撒瑪利亞會', '撒玛利亚会'),
        defineText('24 hours, in several languages', '24 小時，多種語言', '24 小时，多种语言'),
    ),
    defineHelpline(
        'emotional',
        'samaritan-befrienders',
        '23892222',
        defineText(
            'The Samaritan Befrienders Hong Kong',
            '香港撒瑪利亞防止自殺會',
            '香港撒玛利亚防止自杀会',
        ),
        OPEN_ALL_DAY,
    ),
    defineHelpline(
        'emotional',
        'suicide-prevention',
        '23820000',
        defineText('Suicide Prevention Services', '生命熱線', '生命热线'),
        defineText('24 hours, in Cantonese', '24 小時，廣東話', '24 小时，广东话'),
    ),
    defineHelpline(
        'crime',
        'anti-scam',
        '18222',
        defineText('Anti-Scam Helpline', '防騙易熱線', '防骗易热线'),
        defineText(
            '24-hour advice. Report a crime at a police station.',
            '24 小時諮詢。報案請到警署。',
            '24 小时咨询。报案请到警署。',
        ),
    ),
    defineHelpline(
        'crime',
        'police-hotline',
        '25277177',
        defineText('Police Hotline', '警察熱線', '警察热线'),
        NOT_FOR_EMERGENCIES,
    ),
    defineHelpline(
        'crime',
        'customs-report',
        '1828080',
        defineText('Customs report hotline', '海關舉報熱線', '海关举报热线'),
        OPEN_ALL_DAY,
    ),
    defineHelpline(
        'government',
        'government',
        '1823',
        defineText('Government enquiries and complaints', '政府熱線', '政府热线'),
        NOT_FOR_EMERGENCIES,
    ),
    defineHelpline(
        'government',
        'home-affairs',
        '28351473',
        defineText(
            'Home Affairs Department emergency hotline',
            '民政事務總署緊急事故熱線',
            '民政事务总署紧急事故热线',
        ),
        defineText(
            'Staffed only during events such as Typhoon Signal No. 3',
            '只在三號風球等緊急情況下啟用',
            '只在三号风球等紧急情况下启用',
        ),
    ),
    defineHelpline(
        'government',
        'vessel-traffic',
        '22337801',
        defineText(
            'Marine Department Vessel Traffic Centre',
            '海事處船隻航行監察中心',
            '海事处船只航行监察中心',
        ),
        defineText(
            'To report a vessel accident. If a life is in danger, call 999.',
            '報告船隻意外。如有生命危險，請致電 999。',
            '报告船只意外。如有生命危险，请拨打 999。',
        ),
    ),
    defineHelpline(
        'government',
        'immigration',
        '28246111',
        defineText('Immigration Department enquiries', '入境事務處查詢熱線', '入境事务处查询热线'),
        NOT_FOR_EMERGENCIES,
    ),
]);
