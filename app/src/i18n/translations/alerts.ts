import { defineTranslations } from '../defineTranslations';

export const alerts = defineTranslations({});
