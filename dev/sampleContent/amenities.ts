import type { AmenityType, StoredAmenity } from '@waypost/common';

import { createSampleId, parseSampleText } from './sampleText';

const AMENITIES: [type: AmenityType, name: string, lat: number, lng: number][] = [
    ['toilet', 'To Tei Wan toilet|土地灣廁所', 22.227, 114.2398],
    ['toilet', 'Nam Shan toilet|南山廁所', 22.2563, 113.9884],
    ['toilet', 'Pak Kung Au toilet|伯公坳廁所', 22.248, 113.9431],
    ['toilet', 'Lau Shui Heung toilet|流水響廁所', 22.4969, 114.1692],
    ['toilet', 'Hok Tau Reservoir toilet|鶴藪水塘廁所', 22.4901, 114.1831],
    ['toilet', 'Sai Wan toilet|西灣廁所', 22.3982, 114.3697],
    ['toilet', 'Long Ke Wan toilet|浪茄灣廁所', 22.3743, 114.3757],
    ['toilet', 'Lead Mine Pass toilet|鉛礦坳廁所', 22.4121, 114.1582],
    ['water', 'Pak Tam Au water station|北潭凹加水站', 22.4217, 114.3325],
    ['water', 'Pak Tam Chung water station|北潭涌加水站', 22.3973, 114.3205],
    ['water', 'Shing Mun water station|城門加水站', 22.3847, 114.1434],
    ['campsite', 'Nam Shan Campsite|南山營地', 22.2533, 113.9862],
    ['campsite', 'Ngong Ping Campsite|昂坪營地', 22.2549, 113.9142],
    ['campsite', 'Lau Shui Heung Campsite|流水響營地', 22.4914, 114.1671],
    ['campsite', 'Sai Wan Campsite|西灣營地', 22.3994, 114.3698],
    ['campsite', 'Long Ke Wan Campsite|浪茄灣營地', 22.3736, 114.3749],
];

export const SAMPLE_AMENITIES: StoredAmenity[] = AMENITIES.map(([type, name, lat, lng]) => ({
    id: createSampleId(name),
    type,
    name: parseSampleText(name),
    lat,
    lng,
}));
