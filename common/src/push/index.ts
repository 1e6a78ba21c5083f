export * from './push.schema';
