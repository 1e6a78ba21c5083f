import type { DistrictId, Weather } from '@waypost/common';
import { useEffect } from 'react';

import { createWarningReport, type WarningReport } from '../../domain/weather/weatherReport';
import { useServices } from '../../providers/ServicesProvider';
import type { Resource } from '../../providers/useCollection';
import { useNow } from '../../providers/useNow';
import { canLocate } from '../../services/location/location.service';
import { useAppSelector } from '../../store/useAppSelector';

export interface WeatherResource extends Resource<Weather> {
    districtId: DistrictId;
    warningReport: WarningReport;
    /** True before the first response or failure, when there is no offline copy. */
    isLoading: boolean;
    nowMs: number;
}

/** Gives the weather, and keeps it up to date while mounted. */
export function useWeather(): WeatherResource {
    const { weather } = useServices();
    const weatherState = useAppSelector((state) => state.weather);
    const isFollowingLocation = useAppSelector(
        (state) => state.settings.districtId === null && canLocate(state.locationService.access),
    );
    const nowMs = useNow();

    useEffect(() => {
        if (isFollowingLocation) {
            void weather.locateDistrict();
        }
    }, [weather, isFollowingLocation]);

    useEffect(() => {
        void weather.refreshIfDue();
    }, [weather, nowMs]);

    return {
        ...weatherState,
        warningReport: createWarningReport(weatherState.data, nowMs),
        isLoading: weatherState.data === null && weatherState.status !== 'failed',
        nowMs,
        refresh: () => weather.refresh(),
    };
}
