import { defineTranslations } from '../defineTranslations';

export const location = defineTranslations({});
