import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type ComponentType, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { getMaxFontSizeMultiplier, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './Sheet';
import { useControlStyles, useLayoutStyles } from './style';

interface InputProps extends TextInputProps {
    ref?: Ref<TextInput>;
}

function Input(inputProps: InputProps): ReactElement {
    const theme = useTheme();
    const styles = useControlStyles();
    const InputComponent = useContext(IsInSheetContext)
        ? (BottomSheetTextInput as ComponentType<InputProps>)
        : TextInput;
    return (
        <InputComponent
            maxFontSizeMultiplier={getMaxFontSizeMultiplier(theme, 'input')}
            placeholderTextColor={theme.colors.secondaryText}
            style={styles.input}
            {...inputProps}
        />
    );
}

interface TextFieldProps extends InputProps {
    label: string;
    /** Fixed text before the value, such as a country code. */
    prefix?: string;
    hint?: string;
    /** Replaces the hint, and is announced by screen readers. */
    error?: string | null;
}

export function TextField({
    label,
    prefix,
    hint,
    error,
    ...inputProps
}: TextFieldProps): ReactElement {
    const styles = useControlStyles();
    const layout = useLayoutStyles();
    return (
        <View style={layout.tightColumn}>
            <AppText variant="label">{label}</AppText>
            <View
                style={[styles.field, styles.outlinedField, Boolean(error) && styles.invalidField]}
            >
                {prefix ? (
                    <AppText variant="input" color="secondaryText">
                        {prefix}
                    </AppText>
                ) : null}
                <Input aria-label={label} {...inputProps} />
            </View>
            {error ? (
                <View style={layout.tightRow}>
                    <Icon name="alert-circle" size={18} color="dangerText" />
                    <AppText
                        role="alert"
                        aria-live="polite"
                        variant="secondary"
                        color="dangerText"
                        style={layout.fill}
                    >
                        {error}
                    </AppText>
                </View>
            ) : null}
            {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
        </View>
    );
}

interface SearchFieldProps {
    /** Also the field's label for screen readers. */
    placeholder: string;
    value: string;
    onChangeText: (value: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactElement {
    const { t } = useTranslation();
    const styles = useControlStyles();
    return (
        <View style={styles.field}>
            <Icon name="magnify" color="secondaryText" />
            <Input
                role="searchbox"
                aria-label={placeholder}
                placeholder={placeholder}
                value={value}
                onChangeText={onChangeText}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
            />
            {value !== '' && (
                <IconButton
                    icon="close-circle"
                    color="secondaryText"
                    label={t('clearSearch')}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}
