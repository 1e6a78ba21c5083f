import {
    getPathLines,
    type CycleRouteKind,
    type StoredBikeParking,
    type StoredCycleRoute,
} from '@waypost/common';

import { createWindingPath, type Waypoint } from './createWindingPath';
import { createSampleId, parseSampleText } from './sampleText';

const CURVINESS: Record<CycleRouteKind, number> = { cycle: 0.05, mtb: 0.22 };
const POSITIONS_PER_PARKING_SITE = 24;
const PARKING_CAPACITIES = [24, 60, 12, 148, 36, 80, 18, 210, 44];

// prettier-ignore
const OUTLINES: [name: string, kind: CycleRouteKind, waypoints: Waypoint[]][] = [
    ['Tai Wai to Tai Mei Tuk|大圍至大美督', 'cycle', [[114.179, 22.3738, 10], [114.1905, 22.3828, 6], [114.2022, 22.3935, 6], [114.2095, 22.4065, 6], [114.2128, 22.4232, 8], [114.205, 22.429, 8], [114.195, 22.4365, 6], [114.1779, 22.4441, 6], [114.1771, 22.4586, 8], [114.2037, 22.4611, 10], [114.2127, 22.4745, 10], [114.2331, 22.474, 10]]],
    ['Tuen Mun to Yuen Long|屯門至元朗', 'cycle', [[113.9469, 22.3689, 10], [113.9624, 22.3785, 10], [113.9668, 22.3834, 6], [113.971, 22.3888, 4], [113.9788, 22.4157, 12], [113.9919, 22.4296, 20], [114.0219, 22.4478, 8], [114.0297, 22.4501, 6], [114.0338, 22.4447, 8], [114.0393, 22.446, 8]]],
    ['Yuen Long to Sheung Shui|元朗至上水', 'cycle', [[114.0393, 22.446, 8], [114.0489, 22.4462, 8], [114.0448, 22.4647, 4], [114.0517, 22.4781, 4], [114.0616, 22.4915, 8], [114.0769, 22.4962, 10], [114.0811, 22.5026, 10], [114.1049, 22.5034, 12], [114.1144, 22.5131, 8], [114.1263, 22.5042, 10]]],
    ['Sha Tin to Ma On Shan|沙田至馬鞍山', 'cycle', [[114.1936, 22.3805, 4], [114.2085, 22.3925, 6], [114.2206, 22.4057, 8], [114.2283, 22.4257, 8], [114.2371, 22.4256, 18], [114.2426, 22.4288, 12], [114.253, 22.4304, 12], [114.2649, 22.4256, 20]]],
    ["Dragon's Back Mountain Bike Trail|龍脊越野單車徑", 'mtb', [[114.2319, 22.2551, 200], [114.2317, 22.2496, 210], [114.2365, 22.2454, 210], [114.2392, 22.2407, 210], [114.2405, 22.2363, 210], [114.2436, 22.2303, 210], [114.2398, 22.2271, 130]]],
    ['Tai Lam Chung Reservoir Mountain Bike Trail|大欖涌水塘越野單車徑', 'mtb', [[114.0457, 22.3962, 60], [114.0379, 22.3911, 70], [114.0329, 22.3879, 70], [114.0286, 22.3896, 70], [114.0218, 22.3869, 80], [114.0179, 22.3837, 70], [114.0152, 22.3757, 100], [114.0177, 22.3731, 60]]],
];

export const SAMPLE_CYCLE_ROUTES: Omit<StoredCycleRoute, 'distanceKm' | 'ascentM'>[] = OUTLINES.map(
    ([name, kind, waypoints]) => ({
        id: createSampleId(name),
        name: parseSampleText(name),
        kind,
        path: createWindingPath(waypoints, CURVINESS[kind]),
    }),
);

/** Invented sites along the cycle tracks. */
export const SAMPLE_PARKING: StoredBikeParking[] = SAMPLE_CYCLE_ROUTES.filter(
    (route) => route.kind === 'cycle',
)
    .flatMap((route) => getPathLines(route.path).flat())
    .filter((_, index) => index % POSITIONS_PER_PARKING_SITE === 0)
    .map(([lng, lat], index) => ({
        id: `sample-parking-${index + 1}`,
        lat,
        lng,
        spaces: PARKING_CAPACITIES[index % PARKING_CAPACITIES.length] ?? 0,
    }));
