import { PHRASE_LANGUAGE_CODES } from '@waypost/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PHRASE_LANGUAGES } from '../../domain/travel/phraseLanguages';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/useAppSelector';
import { useTheme } from '../../theme';
import { Chip, IconButton, OptionSheet } from '../ui';
import { useStyles } from './style';

export function LanguagePicker(): ReactElement {
    const { t } = useTranslation('phrasebook');
    const styles = useStyles();
    const { isLargeText } = useTheme();
    const { phrasebook } = useServices();
    const languageCode = useAppSelector((state) => state.phrasebook.languageCode);
    const [isOpen, setIsOpen] = useState(false);
    const language = t(`language.${languageCode}`);
    const label = t('changeLanguage', { language });
    const openPicker = (): void => setIsOpen(true);
    return (
        <View style={styles.languageChip}>
            {isLargeText ? (
                <IconButton icon="translate" variant="filled" label={label} onPress={openPicker} />
            ) : (
                <Chip
                    label={language}
                    accessibilityLabel={label}
                    trailingIcon="chevron-down"
                    onPress={openPicker}
                />
            )}
            <OptionSheet
                isOpen={isOpen}
                onClose={() => setIsOpen(false)}
                title={t('chooseLanguage')}
                options={PHRASE_LANGUAGE_CODES.map((code) => ({
                    value: code,
                    label: t(`language.${code}`),
                    description: PHRASE_LANGUAGES[code].nativeName,
                }))}
                value={languageCode}
                onChange={(code) => void phrasebook.selectLanguage(code)}
            />
        </View>
    );
}
