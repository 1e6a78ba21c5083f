export * from './analytics.schema';
export * from './eventNames';
export * from './hongKongDay';
