import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName, type Tone } from './Icon';
import { useCardStyles, useLayoutStyles } from './style';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps {
    title: string;
    subtitle?: string | null;
    /** Hidden at large text sizes, where the text needs the width. */
    icon?: IconName;
    tone?: Tone;
    /** Replaces the icon tile. */
    leading?: ReactNode;
    /** Replaces the chevron of a pressable row. */
    trailing?: ReactNode;
    /** Extra content under the subtitle. */
    children?: ReactNode;
    onPress?: () => void;
    accessibilityProps?: Pick<
        TouchableProps,
        'role' | 'aria-label' | 'aria-checked' | 'aria-disabled'
    >;
}

export function ListRow({
    title,
    subtitle,
    icon,
    tone,
    leading,
    trailing,
    children,
    onPress,
    accessibilityProps,
}: ListRowProps): ReactElement {
    const styles = useCardStyles();
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    const content = (
        <>
            {leading ?? (icon && !isLargeText && <IconTile name={icon} tone={tone} />)}
            <View style={layout.fill}>
                <AppText variant="bodyStrong">{title}</AppText>
                {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
                {children}
            </View>
            {trailing ?? (onPress && <Icon name="chevron-right" color="secondaryText" />)}
        </>
    );
    return onPress ? (
        <Touchable onPress={onPress} style={styles.listRow} {...accessibilityProps}>
            {content}
        </Touchable>
    ) : (
        <View style={styles.listRow}>{content}</View>
    );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
    value: boolean;
    onChange: (value: boolean) => void;
    isDisabled?: boolean;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({
    value,
    onChange,
    isDisabled,
    ...rowProps
}: SwitchRowProps): ReactElement {
    const { colors } = useTheme();
    return (
        <ListRow
            {...rowProps}
            onPress={() => !isDisabled && onChange(!value)}
            accessibilityProps={{
                role: 'switch',
                'aria-checked': value,
                'aria-disabled': isDisabled,
            }}
            trailing={
                <View aria-hidden pointerEvents="none">
                    <Switch
                        value={value}
                        disabled={isDisabled}
                        trackColor={{ false: colors.inputBorder, true: colors.green }}
                        thumbColor={colors.white}
                    />
                </View>
            }
        />
    );
}
