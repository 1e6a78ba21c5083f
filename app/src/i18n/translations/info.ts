import { defineTranslations } from '../defineTranslations';

export const info = defineTranslations({});
