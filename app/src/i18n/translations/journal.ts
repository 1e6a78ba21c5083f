import { defineTranslations } from '../defineTranslations';

export const journal = defineTranslations({});
