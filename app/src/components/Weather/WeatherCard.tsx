import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { classifyWarning } from '../../domain/weather/warningKind';
import type { WarningReport } from '../../domain/weather/weatherReport';
import { LEVEL_APPEARANCES, type AlertColors } from '../Alerts/appearance';
import { AppText, Icon, SampleDataNotice, Touchable, useLayoutStyles } from '../ui';
import { WARNING_APPEARANCES } from './appearance';
import { CurrentConditions } from './CurrentConditions';
import { useStyles } from './style';
import { useUncertaintyText } from './useUncertaintyText';
import { useWeather } from './useWeather';
import { WarningStrip } from './WarningStrip';
import { WeatherPanel } from './WeatherPanel';

const MAX_WARNING_COUNT = 2;
const UNCERTAINTY_COLORS: AlertColors = {
    background: 'warningTile',
    foreground: 'warningText',
    border: 'warningTile',
};

function WarningSummary({ report }: { report: WarningReport }): ReactElement {
    const { t } = useTranslation('weather');
    const layout = useLayoutStyles();
    const uncertainty = useUncertaintyText(report);
    const hiddenCount = report.warnings.length - MAX_WARNING_COUNT;
    return (
        <View style={layout.tightColumn}>
            {report.warnings.slice(0, MAX_WARNING_COUNT).map(({ code, name }) => {
                const { kind, level } = classifyWarning(code);
                return (
                    <WarningStrip
                        key={code}
                        icon={WARNING_APPEARANCES[kind].icon}
                        label={name}
                        colors={LEVEL_APPEARANCES[level]}
                        hasChevron
                    />
                );
            })}
            {hiddenCount > 0 && (
                <WarningStrip
                    icon="plus"
                    label={t('moreWarnings', { value: hiddenCount })}
                    hasChevron
                />
            )}
            {uncertainty && (
                <WarningStrip
                    icon="help-circle-outline"
                    label={uncertainty.title}
                    colors={UNCERTAINTY_COLORS}
                    hasChevron
                />
            )}
            {!uncertainty && report.warnings.length === 0 && (
                <WarningStrip icon="check-circle-outline" label={t('noWarnings')} hasChevron />
            )}
        </View>
    );
}

function LoadingContent(): ReactElement {
    const { t } = useTranslation('weather');
    const styles = useStyles();
    const layout = useLayoutStyles();
    return (
        <View accessible role="progressbar" aria-label={t('loading')} style={layout.column}>
            <View style={styles.skeletonLine} />
            <View style={styles.skeletonFigure} />
            <View style={styles.strip} />
        </View>
    );
}

function UnavailableContent(): ReactElement {
    const { t } = useTranslation('weather');
    const layout = useLayoutStyles();
    return (
        <View style={layout.row}>
            <View style={[layout.fill, layout.tightColumn]}>
                <AppText variant="cardTitle" color="white">
                    {t('unavailable')}
                </AppText>
                <AppText variant="secondary" color="white">
                    {t('unavailableHint')}
                </AppText>
            </View>
            <Icon name="cloud-off-outline" size={48} color="lime" />
        </View>
    );
}

/** The current weather and warnings. It opens the Weather screen. */
export function WeatherCard(): ReactElement {
    const { t } = useTranslation('weather');
    const navigation = useNavigation();
    const layout = useLayoutStyles();
    const { data, isLoading, nowMs, warningReport } = useWeather();
    return (
        <View style={layout.tightColumn}>
            <Touchable
                accessibilityHint={t('openHint')}
                onPress={() => navigation.navigate('Weather')}
            >
                <WeatherPanel>
                    {isLoading && <LoadingContent />}
                    {!isLoading && !data && <UnavailableContent />}
                    {data && <CurrentConditions weather={data} nowMs={nowMs} />}
                    {data && <WarningSummary report={warningReport} />}
                </WeatherPanel>
            </Touchable>
            {data?.isSample && <SampleDataNotice />}
        </View>
    );
}
