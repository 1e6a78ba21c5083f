import type { MapGateway } from '../../app/src/gateways/map.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeMapGateway implements MapGateway {
    readonly TileMap = (): null => null;

    constructor(private readonly environment: FakeEnvironment) {}
}
