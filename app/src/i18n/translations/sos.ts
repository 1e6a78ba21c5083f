import { defineTranslations } from '../defineTranslations';

export const sos = defineTranslations({});
