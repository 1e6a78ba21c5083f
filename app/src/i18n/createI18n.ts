import { LANGUAGES, type Language } from '@waypost/common';
import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';

import type { Translation } from './defineTranslations';
import * as namespaces from './namespaces';

type Namespaces = typeof namespaces;

declare module 'i18next' {
    interface CustomTypeOptions {
        defaultNS: 'common';
        keySeparator: false;
        resources: { [Name in keyof Namespaces]: Record<keyof Namespaces[Name], string> };
    }
}

function selectResources(languageIndex: number): ResourceLanguage {
    return Object.fromEntries(
        Object.entries<Record<string, Translation>>(namespaces).map(([name, translations]) => [
            name,
            Object.fromEntries(
                Object.entries(translations).map(([key, texts]) => [key, texts[languageIndex]]),
            ),
        ]),
    );
}

export function createI18n(language: Language): I18n {
    const i18n = createInstance();
    void i18n.init({
        lng: language,
        fallbackLng: 'en',
        defaultNS: 'common',
        keySeparator: false,
        initAsync: false,
        resources: Object.fromEntries(
            LANGUAGES.map((code, languageIndex) => [code, selectResources(languageIndex)]),
        ),
        // React Native renders text as text, so there is no markup to escape.
        interpolation: { escapeValue: false },
    });
    return i18n;
}
