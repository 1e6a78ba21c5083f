export * from './editing.schema';
export * from './editingPaths';
export * from './import.schema';
export * from './itemDraft';
export * from './itemFields';
export * from './phraseLanguageNames';
