import { DISTRICTS, localizeText, type DistrictId } from '@waypost/common';

import { useAppSelector } from '../../store/useAppSelector';

/** Returns a function that names a district in the app's language. */
export function useDistrictName(): (districtId: DistrictId) => string {
    const language = useAppSelector((state) => state.settings.language);
    return (districtId) => localizeText(DISTRICTS[districtId].name, language);
}
