import { DraggableTerrainMap } from '../../app/src/components/Map/DraggableTerrainMap';
import type { MapGateway } from '../../app/src/gateways/map.gateway';

/** Draws the terrain where a phone would draw tiles. */
export class FakeMapGateway implements MapGateway {
    readonly TileMap = DraggableTerrainMap;
}
