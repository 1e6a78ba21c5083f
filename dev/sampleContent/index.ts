import type { SyncRequest } from '@waypost/api/content/contentSync.service';

import { SAMPLE_AMENITIES } from './amenities';
import { SAMPLE_CYCLE_ROUTES, SAMPLE_PARKING } from './cycling';
import { SAMPLE_FACILITIES } from './facilities';
import { readSampleFile } from './readSampleFile';
import { SAMPLE_TERRAIN } from './terrain';
import { SAMPLE_DISTANCE_POSTS, SAMPLE_TRAILS } from './trails';

const AFCD_SAMPLE = 'Sample, after the Agriculture, Fisheries and Conservation Department';

export const SAMPLE_COLLECTIONS: Pick<SyncRequest, 'name' | 'drafts' | 'attribution'>[] = [
    { name: 'amenities', drafts: SAMPLE_AMENITIES, attribution: AFCD_SAMPLE },
    { name: 'distance-posts', drafts: SAMPLE_DISTANCE_POSTS, attribution: AFCD_SAMPLE },
    { name: 'trails', drafts: SAMPLE_TRAILS, attribution: AFCD_SAMPLE },
    {
        name: 'cycle-routes',
        drafts: SAMPLE_CYCLE_ROUTES,
        attribution: 'Sample, after Denis Odinokov (hktrails), ODbL',
    },
    { name: 'parking', drafts: SAMPLE_PARKING },
    {
        name: 'facilities',
        drafts: SAMPLE_FACILITIES,
        attribution: 'Sample, after the Lands Department and the Hospital Authority',
    },
    {
        name: 'consulates',
        drafts: readSampleFile('consulates', 'consulates.csv'),
        attribution: 'Sample, after Wikidata and the Ministry of Foreign Affairs of China',
    },
    {
        name: 'terrain',
        drafts: SAMPLE_TERRAIN,
        attribution: 'Sample relief, © OpenStreetMap contributors',
    },
];
