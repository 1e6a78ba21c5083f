import { defineTranslations } from '../defineTranslations';

export const recording = defineTranslations({});
