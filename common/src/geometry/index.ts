export * from './distance';
export * from './gpx';
export * from './gridReference';
export * from './path';
export * from './pathIndex';
