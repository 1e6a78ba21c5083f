import type { Path } from '@waypost/common';

import { usePublishedCollection } from '../../api/content.api';

/** The line of the trail or cycle route with `trailId`, once it has loaded. */
export function usePlannedPath(trailId: string | undefined): Path | null {
    const trails = usePublishedCollection('trails', trailId !== undefined);
    const cycleRoutes = usePublishedCollection('cycle-routes', trailId !== undefined);
    const routes = [...(trails.data?.items ?? []), ...(cycleRoutes.data?.items ?? [])];
    return routes.find(({ id }) => id === trailId)?.path ?? null;
}
