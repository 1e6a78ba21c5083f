import type { Weather } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findCondition } from '../../domain/weather/condition';
import { isObservationOld } from '../../domain/weather/weatherReport';
import { useFormatter } from '../../providers/useFormatter';
import { AppText, Icon, useLayoutStyles } from '../ui';
import { CONDITION_ICONS } from './appearance';
import { useStyles } from './style';
import { useDistrictName } from './useDistrictName';

/** The content of a `WeatherPanel`. */
export function CurrentConditions({
    weather,
    nowMs,
}: {
    weather: Weather;
    nowMs: number;
}): ReactElement {
    const { t } = useTranslation('weather');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const getDistrictName = useDistrictName();
    const condition = findCondition(weather.iconCode);
    const observedAtMs = weather.observedAt === null ? null : Date.parse(weather.observedAt);
    const isOld = observedAtMs !== null && isObservationOld(observedAtMs, nowMs);
    const heading = [
        getDistrictName(weather.district),
        observedAtMs !== null && !isOld && formatter.formatTime(observedAtMs),
    ];
    const details = [
        weather.tempC === null && t('noObservation'),
        condition && t(`condition.${condition}`),
        weather.humidity !== null && t('humidity', { value: weather.humidity }),
    ];

    return (
        <View>
            <View style={layout.tightRow}>
                <Icon name="map-marker" size={16} color="white" />
                <AppText variant="secondary" color="white" style={layout.fill}>
                    {heading.filter(Boolean).join(' · ')}
                </AppText>
            </View>
            <View style={layout.row}>
                <AppText variant="figure" color="white" style={[styles.temperature, layout.fill]}>
                    {weather.tempC === null ? '—' : `${Math.round(weather.tempC)}°`}
                </AppText>
                {condition && <Icon name={CONDITION_ICONS[condition]} size={64} color="lime" />}
            </View>
            <AppText variant="secondary" color="white">
                {details.filter(Boolean).join(' · ')}
            </AppText>
            {isOld && (
                <View style={layout.tightRow}>
                    <Icon name="clock-alert-outline" size={16} color="white" />
                    <AppText variant="label" color="white" style={layout.fill}>
                        {t('observedAgo', { age: formatter.formatAge(nowMs - observedAtMs) })}
                    </AppText>
                </View>
            )}
        </View>
    );
}
