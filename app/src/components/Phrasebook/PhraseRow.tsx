import { useNavigation } from '@react-navigation/native';
import type { Phrase } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/useAppSelector';
import { AppText, IconButton, showToast, Touchable } from '../ui';
import { useStyles } from './style';
import { TranslationText } from './TranslationText';
import { usePhraseSpeech } from './usePhraseSpeech';

export function PhraseRow({ phrase }: { phrase: Phrase }): ReactElement {
    const { t } = useTranslation(['phrasebook', 'common']);
    const styles = useStyles();
    const navigation = useNavigation();
    const { phrasebook } = useServices();
    const isFavourite = useAppSelector((state) =>
        state.phrasebook.favouriteIds.includes(phrase.id),
    );
    const showPhrase = (): void => navigation.navigate('PhraseCard', { phrase });
    const { isSpeaking, toggleSpeech } = usePhraseSpeech(phrase, showPhrase);

    function toggleFavourite(): void {
        phrasebook.toggleFavourite(phrase.id).catch(() => showToast(t('common:saveFailed')));
    }

    return (
        <View style={styles.row}>
            <Touchable
                accessibilityHint={t('showCard')}
                onPress={showPhrase}
                style={styles.rowText}
            >
                {phrase.sourceText !== phrase.translation && (
                    <AppText variant="secondary">{phrase.sourceText}</AppText>
                )}
                <TranslationText phrase={phrase} variant="phrase" />
                {phrase.romanization && (
                    <AppText variant="secondary">{phrase.romanization}</AppText>
                )}
            </Touchable>
            <View style={styles.rowActions}>
                <IconButton
                    icon={isFavourite ? 'star' : 'star-outline'}
                    color={isFavourite ? 'warningText' : 'secondaryText'}
                    label={t('favourite', { phrase: phrase.sourceText })}
                    isSelected={isFavourite}
                    onPress={toggleFavourite}
                />
                <IconButton
                    icon="volume-high"
                    variant={isSpeaking ? 'filled' : 'tonal'}
                    label={
                        isSpeaking ? t('stopSpeaking') : t('speak', { phrase: phrase.sourceText })
                    }
                    onPress={toggleSpeech}
                />
            </View>
        </View>
    );
}
