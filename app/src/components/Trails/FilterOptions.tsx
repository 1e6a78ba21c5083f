import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
    changeDistanceLimit,
    DIFFICULTIES,
    DISTANCE_LIMITS_KM,
    type DistanceRange,
} from '../../domain/trails/trailSearch';
import { useFormatter } from '../../providers/useFormatter';
import { useTheme } from '../../theme';
import { AppText, Chip, Icon, ListRow, RowGroup, useLayoutStyles } from '../ui';
import { DifficultyBars, useDifficultyName } from './DifficultyMeter';
import { useStyles } from './style';

interface FilterOptionsProps<Value> {
    value: Value;
    onChange: (value: Value) => void;
}

export function DifficultyOptions({
    value,
    onChange,
}: FilterOptionsProps<readonly number[]>): ReactElement {
    const { isLargeText } = useTheme();
    const getDifficultyName = useDifficultyName();

    function toggleDifficulty(toggledLevel: number): void {
        onChange(
            DIFFICULTIES.filter((level) => value.includes(level) !== (level === toggledLevel)),
        );
    }

    return (
        <RowGroup>
            {DIFFICULTIES.map((level) => {
                const isChecked = value.includes(level);
                return (
                    <ListRow
                        key={level}
                        title={getDifficultyName(level)}
                        leading={!isLargeText && <DifficultyBars difficulty={level} />}
                        trailing={
                            <Icon
                                name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                                color={isChecked ? 'link' : 'inputBorder'}
                            />
                        }
                        onPress={() => toggleDifficulty(level)}
                        accessibilityProps={{ role: 'checkbox', 'aria-checked': isChecked }}
                    />
                );
            })}
        </RowGroup>
    );
}

const LIMIT_LABEL_KEYS = { minKm: 'atLeast', maxKm: 'atMost' } as const;

export function DistanceOptions({
    value,
    onChange,
}: FilterOptionsProps<DistanceRange>): ReactElement {
    const { t } = useTranslation('trails');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();

    function renderLimit(limitName: keyof DistanceRange): ReactElement {
        const heading = t(LIMIT_LABEL_KEYS[limitName]);
        return (
            <View style={layout.tightColumn}>
                <AppText variant="bodyStrong">{heading}</AppText>
                <View style={styles.limitOptions}>
                    {[null, ...DISTANCE_LIMITS_KM].map((limitKm) => {
                        const label =
                            limitKm === null
                                ? t('noLimit')
                                : formatter.formatDistance(limitKm * 1000);
                        return (
                            <Chip
                                key={label}
                                label={label}
                                accessibilityLabel={`${heading} ${label}`}
                                isSelected={value[limitName] === limitKm}
                                onPress={() =>
                                    onChange(changeDistanceLimit(value, limitName, limitKm))
                                }
                            />
                        );
                    })}
                </View>
            </View>
        );
    }

    return (
        <>
            {renderLimit('minKm')}
            {renderLimit('maxKm')}
        </>
    );
}
