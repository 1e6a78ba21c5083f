import type { Phrase } from '@waypost/common';
import type { ReactElement } from 'react';

import { isRightToLeft, PHRASE_LANGUAGES } from '../../domain/travel/phraseLanguages';
import { AppText, type AppTextProps } from '../ui';
import { useStyles } from './style';

interface TranslationTextProps extends Pick<AppTextProps, 'variant' | 'align'> {
    phrase: Phrase;
}

export function TranslationText({ phrase, variant, align }: TranslationTextProps): ReactElement {
    const styles = useStyles();
    const isRtl = isRightToLeft(phrase.languageCode);
    return (
        <AppText
            variant={variant}
            align={align ?? (isRtl ? 'right' : undefined)}
            accessibilityLanguage={PHRASE_LANGUAGES[phrase.languageCode].voiceTags[0]}
            style={[styles.translation, isRtl && styles.rightToLeft]}
        >
            {phrase.translation}
        </AppText>
    );
}
