import { STATION_NAMES } from '@waypost/api/weather/stations';

import { formatFeedDate, getHourStart } from './feedReplay';

const TEMPERATURES_C = [31, 32, 31, 30, 31, 33];

/** Icon, minimum and maximum temperature, English and Chinese summary. */
const FORECAST_DAYS = [
    [90, 28, 33, 'Mainly fine. Very hot during the day.', '大致天晴，日間酷熱。'],
    [51, 28, 33, 'Sunny periods. Very hot in the afternoon.', '部分時間有陽光，下午酷熱。'],
    [53, 27, 32, 'Sunny periods and one or two showers.', '部分時間有陽光，有一兩陣驟雨。'],
    [54, 27, 31, 'Sunny intervals and a few showers.', '短暫時間有陽光，有幾陣驟雨。'],
    [65, 26, 29, 'Cloudy with showers and thunderstorms.', '多雲，有驟雨及雷暴。'],
    [63, 26, 29, 'Mainly cloudy with occasional showers.', '大致多雲，間中有驟雨。'],
    [60, 26, 30, 'Mainly cloudy.', '大致多雲。'],
    [52, 27, 31, 'Sunny intervals.', '短暫時間有陽光。'],
    [50, 27, 32, 'Fine and hot.', '天晴炎熱。'],
] as const;

const HOT_WEATHER_STATEMENT = {
    en: [
        'Very hot weather is expected during the day. The risk of heat stroke is high.',
        'If you are outdoors, drink plenty of water and rest in the shade.',
    ],
    tc: ['預料日間天氣酷熱，中暑風險高。', '在戶外時應多喝水，並到陰涼處休息。'],
};

/** An invented summer day in the Observatory's formats. */
export function createSampleWeather(dataType: string, isChinese: boolean): unknown {
    const time = getHourStart();
    const responses: Record<string, unknown> = {
        rhrread: {
            icon: [51],
            temperature: {
                recordTime: time,
                data: Object.values(STATION_NAMES).map((name, index) => ({
                    place: name.en,
                    value: TEMPERATURES_C[index % TEMPERATURES_C.length],
                })),
            },
            humidity: { recordTime: time, data: [{ place: 'Hong Kong Observatory', value: 74 }] },
        },
        fnd: {
            weatherForecast: FORECAST_DAYS.map(([icon, minC, maxC, english, chinese], index) => ({
                forecastDate: formatFeedDate(index + 1),
                forecastWeather: isChinese ? chinese : english,
                forecastMintemp: { value: minC },
                forecastMaxtemp: { value: maxC },
                ForecastIcon: icon,
            })),
        },
        warnsum: {
            WHOT: {
                name: 'Very Hot Weather Warning',
                code: 'WHOT',
                actionCode: 'ISSUE',
                issueTime: time,
            },
        },
        warningInfo: {
            details: [
                {
                    warningStatementCode: 'WHOT',
                    updateTime: time,
                    contents: HOT_WEATHER_STATEMENT[isChinese ? 'tc' : 'en'],
                },
            ],
        },
    };
    return responses[dataType];
}
