import { defineTranslations } from '../defineTranslations';

export const trails = defineTranslations({});
