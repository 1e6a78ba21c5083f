export type MediaLibraryGateway = object;
