import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import Animated, {
    Easing,
    interpolate,
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { getStationery, useStyles } from './style';

const DURATION_MS = 1100;
/** The share of the animation after which the stamp meets the paper. */
const IMPACT_PROGRESS = 0.25;
const CONFETTI_ANGLES_DEGREES = Array.from({ length: 18 }, (_value, index) => index * 20);

/** Presses `children` onto the paper in a burst of confetti. Reduced motion shows only the end. */
export function StampCelebration({ children }: PropsWithChildren): ReactElement {
    const styles = useStyles();
    const { inks } = getStationery(useTheme());
    const progress = useSharedValue(0);

    useEffect(() => {
        progress.set(
            withTiming(1, {
                duration: DURATION_MS,
                easing: Easing.linear,
                reduceMotion: ReduceMotion.System,
            }),
        );
    }, [progress]);

    const stampStyle = useAnimatedStyle(() => ({
        opacity: interpolate(progress.get(), [0, IMPACT_PROGRESS, 1], [0, 1, 1]),
        transform: [
            { scale: interpolate(progress.get(), [0, IMPACT_PROGRESS, 0.4, 1], [1.9, 0.94, 1, 1]) },
        ],
    }));
    const confettiStyle = useAnimatedStyle(() => ({
        opacity: interpolate(progress.get(), [0, IMPACT_PROGRESS, 0.3, 0.7, 1], [0, 0, 1, 1, 0]),
        transform: [
            {
                scale: interpolate(
                    progress.get(),
                    [0, IMPACT_PROGRESS, 0.5, 1],
                    [0.8, 0.8, 1.2, 1.4],
                ),
            },
        ],
    }));

    return (
        <>
            <Animated.View aria-hidden style={[styles.confetti, confettiStyle]}>
                <Svg width="100%" height="100%" viewBox="0 0 100 100">
                    {CONFETTI_ANGLES_DEGREES.map((angleDegrees, index) => (
                        <Rect
                            key={angleDegrees}
                            x={49}
                            y={(index % 3) * 3}
                            width={2}
                            height={index % 2 === 0 ? 6 : 2}
                            rx={1}
                            fill={inks[index % inks.length]}
                            transform={`rotate(${angleDegrees} 50 50)`}
                        />
                    ))}
                </Svg>
            </Animated.View>
            <Animated.View style={[styles.largeStamp, stampStyle]}>{children}</Animated.View>
        </>
    );
}
