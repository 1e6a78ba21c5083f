import { defineTranslations } from '../defineTranslations';

export const settings = defineTranslations({});
