export * from './phoneNumber';
export * from './tracking.schema';
