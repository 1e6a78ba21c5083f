import { defineTranslations } from '../defineTranslations';

export const guide = defineTranslations({});
