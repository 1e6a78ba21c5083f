import type { MediaLibraryGateway } from '../../app/src/gateways/mediaLibrary.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeMediaLibraryGateway implements MediaLibraryGateway {
    constructor(private readonly environment: FakeEnvironment) {}
}
