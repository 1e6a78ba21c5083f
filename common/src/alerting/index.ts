export * from './alertEditing.schema';
export * from './feed.schema';
export * from './notification';
export * from './travelLevels';
