import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { convertToCalendarTime, HOUR_MS, isSameDay, MINUTE_MS } from '../../domain/time';
import { clampReturnTimeMs, RETURN_TIME_STEP_MS } from '../../domain/tracking/returnTime';
import { useFormatter } from '../../providers/useFormatter';
import { useNow } from '../../providers/useNow';
import { AppText, Button, Card, Chip, ChipRow, IconButton, useLayoutStyles } from '../ui';
import { useStyles } from './style';

const PRESET_HOURS = [1, 2, 3, 4, 6, 8, 10, 12, 16, 20];
const DEFAULT_DURATION_MS = 4 * HOUR_MS;

interface ReturnTimePickerProps {
    valueMs: number | null;
    /** When tracking ends. */
    latestMs: number;
    onPick: (timeMs: number | null) => void;
}

export function ReturnTimePicker({
    valueMs,
    latestMs,
    onPick,
}: ReturnTimePickerProps): ReactElement {
    const { t } = useTranslation('tracking');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const nowMs = useNow();
    const [draftMs, setDraftMs] = useState(valueMs ?? nowMs + DEFAULT_DURATION_MS);

    const clampTimeMs = (timeMs: number): number => clampReturnTimeMs(timeMs, nowMs, latestMs);
    const timeMs = clampTimeMs(draftMs);
    const earlierMs = clampTimeMs(timeMs - RETURN_TIME_STEP_MS);
    const laterMs = clampTimeMs(timeMs + RETURN_TIME_STEP_MS);
    const isToday = isSameDay(convertToCalendarTime(timeMs), convertToCalendarTime(nowMs));
    const duration = formatter.formatMinutes(Math.ceil((timeMs - nowMs) / MINUTE_MS));

    return (
        <>
            <Card style={layout.tightColumn}>
                <View style={layout.row}>
                    <IconButton
                        icon="minus"
                        variant="tonal"
                        label={t('return.earlier')}
                        isDisabled={earlierMs === timeMs}
                        onPress={() => setDraftMs(earlierMs)}
                    />
                    <AppText
                        variant="figure"
                        align="center"
                        aria-live="polite"
                        style={[layout.fill, styles.tabularDigits]}
                    >
                        {formatter.formatTime(timeMs)}
                    </AppText>
                    <IconButton
                        icon="plus"
                        variant="tonal"
                        label={t('return.later')}
                        isDisabled={laterMs === timeMs}
                        onPress={() => setDraftMs(laterMs)}
                    />
                </View>
                <AppText variant="secondary" align="center">
                    {t(isToday ? 'return.today' : 'return.tomorrow', { duration })}
                </AppText>
            </Card>
            <ChipRow>
                {PRESET_HOURS.filter((hours) => nowMs + hours * HOUR_MS <= latestMs).map(
                    (hours) => (
                        <Chip
                            key={hours}
                            label={t('return.preset', {
                                duration: formatter.formatMinutes(hours * 60),
                            })}
                            isSelected={clampTimeMs(nowMs + hours * HOUR_MS) === timeMs}
                            onPress={() => setDraftMs(nowMs + hours * HOUR_MS)}
                        />
                    ),
                )}
            </ChipRow>
            <AppText variant="secondary">{t('return.explanation')}</AppText>
            <Button label={t('return.set')} onPress={() => onPick(timeMs)} />
            {valueMs !== null && (
                <Button label={t('return.remove')} variant="outline" onPress={() => onPick(null)} />
            )}
        </>
    );
}
