import { z } from 'zod';

import type { LocalizedText } from './language';

export interface District {
    name: LocalizedText;
    lat: number;
    lng: number;
}

function defineDistrict(names: [string, string, string], lat: number, lng: number): District {
    return { name: { en: names[0], 'zh-Hant': names[1], 'zh-Hans': names[2] }, lat, lng };
}

/** Hong Kong's 18 districts, each with a reference point (source: Lands Department). */
export const DISTRICTS = {
    'central-and-western': defineDistrict(
        ['Central and Western', '中西區', '中西区'],
        22.28675,
        114.15491,
    ),
    'wan-chai': defineDistrict(['Wan Chai', '灣仔', '湾仔'], 22.27711, 114.17317),
    eastern: defineDistrict(['Eastern', '東區', '东区'], 22.28418, 114.22429),
    southern: defineDistrict(['Southern', '南區', '南区'], 22.24732, 114.15918),
    'yau-tsim-mong': defineDistrict(['Yau Tsim Mong', '油尖旺', '油尖旺'], 22.32138, 114.17254),
    'sham-shui-po': defineDistrict(['Sham Shui Po', '深水埗', '深水埗'], 22.33187, 114.16046),
    'kowloon-city': defineDistrict(['Kowloon City', '九龍城', '九龙城'], 22.31194, 114.18967),
    'wong-tai-sin': defineDistrict(['Wong Tai Sin', '黃大仙', '黄大仙'], 22.342, 114.19192),
    'kwun-tong': defineDistrict(['Kwun Tong', '觀塘', '观塘'], 22.31344, 114.22286),
    'kwai-tsing': defineDistrict(['Kwai Tsing', '葵青', '葵青'], 22.36312, 114.13133),
    'tsuen-wan': defineDistrict(['Tsuen Wan', '荃灣', '荃湾'], 22.3728, 114.11861),
    'tuen-mun': defineDistrict(['Tuen Mun', '屯門', '屯门'], 22.39047, 113.97643),
    'yuen-long': defineDistrict(['Yuen Long', '元朗', '元朗'], 22.445, 114.02269),
    north: defineDistrict(['North', '北區', '北区'], 22.49476, 114.13823),
    'tai-po': defineDistrict(['Tai Po', '大埔', '大埔'], 22.45091, 114.16421),
    'sha-tin': defineDistrict(['Sha Tin', '沙田', '沙田'], 22.38528, 114.18689),
    'sai-kung': defineDistrict(['Sai Kung', '西貢', '西贡'], 22.31701, 114.26819),
    islands: defineDistrict(['Islands', '離島', '离岛'], 22.20486, 114.02524),
};

export type DistrictId = keyof typeof DISTRICTS;
export const DISTRICT_IDS = Object.keys(DISTRICTS) as DistrictId[];
export const districtIdSchema = z.enum(DISTRICT_IDS);

/** The district of the Hong Kong Observatory's own station. */
export const DEFAULT_DISTRICT_ID: DistrictId = 'yau-tsim-mong';
