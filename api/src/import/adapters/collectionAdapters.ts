import type { CollectionName } from '@waypost/common';

import type { CollectionAdapter } from './collectionAdapter';
import { consulateAdapter } from './consulate.adapter';
import { cycleRouteAdapter } from './cycleRoute.adapter';
import { terrainAdapter } from './terrain.adapter';
import { trailAdapter } from './trail.adapter';

const distancePostAdapter: CollectionAdapter = {
    // A GPX waypoint carries the post's number as its name.
    adaptInput: (input, record) => {
        const id = input.id ?? record.findCell(['name'])?.value;
        return [{ ...input, id: typeof id === 'string' ? id.toUpperCase() : id }];
    },
};

export const COLLECTION_ADAPTERS: Partial<Record<CollectionName, CollectionAdapter>> = {
    trails: trailAdapter,
    'cycle-routes': cycleRouteAdapter,
    'distance-posts': distancePostAdapter,
    terrain: terrainAdapter,
    consulates: consulateAdapter,
};
