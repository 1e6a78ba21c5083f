import { Input, Textarea } from '@mantine/core';
import { LANGUAGES, type Language, type LocalizedText } from '@waypost/common';
import { useId, type ReactElement, type ReactNode } from 'react';

import classes from './style.module.css';

export const LANGUAGE_NAMES: Record<Language, string> = {
    en: 'English',
    'zh-Hant': 'Traditional Chinese',
    'zh-Hans': 'Simplified Chinese',
};

const LANGUAGE_TAGS: Record<Language, string> = { en: 'EN', 'zh-Hant': '繁', 'zh-Hans': '简' };

interface LocalizedTextInputProps {
    label: string;
    value?: LocalizedText | null;
    /** A language whose input is empty is left out, so no text at all is `{}`. */
    onChange: (value: LocalizedText) => void;
    description?: ReactNode;
    error?: ReactNode;
    isRequired?: boolean;
    isMultiline?: boolean;
}

/** One text in three languages. Each input's accessible name is like "Title (English)". */
export function LocalizedTextInput({
    label,
    value,
    onChange,
    description,
    error,
    isRequired = false,
    isMultiline = false,
}: LocalizedTextInputProps): ReactElement {
    const id = useId();

    function changeTranslation(language: Language, typedText: string): void {
        // Line breaks that a stored text already has must survive an edit.
        const canHaveLineBreaks = isMultiline || value?.[language]?.includes('\n');
        const translation = canHaveLineBreaks ? typedText : typedText.replaceAll('\n', ' ');
        const entries = Object.entries({ ...value, [language]: translation });
        onChange(Object.fromEntries(entries.filter(([, text]) => text !== '')));
    }

    return (
        <Input.Wrapper
            id={id}
            className={classes.localizedText}
            size="md"
            label={label}
            labelElement="div"
            description={description}
            error={error}
            withAsterisk={isRequired}
        >
            <div className={classes.translations}>
                {LANGUAGES.map((language) => (
                    <Textarea
                        key={language}
                        lang={language}
                        aria-label={`${label} (${LANGUAGE_NAMES[language]})`}
                        aria-errormessage={error ? `${id}-error` : undefined}
                        placeholder={LANGUAGE_NAMES[language]}
                        leftSection={LANGUAGE_TAGS[language]}
                        classNames={{ section: classes.languageTag, input: classes.translation }}
                        autosize
                        minRows={isMultiline ? 2 : 1}
                        error={Boolean(error)}
                        value={value?.[language] ?? ''}
                        onChange={(event) => changeTranslation(language, event.currentTarget.value)}
                    />
                ))}
            </div>
        </Input.Wrapper>
    );
}
