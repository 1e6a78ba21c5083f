import { DISTRICTS, type Coordinate, type DistrictId } from '@waypost/common';
import { useState } from 'react';

import type { Fix } from '../../domain/fix';
import { findNearestDistrictId } from '../../domain/nearestDistrict';
import { useAppSelector } from '../../store/useAppSelector';
import { useLocation } from '../Location/useLocation';
import { useUpdateSettings } from '../ui';

export type LocationProblem = 'notAllowed' | 'searching' | 'farAway';

export interface SearchOrigin {
    /** Where distances are measured from; null until the user picks a district. */
    coordinate: Coordinate | null;
    /** Null when `coordinate` is the phone's position. */
    districtId: DistrictId | null;
    /** The phone's position, if it is in Hong Kong. */
    fix: Fix | null;
    /** Why `fix` is null. */
    problem: LocationProblem | null;
    /** Null returns to the phone's position. */
    chooseDistrict: (districtId: DistrictId | null) => void;
}

function findLocationProblem(canLocate: boolean, fix: Fix | null): LocationProblem | null {
    if (!canLocate) {
        return 'notAllowed';
    }
    if (!fix) {
        return 'searching';
    }
    return findNearestDistrictId(fix) === null ? 'farAway' : null;
}

/** Prefers a district picked on this screen, then the phone's position, then the saved district. */
export function useSearchOrigin(): SearchOrigin {
    const location = useLocation();
    const updateSettings = useUpdateSettings();
    const savedDistrictId = useAppSelector((state) => state.settings.districtId);
    // Undefined until the user makes a choice on this screen.
    const [chosenDistrictId, setChosenDistrictId] = useState<DistrictId | null>();
    const problem = findLocationProblem(location.canLocate, location.fix);
    const fix = problem === null ? location.fix : null;
    const defaultDistrictId = fix ? null : savedDistrictId;
    const districtId = chosenDistrictId === undefined ? defaultDistrictId : chosenDistrictId;

    function chooseDistrict(newDistrictId: DistrictId | null): void {
        setChosenDistrictId(newDistrictId);
        // The setting also moves the weather, so it is saved only by someone who cannot be located.
        if (problem === 'notAllowed' && newDistrictId !== null) {
            updateSettings({ districtId: newDistrictId });
        }
    }

    return {
        coordinate: districtId ? DISTRICTS[districtId] : fix,
        districtId,
        fix,
        problem,
        chooseDistrict,
    };
}
