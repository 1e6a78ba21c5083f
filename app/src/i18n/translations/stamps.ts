import { defineTranslations } from '../defineTranslations';

export const stamps = defineTranslations({});
