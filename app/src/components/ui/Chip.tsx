import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useControlStyles } from './style';
import { Touchable } from './Touchable';

/** A row of chips that scrolls sideways, out to the screen's edges. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
    const styles = useControlStyles();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.chipRow}
            contentContainerStyle={styles.chipRowContent}
        >
            {children}
        </ScrollView>
    );
}

interface ChipProps {
    label: string;
    onPress: () => void;
    isSelected?: boolean;
    icon?: IconName;
    /** `chevron-down` for a chip that opens a sheet; `close` for one that clears a filter. */
    trailingIcon?: IconName;
    accessibilityLabel?: string;
}

export function Chip({
    label,
    onPress,
    isSelected = false,
    icon,
    trailingIcon,
    accessibilityLabel,
}: ChipProps): ReactElement {
    const styles = useControlStyles();
    const color = isSelected ? 'onPrimary' : 'text';
    return (
        <Touchable
            aria-label={accessibilityLabel ?? label}
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.chipTarget}
        >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
                {icon && <Icon name={icon} size={18} color={color} />}
                <AppText variant="chip" color={color}>
                    {label}
                </AppText>
                {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
            </View>
        </Touchable>
    );
}
