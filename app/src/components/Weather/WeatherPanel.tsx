import { useId, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';
import { useStyles } from './style';

/** The teal gradient card, which is the same in both themes. */
export function WeatherPanel({ children }: PropsWithChildren): ReactElement {
    const styles = useStyles();
    const { colors } = useTheme();
    const gradientId = useId();
    return (
        <View style={styles.panel}>
            <View style={StyleSheet.absoluteFill} aria-hidden>
                <Svg width="100%" height="100%">
                    <Defs>
                        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
                            <Stop offset="0" stopColor={colors.teal} />
                            <Stop offset="1" stopColor={colors.green} />
                        </LinearGradient>
                    </Defs>
                    <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
                </Svg>
            </View>
            {children}
        </View>
    );
}
