import type { Phrase } from '@waypost/common';
import { useTranslation } from 'react-i18next';

import { useGateways, useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/useAppSelector';
import { useDialog } from '../ui';

interface PhraseSpeech {
    isSpeaking: boolean;
    toggleSpeech: () => void;
}

/** `showPhrase` is offered in place of speech when the phone cannot speak the language. */
export function usePhraseSpeech(phrase: Phrase, showPhrase?: () => void): PhraseSpeech {
    const { t } = useTranslation('phrasebook');
    const { phrasebook } = useServices();
    const { config } = useGateways();
    const showDialog = useDialog();
    const isSpeaking = useAppSelector((state) => state.phrasebook.speakingPhraseId === phrase.id);

    async function speakPhrase(): Promise<void> {
        const result = await phrasebook.speakPhrase(phrase);
        if (result === 'ended') {
            return;
        }
        const language = t(`language.${phrase.languageCode}`);
        const isConfirmed = await showDialog({
            title: t(result === 'voiceMissing' ? 'voiceMissing' : 'speechFailed', { language }),
            message: t(`installVoice.${config.platform}`),
            confirmLabel: showPhrase && t('showPhrase'),
        });
        if (isConfirmed) {
            showPhrase?.();
        }
    }

    return {
        isSpeaking,
        toggleSpeech: () => void (isSpeaking ? phrasebook.stopSpeaking() : speakPhrase()),
    };
}
