import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGateways } from '../../providers/ServicesProvider';
import { SPACING, useTheme } from '../../theme';
import { AppText, Button, IconButton, useBottomInset, type ScreenProps } from '../ui';
import { useStyles } from './style';
import { TranslationText } from './TranslationText';
import { usePhraseSpeech } from './usePhraseSpeech';

/** One phrase in large type, to show to a stranger. */
export function PhraseCardScreen({ route }: ScreenProps<'PhraseCard'>): ReactElement {
    const { phrase } = route.params;
    const { t } = useTranslation(['phrasebook', 'common']);
    const styles = useStyles();
    const { isLargeText } = useTheme();
    const navigation = useNavigation();
    const { keepAwake } = useGateways();
    const insets = useSafeAreaInsets();
    const bottomInset = useBottomInset();
    const { isSpeaking, toggleSpeech } = usePhraseSpeech(phrase);
    useEffect(() => keepAwake.keepScreenOn('phraseCard'), [keepAwake]);
    return (
        <View
            style={[
                styles.card,
                { paddingTop: insets.top + SPACING.sm, paddingBottom: bottomInset },
            ]}
        >
            <IconButton
                icon="close"
                variant="tonal"
                label={t('common:close')}
                onPress={() => navigation.goBack()}
            />
            <ScrollView contentContainerStyle={styles.cardContent}>
                <TranslationText phrase={phrase} variant="poster" align="center" />
                {phrase.romanization && (
                    <AppText
                        variant={isLargeText ? 'secondary' : 'body'}
                        color="secondaryText"
                        align="center"
                    >
                        {phrase.romanization}
                    </AppText>
                )}
                <View style={styles.cardSource}>
                    <AppText variant="bodyStrong" align="center">
                        {phrase.sourceText}
                    </AppText>
                </View>
            </ScrollView>
            <Button
                icon={isSpeaking ? 'stop' : 'volume-high'}
                label={t(isSpeaking ? 'stopSpeaking' : 'speakAloud')}
                onPress={toggleSpeech}
            />
        </View>
    );
}
