import { defineTranslations } from '../defineTranslations';

export const cycling = defineTranslations({});
