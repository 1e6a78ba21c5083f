import { DraggableTerrainMap } from '../../app/src/components/Map/DraggableTerrainMap';
import type { MapGateway } from '../../app/src/gateways/map.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

/** Draws the terrain where a phone would draw tiles. */
export class FakeMapGateway implements MapGateway {
    readonly TileMap = DraggableTerrainMap;

    constructor(private readonly environment: FakeEnvironment) {}
}
