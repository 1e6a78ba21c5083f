import { AbroadScreen } from '../../components/Sos/AbroadScreen';
import { ContactScreen } from '../../components/Sos/ContactScreen';
import { CountryPickerScreen } from '../../components/Sos/CountryPickerScreen';
import { SafetyCheckScreen } from '../../components/Sos/SafetyCheckScreen';
import { SosScreen } from '../../components/Sos/SosScreen';
import type { FeatureScreens } from '../featureScreens';

export interface SosParamList {
    Sos: undefined;
    SosAbroad: undefined;
    SosCountryPicker: undefined;
    SafetyCheck: undefined;
    /** Without `contactId`, the form adds a contact. */
    EmergencyContact: { contactId?: string };
}

export const sosScreens: FeatureScreens<SosParamList> = {
    inTabs: {
        Sos: SosScreen,
        SosAbroad: AbroadScreen,
        SosCountryPicker: CountryPickerScreen,
        SafetyCheck: SafetyCheckScreen,
        EmergencyContact: ContactScreen,
    },
};
