import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from './AppText';
import type { OptionListProps } from './OptionList';
import { useControlStyles } from './style';
import { Touchable } from './Touchable';

/** Underlined tabs that share the width, and scroll when their labels do not fit. */
export function TopTabs<Value>({ options, value, onChange }: OptionListProps<Value>): ReactElement {
    const styles = useControlStyles();
    return (
        <ScrollView
            horizontal
            role="tablist"
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.topTabs}
            contentContainerStyle={styles.topTabsContent}
        >
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.label}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => onChange(option.value)}
                        style={[styles.topTab, isSelected && styles.selectedTopTab]}
                    >
                        <AppText variant="topTab" color={isSelected ? 'primary' : 'secondaryText'}>
                            {option.label}
                        </AppText>
                    </Touchable>
                );
            })}
        </ScrollView>
    );
}
