import { defineTranslations } from '../defineTranslations';

export const firstAid = defineTranslations({});
