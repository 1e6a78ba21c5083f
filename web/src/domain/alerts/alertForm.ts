import {
    alertDraftSchema,
    isAlertActive,
    TRAVEL_LEVEL_TEXTS,
    type AlertDraft,
    type AlertLevel,
    type AlertType,
    type LocalizedText,
    type ManagedAlert,
} from '@waypost/common';

import { formatDateTimeInput, parseDateTimeInput } from '../formatTime';
import { validateForm, type FieldErrors } from '../validateForm';

export interface AlertFormValues {
    type: AlertType;
    level: AlertLevel;
    countryCode: string | null;
    destination: LocalizedText;
    scope: LocalizedText;
    title: LocalizedText;
    body: LocalizedText;
    /** The value of a `datetime-local` input; empty if the alert stays until it is withdrawn. */
    expiresAt: string;
    /** The input's value is also empty while it holds a date without a time. */
    isExpiryIncomplete: boolean;
}

export const EMPTY_ALERT_FORM: AlertFormValues = {
    type: 'travel',
    level: 'none',
    countryCode: null,
    destination: {},
    scope: {},
    title: {},
    body: {},
    expiresAt: '',
    isExpiryIncomplete: false,
};

export function createFormValues(alert: ManagedAlert): AlertFormValues {
    return {
        type: alert.type,
        level: alert.level,
        countryCode: alert.countryCode,
        destination: alert.destination ?? {},
        scope: alert.scope ?? {},
        title: alert.title,
        body: alert.body,
        expiresAt: alert.expiresAt === null ? '' : formatDateTimeInput(alert.expiresAt),
        isExpiryIncomplete: false,
    };
}

function removeBlankTranslations(text: LocalizedText): LocalizedText {
    return Object.fromEntries(Object.entries(text).filter(([, value]) => value.trim() !== ''));
}

function convertOptionalText(text: LocalizedText): LocalizedText | null {
    const translations = removeBlankTranslations(text);
    return Object.keys(translations).length === 0 ? null : translations;
}

export function createDraft(values: AlertFormValues): AlertDraft {
    const isTravel = values.type === 'travel';
    return {
        type: values.type,
        level: values.level,
        countryCode: isTravel ? values.countryCode : null,
        destination: isTravel ? convertOptionalText(values.destination) : null,
        scope: isTravel ? convertOptionalText(values.scope) : null,
        title: removeBlankTranslations(values.title),
        body: removeBlankTranslations(values.body),
        expiresAt: parseDateTimeInput(values.expiresAt),
    };
}

export function validateAlertForm(values: AlertFormValues, nowMs: number): FieldErrors {
    const draft = createDraft(values);
    const errors = validateForm(alertDraftSchema, draft);
    if (values.isExpiryIncomplete) {
        errors.expiresAt = 'Enter both the date and the time, or clear the field';
    } else if (!isAlertActive({ expiresAt: draft.expiresAt, withdrawnAt: null }, nowMs)) {
        errors.expiresAt = 'Choose a time in the future';
    }
    return errors;
}

function getStandardText({ type, level }: AlertFormValues, field: 'title' | 'body'): LocalizedText {
    return type === 'travel' && level !== 'none' ? TRAVEL_LEVEL_TEXTS[level][field] : {};
}

function isTextEqual(first: LocalizedText, second: LocalizedText): boolean {
    const languages = Object.keys({ ...first, ...second }) as (keyof LocalizedText)[];
    return languages.every((language) => first[language] === second[language]);
}

/** Applies a new type or level. Text that the editor has not changed follows the travel level. */
export function changeClassification(
    values: AlertFormValues,
    change: Partial<Pick<AlertFormValues, 'type' | 'level'>>,
): AlertFormValues {
    const changedValues = { ...values, ...change };
    for (const field of ['title', 'body'] as const) {
        const text = values[field];
        if (isTextEqual(text, {}) || isTextEqual(text, getStandardText(values, field))) {
            changedValues[field] = getStandardText(changedValues, field);
        }
    }
    return changedValues;
}
