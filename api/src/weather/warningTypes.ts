import type { AlertLevel } from '@waypost/common';

export interface WarningType {
    level: AlertLevel;
    englishName: string;
    chineseName: string;
}

function defineWarning(level: AlertLevel, englishName: string, chineseName: string): WarningType {
    return { level, englishName, chineseName };
}

/** The Observatory announces an imminent No. 8 signal in `warningInfo` only. */
export const PRE_8_ANNOUNCEMENT_CODE = 'WTCPRE8';

/**
 * The Observatory's warnings by code, most severe first. A warning has a level only if its
 * official name has that colour, so the app never shows a colour that the Observatory did not issue.
 */
export const WARNING_TYPES: Record<string, WarningType> = {
    WTMW: defineWarning('none', 'Tsunami Warning', '海嘯警告'),
    TC10: defineWarning('none', 'Hurricane Signal No. 10', '十號颶風信號'),
    TC9: defineWarning(
        'none',
        'Increasing Gale or Storm Signal No. 9',
        '九號烈風或暴風風力增強信號',
    ),
    TC8NE: defineWarning('none', 'No. 8 Northeast Gale or Storm Signal', '八號東北烈風或暴風信號'),
    TC8SE: defineWarning('none', 'No. 8 Southeast Gale or Storm Signal', '八號東南烈風或暴風信號'),
    TC8NW: defineWarning('none', 'No. 8 Northwest Gale or Storm Signal', '八號西北烈風或暴風信號'),
    TC8SW: defineWarning('none', 'No. 8 Southwest Gale or Storm Signal', '八號西南烈風或暴風信號'),
    WRAINB: defineWarning('black', 'Black Rainstorm Warning', '黑色暴雨警告'),
    WTCPRE8: defineWarning(
        'none',
        'Pre-No. 8 Special Announcement',
        '預警八號熱帶氣旋警告信號之特別報告',
    ),
    WRAINR: defineWarning('red', 'Red Rainstorm Warning', '紅色暴雨警告'),
    WL: defineWarning('none', 'Landslip Warning', '山泥傾瀉警告'),
    TC3: defineWarning('none', 'Strong Wind Signal No. 3', '三號強風信號'),
    WRAINA: defineWarning('amber', 'Amber Rainstorm Warning', '黃色暴雨警告'),
    WFNTSA: defineWarning(
        'none',
        'Flooding in the Northern New Territories',
        '新界北部水浸特別報告',
    ),
    WTS: defineWarning('none', 'Thunderstorm Warning', '雷暴警告'),
    TC1: defineWarning('none', 'Standby Signal No. 1', '一號戒備信號'),
    WMSGNL: defineWarning('none', 'Strong Monsoon Signal', '強烈季候風信號'),
    WHOT: defineWarning('none', 'Very Hot Weather Warning', '酷熱天氣警告'),
    WCOLD: defineWarning('none', 'Cold Weather Warning', '寒冷天氣警告'),
    WFROST: defineWarning('none', 'Frost Warning', '霜凍警告'),
    WFIRER: defineWarning('red', 'Red Fire Danger Warning', '紅色火災危險警告'),
    WFIREY: defineWarning('amber', 'Yellow Fire Danger Warning', '黃色火災危險警告'),
};
