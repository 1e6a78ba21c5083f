import { TRACKING_DURATION_MS } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { MINUTE_MS } from '../../domain/time';
import { padTwoDigits } from '../../services/formatter';
import { useTheme, type ColorName } from '../../theme';
import { AppText } from '../ui';
import { useStyles } from './style';

const RING_SIZE = 184;
const STROKE_WIDTH = 12;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };

interface CountdownRingProps {
    remainingMinutes: number;
    color: ColorName;
}

export function CountdownRing({ remainingMinutes, color }: CountdownRingProps): ReactElement {
    const { t } = useTranslation('tracking');
    const styles = useStyles();
    const { colors } = useTheme();
    const hours = Math.floor(remainingMinutes / 60);
    const minutes = remainingMinutes % 60;
    const arcLength = (CIRCUMFERENCE * remainingMinutes * MINUTE_MS) / TRACKING_DURATION_MS;
    return (
        <View
            accessible
            role="timer"
            aria-label={t('remainingLabel', { hours, minutes })}
            style={styles.ring}
        >
            <Svg width={RING_SIZE} height={RING_SIZE}>
                <Circle {...CIRCLE} fill="none" stroke={colors.page} />
                <Circle
                    {...CIRCLE}
                    fill="none"
                    stroke={colors[color]}
                    strokeLinecap="round"
                    strokeDasharray={[arcLength, CIRCUMFERENCE]}
                    transform={`rotate(-90 ${CIRCLE.cx} ${CIRCLE.cy})`}
                />
            </Svg>
            <View style={styles.ringLabel}>
                <AppText variant="figure" style={styles.tabularDigits}>
                    {`${padTwoDigits(hours)}:${padTwoDigits(minutes)}`}
                </AppText>
                <AppText variant="secondary">{t('remaining')}</AppText>
            </View>
        </View>
    );
}
