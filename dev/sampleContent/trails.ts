import { TRAIL_REGIONS } from '@waypost/api/import/adapters/trailRegions';
import {
    convertToCoordinate,
    getPathLines,
    type StoredDistancePost,
    type StoredTrail,
} from '@waypost/common';

import { createWindingPath, type Waypoint } from './createWindingPath';
import { createSampleId, parseSampleText } from './sampleText';

const TRAIL_CURVINESS = 0.22;

interface TrailOutline {
    name: string;
    start: string;
    finish: string;
    region: keyof typeof TRAIL_REGIONS;
    difficulty: number;
    /** The letter and the first and last number of the trail's distance posts. */
    posts?: [letter: string, firstNumber: number, lastNumber: number];
    waypoints: Waypoint[];
}

// prettier-ignore
const OUTLINES: TrailOutline[] = [
    {
        name: "Dragon's Back|龍脊", start: 'To Tei Wan|土地灣', finish: 'Tai Tam Gap|大潭峽',
        region: 'island', difficulty: 3,
        waypoints: [[114.2398, 22.227, 140], [114.2416, 22.2298, 180], [114.2438, 22.2301, 210], [114.2437, 22.2358, 280], [114.2414, 22.2415, 240], [114.2395, 22.2419, 210], [114.2381, 22.2453, 220], [114.2347, 22.2488, 220], [114.2316, 22.2496, 200], [114.2319, 22.255, 200]],
    },
    {
        name: 'MacLehose Trail 1|麥理浩徑第1段', start: 'Pak Tam Chung|北潭涌', finish: 'Long Ke|浪茄',
        region: 'saiKung', difficulty: 3, posts: ['M', 1, 20],
        waypoints: [[114.3239, 22.4001, 10], [114.3357, 22.3874, 80], [114.3346, 22.3826, 80], [114.3412, 22.373, 90], [114.3505, 22.3617, 120], [114.3561, 22.3638, 90], [114.3619, 22.359, 80], [114.3712, 22.3604, 80], [114.3747, 22.3684, 100], [114.3731, 22.3719, 90]],
    },
    {
        name: 'MacLehose Trail 2|麥理浩徑第2段', start: 'Long Ke|浪茄', finish: 'Pak Tam Au|北潭凹',
        region: 'saiKung', difficulty: 5, posts: ['M', 21, 48],
        waypoints: [[114.3731, 22.3719, 90], [114.3745, 22.3748, 10], [114.38, 22.3791, 120], [114.377, 22.3889, 290], [114.3683, 22.3872, 170], [114.3655, 22.3908, 90], [114.3692, 22.3985, 10], [114.3704, 22.4035, 60], [114.3734, 22.4078, 20], [114.3711, 22.419, 30], [114.3635, 22.419, 140], [114.352, 22.4195, 10], [114.3427, 22.423, 90], [114.3318, 22.4207, 160]],
    },
    {
        name: 'MacLehose Trail 8|麥理浩徑第8段', start: 'Lead Mine Pass|鉛礦坳', finish: 'Route Twisk|荃錦公路',
        region: 'central', difficulty: 4, posts: ['M', 137, 156],
        waypoints: [[114.1587, 22.4122, 400], [114.1522, 22.4131, 570], [114.1467, 22.4169, 660], [114.1283, 22.4169, 750], [114.1235, 22.414, 860], [114.1254, 22.4079, 870], [114.1221, 22.4061, 790], [114.1176, 22.4117, 700], [114.1053, 22.4066, 480]],
    },
    {
        name: 'Lantau Trail 2|鳳凰徑第2段', start: 'Nam Shan|南山', finish: 'Pak Kung Au|伯公坳',
        region: 'lantau', difficulty: 4, posts: ['L', 5, 17],
        waypoints: [[113.9882, 22.2563, 140], [113.9827, 22.2583, 170], [113.9776, 22.2611, 390], [113.9634, 22.261, 670], [113.9571, 22.2574, 770], [113.9521, 22.2525, 680], [113.9461, 22.2505, 490], [113.9432, 22.2482, 340]],
    },
    {
        name: 'Lantau Trail 3|鳳凰徑第3段', start: 'Pak Kung Au|伯公坳', finish: 'Ngong Ping|昂坪',
        region: 'lantau', difficulty: 4, posts: ['L', 18, 27],
        waypoints: [[113.9432, 22.2482, 340], [113.9382, 22.2474, 450], [113.9365, 22.2457, 470], [113.9317, 22.2488, 610], [113.9203, 22.2492, 930], [113.9177, 22.2467, 780], [113.9139, 22.2491, 530], [113.9125, 22.2528, 460]],
    },
    {
        name: 'Hong Kong Trail 1|港島徑第1段', start: 'The Peak|山頂', finish: 'Pok Fu Lam Reservoir Road|薄扶林水塘道',
        region: 'island', difficulty: 2, posts: ['H', 1, 14],
        waypoints: [[114.1495, 22.2713, 400], [114.1494, 22.2755, 390], [114.1464, 22.2785, 400], [114.1387, 22.2746, 390], [114.1329, 22.2735, 320], [114.1354, 22.2663, 230], [114.1387, 22.2683, 250], [114.1465, 22.2688, 280], [114.1427, 22.2665, 230]],
    },
    {
        name: 'Wilson Trail 1|衞奕信徑第1段', start: 'Stanley Gap Road|赤柱峽道', finish: 'Wong Nai Chung Reservoir|黃泥涌水塘',
        region: 'island', difficulty: 4, posts: ['W', 1, 8],
        waypoints: [[114.2086, 22.2236, 100], [114.2058, 22.2307, 370], [114.2068, 22.2332, 310], [114.205, 22.2397, 170], [114.1997, 22.2426, 300], [114.1992, 22.2478, 400], [114.2001, 22.2491, 420], [114.1999, 22.2531, 330], [114.1975, 22.2578, 280]],
    },
    {
        name: 'Wilson Trail 9|衞奕信徑第9段', start: 'Cloudy Hill|九龍坑山', finish: 'Pat Sin Leng|八仙嶺',
        region: 'north', difficulty: 4, posts: ['W', 105, 125],
        waypoints: [[114.1705, 22.4768, 420], [114.1724, 22.487, 300], [114.1778, 22.4934, 250], [114.184, 22.4911, 110], [114.1939, 22.495, 470], [114.2073, 22.4896, 610], [114.2163, 22.4901, 510], [114.234, 22.485, 490]],
    },
    {
        name: 'Lau Shui Heung Country Trail|流水響郊遊徑', start: 'Lau Shui Heung Reservoir|流水響水塘', finish: 'Lau Shui Heung Reservoir|流水響水塘',
        region: 'north', difficulty: 3,
        waypoints: [[114.1693, 22.4962, 110], [114.171, 22.4937, 190], [114.175, 22.4903, 260], [114.1718, 22.4839, 330], [114.1689, 22.4869, 230], [114.1641, 22.486, 150], [114.1693, 22.4962, 110]],
    },
    {
        name: 'Shing Mun Reservoir Walk|城門畔塘徑', start: 'Pineapple Dam|菠蘿壩', finish: 'Pineapple Dam|菠蘿壩',
        region: 'central', difficulty: 3,
        waypoints: [[114.1438, 22.3846, 180], [114.145, 22.3905, 250], [114.1501, 22.3959, 200], [114.1555, 22.3949, 260], [114.1547, 22.3882, 240], [114.1463, 22.3779, 210], [114.1415, 22.381, 190], [114.1438, 22.3846, 180]],
    },
    {
        name: 'Lion Rock Historic Walk|獅子山歷史徑', start: 'Hung Mui Kuk|紅梅谷', finish: 'Shui Chuen O|水泉澳',
        region: 'central', difficulty: 4,
        waypoints: [[114.1812, 22.364, 60], [114.1792, 22.3582, 250], [114.1813, 22.3506, 320], [114.187, 22.3529, 470], [114.1906, 22.3546, 360], [114.1928, 22.3569, 410], [114.1996, 22.3554, 310], [114.2001, 22.3601, 250], [114.1957, 22.3744, 40]],
    },
    {
        name: 'Tai Tam Family Walk|大潭家樂徑', start: 'Parkview|陽明山莊', finish: 'Tai Tam Upper Reservoir|大潭上水塘',
        region: 'island', difficulty: 1,
        waypoints: [[114.2016, 22.2588, 250], [114.2033, 22.256, 290], [114.205, 22.2579, 260], [114.2047, 22.2593, 240], [114.2086, 22.2582, 200], [114.2088, 22.2576, 190]],
    },
];

function createTrail(
    outline: TrailOutline,
): Omit<StoredTrail, 'distanceKm' | 'estMinutes' | 'ascentM' | 'facilities' | 'distancePostIds'> {
    return {
        id: createSampleId(outline.name),
        name: parseSampleText(outline.name),
        region: TRAIL_REGIONS[outline.region],
        difficulty: outline.difficulty,
        startName: parseSampleText(outline.start),
        finishName: parseSampleText(outline.finish),
        path: createWindingPath(outline.waypoints, TRAIL_CURVINESS),
    };
}

/** Spaces the trail's posts evenly along its line. */
function createDistancePosts(outline: TrailOutline): StoredDistancePost[] {
    if (!outline.posts) {
        return [];
    }
    const [letter, firstNumber, lastNumber] = outline.posts;
    const line = getPathLines(createTrail(outline).path).flat().map(convertToCoordinate);
    const postCount = lastNumber - firstNumber + 1;
    return Array.from({ length: postCount }).flatMap((_, index) => {
        const point = line[Math.floor(((index + 0.5) / postCount) * line.length)];
        const id = letter + String(firstNumber + index).padStart(3, '0');
        return point ? { id, ...point } : [];
    });
}

export const SAMPLE_TRAILS = OUTLINES.map(createTrail);
export const SAMPLE_DISTANCE_POSTS = OUTLINES.flatMap(createDistancePosts);
