import { defineTranslations } from '../defineTranslations';

export const home = defineTranslations({});
