/** The Observatory's icon numbers for each condition. */
const ICON_CODES = {
    sunny: [50],
    sunnyPeriods: [51],
    sunnyIntervals: [52],
    sunnyShowers: [53, 54],
    cloudy: [60],
    overcast: [61],
    lightRain: [62],
    rain: [63],
    heavyRain: [64],
    thunderstorms: [65],
    fineNight: [70, 71, 72, 73, 74, 75],
    mainlyCloudy: [76],
    mainlyFine: [77],
    windy: [80],
    dry: [81],
    humid: [82],
    fog: [83],
    mist: [84],
    haze: [85],
    hot: [90],
    warm: [91],
    cool: [92],
    cold: [93],
};

export type Condition = keyof typeof ICON_CODES;
const CONDITIONS = Object.keys(ICON_CODES) as Condition[];

export function findCondition(iconCode: number | null): Condition | null {
    return (
        CONDITIONS.find((condition) => ICON_CODES[condition].some((code) => code === iconCode)) ??
        null
    );
}
