import { findNearest, type Coordinate, type LocalizedText } from '@waypost/common';

/** AFCD's six hiking regions. */
export const TRAIL_REGIONS = {
    island: { en: 'Hong Kong Island', 'zh-Hant': '香港島' },
    lantau: { en: 'Lantau Island', 'zh-Hant': '大嶼山' },
    saiKung: { en: 'Sai Kung', 'zh-Hant': '西貢' },
    central: { en: 'Central New Territories', 'zh-Hant': '新界中區' },
    north: { en: 'North New Territories', 'zh-Hant': '新界北區' },
    west: { en: 'West New Territories', 'zh-Hant': '新界西區' },
} satisfies Record<string, LocalizedText>;

const REFERENCE_POINTS = [
    { lat: 22.26, lng: 114.15, region: TRAIL_REGIONS.island },
    { lat: 22.25, lng: 114.22, region: TRAIL_REGIONS.island },
    { lat: 22.24, lng: 113.9, region: TRAIL_REGIONS.lantau },
    { lat: 22.27, lng: 114, region: TRAIL_REGIONS.lantau },
    { lat: 22.3, lng: 114.29, region: TRAIL_REGIONS.saiKung },
    { lat: 22.39, lng: 114.26, region: TRAIL_REGIONS.saiKung },
    { lat: 22.42, lng: 114.35, region: TRAIL_REGIONS.saiKung },
    { lat: 22.35, lng: 114.18, region: TRAIL_REGIONS.central },
    { lat: 22.41, lng: 114.16, region: TRAIL_REGIONS.central },
    { lat: 22.5, lng: 114.17, region: TRAIL_REGIONS.north },
    { lat: 22.51, lng: 114.26, region: TRAIL_REGIONS.north },
    { lat: 22.55, lng: 114.42, region: TRAIL_REGIONS.north },
    { lat: 22.39, lng: 113.98, region: TRAIL_REGIONS.west },
    { lat: 22.4, lng: 114.08, region: TRAIL_REGIONS.west },
];

/** An approximation for files that state no region, such as GPX. */
export function estimateTrailRegion(coordinate: Coordinate): LocalizedText {
    return findNearest(coordinate, REFERENCE_POINTS)?.item.region ?? TRAIL_REGIONS.central;
}
