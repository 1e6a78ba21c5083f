import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { useCardStyles } from './style';

/** A distance post among hills, with `icon` on its plate. */
function PostIllustration({ icon }: { icon: IconName }): ReactElement {
    const { colors } = useTheme();
    const styles = useCardStyles();
    return (
        <View aria-hidden style={styles.emptyStateIllustration}>
            <Svg width={176} height={120} viewBox="0 0 176 120">
                <Rect width={176} height={120} fill={colors.sea} opacity={0.7} />
                <Circle cx={138} cy={34} r={11} fill={colors.lime} />
                <Path
                    d="M0 84 30 52q5-5 10 0l34 32 52-26q6-3 11 1l39 29v32H0Z"
                    fill={colors.contour}
                    opacity={0.45}
                />
                <Path d="M0 100q44-22 92-6t84-6v32H0Z" fill={colors.contour} opacity={0.85} />

                <Rect x={83} y={60} width={10} height={46} rx={3} fill={colors.teal} />
                <Rect x={62} y={20} width={52} height={44} rx={10} fill={colors.teal} />
            </Svg>
            <View style={styles.emptyStateIcon}>
                <Icon name={icon} size={30} color="lime" />
            </View>
        </View>
    );
}

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message?: string;
    action?: { label: string; onPress: () => void };
}

/** For empty lists, errors and denied permissions: a picture, one sentence and one action. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
    const styles = useCardStyles();
    const { isLargeText } = useTheme();
    return (
        <View style={styles.emptyState}>
            {!isLargeText && <PostIllustration icon={icon} />}
            <AppText variant="section" align="center" role="heading">
                {title}
            </AppText>
            {message ? (
                <AppText
                    variant={isLargeText ? 'secondary' : 'body'}
                    color="secondaryText"
                    align="center"
                >
                    {message}
                </AppText>
            ) : null}
            {action && <Button {...action} isCompact style={styles.emptyStateAction} />}
        </View>
    );
}
