import type { LocalizedText, StoredControlPoint } from '@waypost/common';

import { defineText } from '../defineText';

const ALL_DAY = defineText('24 hours', '24 小時', '24 小时');

function defineControlPoint(
    id: string,
    name: LocalizedText,
    openingHours: LocalizedText,
): StoredControlPoint {
    return {
        id,
        name,
        openingHours,
        arrivalMinutes: null,
        departureMinutes: null,
        arrivalBand: null,
        departureBand: null,
        updatedAt: null,
    };
}

/** The land boundary control points, by the codes of the Immigration Department's feed. */
export const CONTROL_POINTS: StoredControlPoint[] = [
    defineControlPoint('LWS', defineText('Lo Wu', '羅湖', '罗湖'), { en: '06:30–24:00' }),
    defineControlPoint('LSC', defineText('Lok Ma Chau Spur Line', '落馬洲支線', '落马洲支线'), {
        en: '06:30–22:30',
    }),
    defineControlPoint('HGP', defineText('Huanggang', '皇崗', '皇岗'), ALL_DAY),
    defineControlPoint('SBC', defineText('Shenzhen Bay', '深圳灣', '深圳湾'), {
        en: '06:30–24:00',
    }),
    defineControlPoint(
        'HZM',
        defineText('Hong Kong-Zhuhai-Macao Bridge', '港珠澳大橋', '港珠澳大桥'),
        ALL_DAY,
    ),
    defineControlPoint('HYW', defineText('Heung Yuen Wai', '香園圍', '香园围'), {
        en: '07:00–22:00',
    }),
    defineControlPoint('MKT', defineText('Man Kam To', '文錦渡', '文锦渡'), { en: '07:00–22:00' }),
    defineControlPoint(
        'STK',
        defineText('Sha Tau Kok', '沙頭角', '沙头角'),
        defineText('Suspended', '暫停服務', '暂停服务'),
    ),
];
