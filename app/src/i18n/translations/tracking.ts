import { defineTranslations } from '../defineTranslations';

export const tracking = defineTranslations({});
