import { defineTranslations } from '../defineTranslations';

export const sos = defineTranslations({
    emergencyServices: ['Police, fire and ambulance', '警察、消防及救護', '警察、消防及救护'],
});
