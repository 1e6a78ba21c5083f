import { SegmentedControl, Text } from '@mantine/core';
import {
    createNotificationText,
    LANGUAGES,
    localizeText,
    type AlertDraft,
    type Language,
} from '@waypost/common';
import { useState, type ReactElement } from 'react';

import { formatTime } from '../../domain/formatTime';
import markUrl from '../../theme/mark.svg';
import { LANGUAGE_NAMES, useNow } from '../ui';
import classes from './style.module.css';

const LANGUAGE_LABELS: Record<Language, string> = {
    en: 'English',
    'zh-Hant': '繁體',
    'zh-Hans': '简体',
};
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_LABELS[value] }));

/** A lock screen with the notification that `draft` would send. */
export function NotificationPreview({ draft }: { draft: AlertDraft }): ReactElement {
    const nowMs = useNow();
    const [language, setLanguage] = useState<Language>('en');
    const hasTitle = localizeText(draft.title, language) !== '';
    const hasBody = localizeText(draft.body, language) !== '';
    const isTranslationMissing =
        (hasTitle && !draft.title[language]) || (hasBody && !draft.body[language]);
    const { title, body } = createNotificationText(
        {
            ...draft,
            title: hasTitle ? draft.title : { en: 'Your title' },
            body: hasBody ? draft.body : { en: 'Your message appears here.' },
        },
        language,
    );
    return (
        <>
            <SegmentedControl
                aria-label="Preview language"
                classNames={{ root: classes.segments, label: classes.segment }}
                data={LANGUAGE_OPTIONS}
                value={language}
                onChange={(value) => setLanguage(value as Language)}
            />
            <figure className={classes.lockScreen} aria-label="Notification preview">
                <div className={classes.clock} aria-hidden>
                    {formatTime(nowMs)}
                </div>
                <div className={classes.notification} lang={language}>
                    <img src={markUrl} alt="" width={36} height={36} />
                    <div>
                        <div className={classes.notificationTitle}>{title}</div>
                        <div className={classes.notificationBody}>{body}</div>
                    </div>
                </div>
            </figure>
            {isTranslationMissing && (
                <Text c="dimmed" size="sm">
                    Some text has no {LANGUAGE_NAMES[language]} version, so these phones get the
                    closest language.
                </Text>
            )}
        </>
    );
}
