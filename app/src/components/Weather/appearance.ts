import type { Condition } from '../../domain/weather/condition';
import type { WarningKind, WarningLevel } from '../../domain/weather/warningKind';
import type { IconName, Tone } from '../ui';

export const CONDITION_ICONS: Record<Condition, IconName> = {
    sunny: 'weather-sunny',
    sunnyPeriods: 'weather-partly-cloudy',
    sunnyIntervals: 'weather-partly-cloudy',
    sunnyShowers: 'weather-partly-rainy',
    cloudy: 'weather-cloudy',
    overcast: 'weather-cloudy',
    lightRain: 'weather-rainy',
    rain: 'weather-rainy',
    heavyRain: 'weather-pouring',
    thunderstorms: 'weather-lightning-rainy',
    fineNight: 'weather-night',
    mainlyCloudy: 'weather-night-partly-cloudy',
    mainlyFine: 'weather-night-partly-cloudy',
    windy: 'weather-windy',
    dry: 'water-off-outline',
    humid: 'water-percent',
    fog: 'weather-fog',
    mist: 'weather-fog',
    haze: 'weather-hazy',
    hot: 'sun-thermometer-outline',
    warm: 'thermometer',
    cool: 'thermometer-low',
    cold: 'snowflake-thermometer',
};

export const WARNING_TONES: Record<WarningLevel, Tone> = {
    amber: 'warning',
    red: 'danger',
    black: 'danger',
};

const TYPHOON = { icon: 'weather-hurricane', guideId: 'typhoon' } as const;
const RAINSTORM = { icon: 'weather-pouring', guideId: 'rainstorm' } as const;

/** `guideId` is the safety guide that a warning links to. */
export const WARNING_APPEARANCES: Record<WarningKind, { icon: IconName; guideId?: string }> = {
    typhoonStandby: TYPHOON,
    strongWind: TYPHOON,
    galeExpected: TYPHOON,
    gale: TYPHOON,
    hurricane: TYPHOON,
    amberRain: RAINSTORM,
    redRain: RAINSTORM,
    blackRain: RAINSTORM,
    thunderstorm: { icon: 'weather-lightning', guideId: 'rainstorm' },
    landslip: { icon: 'landslide', guideId: 'landslip' },
    flooding: { icon: 'home-flood', guideId: 'rainstorm' },
    hot: { icon: 'thermometer', guideId: 'hiking' },
    cold: { icon: 'snowflake-thermometer' },
    frost: { icon: 'snowflake' },
    fire: { icon: 'fire', guideId: 'hill-fire' },
    monsoon: { icon: 'weather-windy' },
    tsunami: { icon: 'tsunami', guideId: 'earthquake' },
    other: { icon: 'weather-cloudy-alert' },
};
