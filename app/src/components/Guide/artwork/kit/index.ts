export * from './buildings';
export * from './figures';
export * from './landscape';
export * from './shapes';
export * from './tableware';
