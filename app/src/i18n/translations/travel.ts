import { defineTranslations } from '../defineTranslations';

export const travel = defineTranslations({});
