export * from './account.schema';
export * from './audit.schema';
export * from './officeSettings.schema';
export * from './rescue.schema';
