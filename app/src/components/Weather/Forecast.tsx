import type { ForecastDay } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HONG_KONG_UTC_OFFSET_MINUTES } from '../../domain/time';
import { findCondition } from '../../domain/weather/condition';
import { getForecastStartMs, listUpcomingDays } from '../../domain/weather/weatherReport';
import { useFormatter } from '../../providers/useFormatter';
import { AppText, Banner, Icon, RowGroup, useLayoutStyles } from '../ui';
import { CONDITION_ICONS } from './appearance';
import { useStyles } from './style';

interface ForecastRowProps {
    day: ForecastDay;
    /** The extremes of all the days, which are the ends of the temperature bar. */
    lowestC: number;
    highestC: number;
    nowMs: number;
}

function ForecastRow({ day, lowestC, highestC, nowMs }: ForecastRowProps): ReactElement {
    const { t } = useTranslation('weather');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const startMs = getForecastStartMs(day);
    const condition = findCondition(day.iconCode);
    const weekday =
        startMs <= nowMs
            ? t('today')
            : formatter.formatWeekday(startMs, HONG_KONG_UTC_OFFSET_MINUTES);
    const date = formatter.formatDate(startMs, startMs, HONG_KONG_UTC_OFFSET_MINUTES);
    const range = t('temperatureRange', { min: day.minC, max: day.maxC });

    return (
        <View
            accessible
            aria-label={`${weekday} ${date}, ${range}. ${day.summary}`}
            style={styles.forecastRow}
        >
            <View style={layout.wrappingRow}>
                <View style={styles.forecastDay}>
                    <Icon
                        name={condition ? CONDITION_ICONS[condition] : 'calendar-blank-outline'}
                        size={28}
                        color="icon"
                    />
                    <AppText variant="bodyStrong" style={layout.shrink}>
                        {weekday} <AppText variant="secondary">{date}</AppText>
                    </AppText>
                </View>
                <View style={styles.temperatureRange}>
                    <AppText color="secondaryText">{day.minC}°</AppText>
                    <View style={styles.temperatureTrack}>
                        <View style={{ flex: day.minC - lowestC }} />
                        <View style={[styles.temperatureBar, { flex: day.maxC - day.minC }]} />
                        <View style={{ flex: highestC - day.maxC }} />
                    </View>
                    <AppText variant="bodyStrong">{day.maxC}°</AppText>
                </View>
            </View>
            <AppText variant="secondary">{day.summary}</AppText>
        </View>
    );
}

export function Forecast({
    forecast,
    nowMs,
}: {
    forecast: ForecastDay[];
    nowMs: number;
}): ReactElement {
    const { t } = useTranslation('weather');
    const days = listUpcomingDays(forecast, nowMs);
    if (days.length === 0) {
        return <Banner icon="calendar-remove-outline" title={t('noForecast')} />;
    }
    const lowestC = Math.min(...days.map((day) => day.minC));
    const highestC = Math.max(...days.map((day) => day.maxC));
    return (
        <RowGroup>
            {days.map((day) => (
                <ForecastRow
                    key={day.date}
                    day={day}
                    lowestC={lowestC}
                    highestC={highestC}
                    nowMs={nowMs}
                />
            ))}
        </RowGroup>
    );
}
