import { useTranslation } from 'react-i18next';

import { Formatter } from '../services/formatter';

/** Re-renders when the language changes. */
export function useFormatter(): Formatter {
    return new Formatter(useTranslation().i18n);
}
