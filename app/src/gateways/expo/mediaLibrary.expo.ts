import type { MediaLibraryGateway } from '../mediaLibrary.gateway';

export class ExpoMediaLibraryGateway implements MediaLibraryGateway {}
