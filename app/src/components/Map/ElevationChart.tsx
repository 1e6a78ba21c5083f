import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Polygon, Polyline } from 'react-native-svg';

import {
    calculateElevationRange,
    reduceSamples,
    type ElevationRange,
    type ElevationSample,
} from '../../domain/map/elevationProfile';
import { useFormatter } from '../../providers/useFormatter';
import { useTheme } from '../../theme';
import { AppText, useLayoutStyles } from '../ui';
import { CHART_HEIGHT, useStyles } from './style';
import { useMeasuredSize } from './useMeasuredSize';

const MAX_PLOTTED_SAMPLE_COUNT = 300;
/** Half a line of the axis labels, so that the limits line up with them. */
const PLOT_MARGIN = 8;
/** A flat route must look flat, so the axis spans at least this height. */
const MIN_AXIS_SPAN_M = 50;

interface PlotProps {
    samples: readonly ElevationSample[];
    axis: ElevationRange;
    lengthM: number;
    width: number;
}

function Plot({ samples, axis, lengthM, width }: PlotProps): ReactElement {
    const { colors } = useTheme();
    const pointsPerMetre = (CHART_HEIGHT - 2 * PLOT_MARGIN) / (axis.maxM - axis.minM);
    const points = reduceSamples(samples, MAX_PLOTTED_SAMPLE_COUNT).flatMap(
        ({ distanceM, elevationM }) => [
            (distanceM / lengthM) * width,
            PLOT_MARGIN + (axis.maxM - elevationM) * pointsPerMetre,
        ],
    );
    const areaPoints = [...points, width, CHART_HEIGHT, points[0], CHART_HEIGHT];
    return (
        <Svg width={width} height={CHART_HEIGHT}>
            {[PLOT_MARGIN, CHART_HEIGHT - PLOT_MARGIN].map((y) => (
                <Line
                    key={y}
                    x2={width}
                    y1={y}
                    y2={y}
                    stroke={colors.divider}
                    strokeDasharray="3 4"
                />
            ))}
            <Polygon points={areaPoints.join(' ')} fill={colors.link} fillOpacity={0.16} />
            <Polyline
                points={points.join(' ')}
                fill="none"
                stroke={colors.link}
                strokeWidth={2}
                strokeLinejoin="round"
            />
        </Svg>
    );
}

/** Fills the available width. Renders nothing unless the samples span a distance. */
export const ElevationChart = memo(function ElevationChart({
    samples,
}: {
    samples: readonly ElevationSample[];
}): ReactElement | null {
    const { t } = useTranslation('map');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const [size, handleLayout] = useMeasuredSize();
    const lengthM = samples.at(-1)?.distanceM ?? 0;
    if (samples.length < 2 || lengthM === 0) {
        return null;
    }

    const { minM, maxM } = calculateElevationRange(samples);
    const axis = { minM, maxM: Math.max(maxM, minM + MIN_AXIS_SPAN_M) };
    const renderLabel = (text: string): ReactElement => (
        <AppText variant="tab" color="secondaryText" align="right">
            {text}
        </AppText>
    );
    return (
        <View
            accessible
            role="img"
            aria-label={t('elevationProfile', { min: Math.round(minM), max: Math.round(maxM) })}
            style={styles.chart}
        >
            <View style={layout.fill}>
                <View onLayout={handleLayout} style={styles.chartPlot}>
                    {size && (
                        <Plot samples={samples} axis={axis} lengthM={lengthM} width={size.width} />
                    )}
                </View>
                <View style={styles.chartDistanceAxis}>
                    {renderLabel('0')}
                    {renderLabel(formatter.formatDistance(lengthM))}
                </View>
            </View>
            <View style={styles.chartElevationAxis}>
                {renderLabel(t('elevation', { value: Math.round(axis.maxM) }))}
                {renderLabel(t('elevation', { value: Math.round(axis.minM) }))}
            </View>
        </View>
    );
});
