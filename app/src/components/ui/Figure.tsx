import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { TextVariant } from '../../theme';
import { AppText } from './AppText';
import { useCardStyles } from './style';

interface FigureProps {
    label: string;
    value: string;
    unit?: string;
    variant?: Extract<TextVariant, 'figure' | 'headline' | 'section' | 'cardTitle'>;
    style?: StyleProp<ViewStyle>;
}

/** A labelled number, such as "Distance 2.41 km". */
export function Figure({
    label,
    value,
    unit,
    variant = 'headline',
    style,
}: FigureProps): ReactElement {
    const styles = useCardStyles();
    return (
        <View accessible aria-label={[label, value, unit].filter(Boolean).join(' ')} style={style}>
            <AppText variant="secondary">{label}</AppText>
            <View style={styles.figureValue}>
                <AppText variant={variant} style={styles.tabularDigits}>
                    {value}
                </AppText>
                {unit ? <AppText variant="secondary">{unit}</AppText> : null}
            </View>
        </View>
    );
}
