import type { Coordinate } from '@waypost/common';
import Supercluster from 'supercluster';

import { calculateWorldBox, MAX_ZOOM, unprojectFromWorld, type Viewport } from './viewport';

/** One item, or several that are too close to tell apart. */
export interface Cluster<Item> extends Coordinate {
    key: string;
    items: Item[];
    /** The zoom at which the cluster splits; null for a single item. */
    splitZoom: number | null;
}

/** Supercluster measures its radius on tiles of this width. */
const TILE_EXTENT = 256;
const CLUSTER_RADIUS_PT = 64;

export class ClusterIndex<Item extends Coordinate & { id: string }> {
    private readonly index = new Supercluster<{ item: Item }>({
        extent: TILE_EXTENT,
        radius: CLUSTER_RADIUS_PT,
        maxZoom: MAX_ZOOM - 1,
    });

    constructor(items: readonly Item[]) {
        this.index.load(
            items.map((item) => ({
                type: 'Feature',
                properties: { item },
                geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
            })),
        );
    }

    /** Includes half a view beyond each edge, so that a short drag reveals no empty area. */
    listClusters(viewport: Viewport): Cluster<Item>[] {
        const box = calculateWorldBox({ ...viewport, zoom: viewport.zoom - 1 });
        const southWest = unprojectFromWorld({ x: box.left, y: box.bottom });
        const northEast = unprojectFromWorld({ x: box.right, y: box.top });
        return this.index
            .getClusters(
                [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
                Math.round(viewport.zoom),
            )
            .map(({ properties, geometry }) => {
                if ('item' in properties) {
                    const { item } = properties;
                    return {
                        key: item.id,
                        lat: item.lat,
                        lng: item.lng,
                        items: [item],
                        splitZoom: null,
                    };
                }
                const [lng = 0, lat = 0] = geometry.coordinates;
                const items = this.index
                    .getLeaves(properties.cluster_id, Infinity)
                    .map((leaf) => leaf.properties.item);
                const splitZoom = this.index.getClusterExpansionZoom(properties.cluster_id);
                return { key: `cluster-${properties.cluster_id}`, lat, lng, items, splitZoom };
            });
    }
}
