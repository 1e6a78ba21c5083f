import { useFocusEffect } from '@react-navigation/native';
import type { Coordinate } from '@waypost/common';
import { useCallback, useState } from 'react';

import { findNearestDistrictId } from '../../domain/nearestDistrict';
import { useServices } from '../../providers/ServicesProvider';
import { canLocate } from '../../services/location/location.service';
import { useAppSelector } from '../../store/useAppSelector';

/**
 * One fix each time the screen opens, so that a list sorted by it keeps its order. Null without
 * permission and outside Hong Kong.
 */
export function useLocalPosition(): Coordinate | null {
    const { locationService } = useServices();
    const isAllowed = useAppSelector((state) => canLocate(state.locationService.access));
    const [position, setPosition] = useState<Coordinate | null>(null);
    useFocusEffect(
        useCallback(() => {
            if (isAllowed) {
                void locationService.getCurrentFix().then(setPosition);
            }
        }, [isAllowed, locationService]),
    );
    return isAllowed && position && findNearestDistrictId(position) ? position : null;
}
