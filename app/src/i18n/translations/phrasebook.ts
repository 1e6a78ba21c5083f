import { defineTranslations } from '../defineTranslations';

export const phrasebook = defineTranslations({});
