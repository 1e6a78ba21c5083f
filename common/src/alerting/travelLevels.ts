import type { AlertLevel } from '../content/alert.schema';
import type { Language } from '../language';

type Translations = Record<Language, string>;

/** The Security Bureau's title and advice for each level, one piece of advice a line. */
export const TRAVEL_LEVEL_TEXTS: Record<
    Exclude<AlertLevel, 'none'>,
    { title: Translations; body: Translations }
> = {
    amber: {
        title: { en: 'Signs of threat', 'zh-Hant': '有威脅跡象', 'zh-Hans': '有威胁迹象' },
        body: {
            en: 'Monitor situation\nExercise caution',
            'zh-Hant': '留意局勢\n提高警惕',
            'zh-Hans': '留意局势\n提高警惕',
        },
    },
    red: {
        title: { en: 'Significant threat', 'zh-Hant': '有明顯威脅', 'zh-Hans': '有明显威胁' },
        body: {
            en: 'Adjust travel plans\nAvoid non-essential travel',
            'zh-Hant': '調整行程\n如非必要, 避免前赴',
            'zh-Hans': '调整行程\n如非必要, 避免前赴',
        },
    },
    black: {
        title: { en: 'Severe threat', 'zh-Hant': '有嚴重威脅', 'zh-Hans': '有严重威胁' },
        body: { en: 'Avoid all travel', 'zh-Hant': '不應前赴', 'zh-Hans': '不应前赴' },
    },
};
