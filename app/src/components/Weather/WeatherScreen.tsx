import type { DistrictId } from '@waypost/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WarningReport } from '../../domain/weather/weatherReport';
import { useAppSelector } from '../../store/useAppSelector';
import { LocationPrompt } from '../Location/LocationPrompt';
import {
    AppText,
    Banner,
    Chip,
    ChipRow,
    ResourceView,
    Screen,
    SectionHeader,
    useUpdateSettings,
} from '../ui';
import { CurrentConditions } from './CurrentConditions';
import { DistrictSheet } from './DistrictSheet';
import { Forecast } from './Forecast';
import { useDistrictName } from './useDistrictName';
import { useUncertaintyText } from './useUncertaintyText';
import { useWeather } from './useWeather';
import { WarningCard } from './WarningCard';
import { WeatherPanel } from './WeatherPanel';

function Warnings({ report, nowMs }: { report: WarningReport; nowMs: number }): ReactElement {
    const { t } = useTranslation('weather');
    const uncertainty = useUncertaintyText(report);
    return (
        <>
            <SectionHeader title={t('warnings')} />
            {uncertainty && <Banner icon="help-circle-outline" tone="warning" {...uncertainty} />}
            {!uncertainty && report.warnings.length === 0 && (
                <Banner icon="check-circle-outline" title={t('noWarnings')} />
            )}
            {report.warnings.map((warning) => (
                <WarningCard key={warning.code} warning={warning} nowMs={nowMs} />
            ))}
        </>
    );
}

export function WeatherScreen(): ReactElement {
    const { t } = useTranslation(['weather', 'info']);
    const resource = useWeather();
    const getDistrictName = useDistrictName();
    const updateSettings = useUpdateSettings();
    const chosenDistrictId = useAppSelector((state) => state.settings.districtId);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const [hasChosenLocation, setHasChosenLocation] = useState(false);
    const { nowMs } = resource;
    const districtName = getDistrictName(resource.districtId);

    function chooseDistrict(districtId: DistrictId | null): void {
        setHasChosenLocation(districtId === null);
        updateSettings({ districtId });
    }

    return (
        <Screen title={t('title')} onRefresh={resource.refresh}>
            <ChipRow>
                <Chip
                    icon="map-marker"
                    trailingIcon="chevron-down"
                    label={districtName}
                    accessibilityLabel={t('info:district.change', { name: districtName })}
                    onPress={() => setIsSheetOpen(true)}
                />
            </ChipRow>
            {hasChosenLocation && <LocationPrompt message={t('locationReason')} />}
            <ResourceView resource={resource}>
                {(weather) => (
                    <>
                        {weather.district !== resource.districtId &&
                            resource.status === 'failed' && (
                                <AppText variant="secondary">
                                    {t('otherDistrict', {
                                        requested: districtName,
                                        shown: getDistrictName(weather.district),
                                    })}
                                </AppText>
                            )}
                        <WeatherPanel>
                            <CurrentConditions weather={weather} nowMs={nowMs} />
                        </WeatherPanel>
                        <Warnings report={resource.warningReport} nowMs={nowMs} />
                        <SectionHeader title={t('forecast')} />
                        <Forecast forecast={weather.forecast} nowMs={nowMs} />
                        {!weather.isSample && (
                            <AppText variant="caption">
                                {[
                                    weather.stationName &&
                                        t('station', { name: weather.stationName }),
                                    t('credit'),
                                ]
                                    .filter(Boolean)
                                    .join('\n')}
                            </AppText>
                        )}
                    </>
                )}
            </ResourceView>
            <DistrictSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                value={chosenDistrictId}
                onChange={chooseDistrict}
            />
        </Screen>
    );
}
