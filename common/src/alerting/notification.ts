import {
    isAlertActive,
    type AlertLevel,
    type AlertType,
    type StoredAlert,
} from '../content/alert.schema';
import { localizeText, type Language } from '../language';

export interface NotificationText {
    title: string;
    body: string;
}

/** At 6 bytes per JSON-escaped character, these keep a payload under the 4,096-byte limit. */
export const MAX_NOTIFICATION_TITLE_LENGTH = 120;
export const MAX_NOTIFICATION_BODY_LENGTH = 400;

const LEVEL_NAMES: Record<AlertLevel, Record<Language, string>> = {
    amber: { en: 'Amber', 'zh-Hant': '黃色', 'zh-Hans': '黄色' },
    red: { en: 'Red', 'zh-Hant': '紅色', 'zh-Hans': '红色' },
    black: { en: 'Black', 'zh-Hant': '黑色', 'zh-Hans': '黑色' },
    none: { en: '', 'zh-Hant': '', 'zh-Hans': '' },
};

const TITLE_TEMPLATES: Record<
    Language,
    { travel: (level: string, destination: string) => string; emergency: (title: string) => string }
> = {
    en: {
        travel: (level, destination) => `${level} travel alert: ${destination}`,
        emergency: (title) => `Emergency: ${title}`,
    },
    'zh-Hant': {
        travel: (level, destination) => `${level}外遊警示：${destination}`,
        emergency: (title) => `緊急警示：${title}`,
    },
    'zh-Hans': {
        travel: (level, destination) => `${level}外游警示：${destination}`,
        emergency: (title) => `紧急警示：${title}`,
    },
};

type NotifiedAlert = Pick<StoredAlert, 'level' | 'destination' | 'scope' | 'title' | 'body'> & {
    type: AlertType;
};

/** Counts code points, so that a surrogate pair is never split. */
function truncateText(text: string, maxLength: number): string {
    const characters = [...text];
    return characters.length <= maxLength
        ? text
        : `${characters.slice(0, maxLength - 1).join('')}…`;
}

function composeText(alert: NotifiedAlert, language: Language): NotificationText {
    const title = localizeText(alert.title, language);
    const body = localizeText(alert.body, language);
    const templates = TITLE_TEMPLATES[language];
    if (alert.type === 'travel' && alert.destination !== null) {
        const scope = alert.scope === null ? '' : ` (${localizeText(alert.scope, language)})`;
        const destination = localizeText(alert.destination, language) + scope;
        return {
            title: templates.travel(LEVEL_NAMES[alert.level][language], destination),
            body: `${title}\n${body}`,
        };
    }
    return { title: alert.type === 'emergency' ? templates.emergency(title) : title, body };
}

/** The text of the push notification of `alert`, as sent and as previewed in the composer. */
export function createNotificationText(alert: NotifiedAlert, language: Language): NotificationText {
    const { title, body } = composeText(alert, language);
    return {
        title: truncateText(title, MAX_NOTIFICATION_TITLE_LENGTH),
        body: truncateText(body, MAX_NOTIFICATION_BODY_LENGTH),
    };
}

type AlertState = Pick<StoredAlert, 'level' | 'expiresAt' | 'withdrawnAt'>;

/** True if the change puts an alert in force or changes its level. `before` is null if it is new. */
export function isNotifiableChange(
    before: AlertState | null,
    after: AlertState,
    nowMs: number,
): boolean {
    if (!isAlertActive(after, nowMs)) {
        return false;
    }
    return before === null || !isAlertActive(before, nowMs) || before.level !== after.level;
}
