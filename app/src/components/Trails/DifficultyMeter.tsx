import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DIFFICULTIES } from '../../domain/trails/trailSearch';
import { useTheme } from '../../theme';
import { AppText, useLayoutStyles } from '../ui';
import { useStyles } from './style';

/** Darker than the amber of alerts, for a contrast of 3:1 on a white card. */
const LIGHT_THEME_AMBER = '#B36B00';

/** Returns a function that names a difficulty, such as "Demanding" for 3. */
export function useDifficultyName(): (difficulty: number | null) => string {
    const { t } = useTranslation('trails');
    return (difficulty) =>
        t(`difficulty.${DIFFICULTIES.find((level) => level === difficulty) ?? 'unknown'}`);
}

export function DifficultyBars({ difficulty }: { difficulty: number }): ReactElement {
    const styles = useStyles();
    const { colors, isDark } = useTheme();
    const amber = isDark ? colors.amber : LIGHT_THEME_AMBER;
    const red = isDark ? colors.dangerText : colors.red;
    const filledColor = [colors.link, colors.link, amber, red, red][difficulty - 1];
    return (
        <View aria-hidden style={styles.meter}>
            {DIFFICULTIES.map((level) => (
                <View
                    key={level}
                    style={[
                        styles.meterBar,
                        {
                            backgroundColor:
                                level <= difficulty ? filledColor : `${colors.inputBorder}4D`,
                        },
                    ]}
                />
            ))}
        </View>
    );
}

interface DifficultyMeterProps {
    difficulty: number | null;
    /** Follows the difficulty's name on the same line. */
    detail?: string;
}

export function DifficultyMeter({ difficulty, detail }: DifficultyMeterProps): ReactElement {
    const getDifficultyName = useDifficultyName();
    return (
        <View style={useStyles().meterRow}>
            {difficulty !== null && <DifficultyBars difficulty={difficulty} />}
            <AppText variant="secondary" style={useLayoutStyles().shrink}>
                {[getDifficultyName(difficulty), detail].filter(Boolean).join(' · ')}
            </AppText>
        </View>
    );
}
