import type { DistrictId, Language } from '@waypost/common';

function defineName(en: string, zhHant: string, zhHans: string): Record<Language, string> {
    return { en, 'zh-Hant': zhHant, 'zh-Hans': zhHans };
}

/**
 * One Observatory station in each district. The feed has names only, so a station is identified
 * by its district. The Observatory does not publish this assignment.
 */
export const STATION_NAMES = {
    'central-and-western': defineName('Hong Kong Park', '香港公園', '香港公园'),
    'wan-chai': defineName('Happy Valley', '跑馬地', '跑马地'),
    eastern: defineName('Shau Kei Wan', '筲箕灣', '筲箕湾'),
    southern: defineName('Wong Chuk Hang', '黃竹坑', '黄竹坑'),
    'yau-tsim-mong': defineName('Hong Kong Observatory', '香港天文台', '香港天文台'),
    'sham-shui-po': defineName('Sham Shui Po', '深水埗', '深水埗'),
    'kowloon-city': defineName('Kowloon City', '九龍城', '九龙城'),
    'wong-tai-sin': defineName('Wong Tai Sin', '黃大仙', '黄大仙'),
    'kwun-tong': defineName('Kwun Tong', '觀塘', '观塘'),
    'kwai-tsing': defineName('Tsing Yi', '青衣', '青衣'),
    'tsuen-wan': defineName('Tsuen Wan Shing Mun Valley', '荃灣城門谷', '荃湾城门谷'),
    'tuen-mun': defineName('Tuen Mun', '屯門', '屯门'),
    'yuen-long': defineName('Yuen Long Park', '元朗公園', '元朗公园'),
    north: defineName('Ta Kwu Ling', '打鼓嶺', '打鼓岭'),
    'tai-po': defineName('Tai Po', '大埔', '大埔'),
    'sha-tin': defineName('Sha Tin', '沙田', '沙田'),
    'sai-kung': defineName('Sai Kung', '西貢', '西贡'),
    islands: defineName('Cheung Chau', '長洲', '长洲'),
} satisfies Record<DistrictId, Record<Language, string>>;

export type StationId = keyof typeof STATION_NAMES;

export function findStationId(name: string): StationId | undefined {
    const stationIds = Object.keys(STATION_NAMES) as StationId[];
    return stationIds.find((id) => Object.values(STATION_NAMES[id]).includes(name));
}
