import { useTranslation } from 'react-i18next';

import {
    createCallUrl,
    createMapsUrl,
    describeDestination,
    type MapDestination,
} from '../../domain/links';
import { useGateways } from '../../providers/ServicesProvider';
import { formatPhoneNumber } from '../../services/formatter';
import { useDialog } from './DialogProvider';

interface Links {
    callNumber: (phone: string) => void;
    openMaps: (destination: MapDestination) => void;
    openWebPage: (url: string) => void;
    openSettings: () => void;
}

/** Hands off to other apps. When none opens, a dialog shows the number, location or address. */
export function useLinks(): Links {
    const { t } = useTranslation();
    const { config, linking } = useGateways();
    const showDialog = useDialog();

    async function openUrl(url: string, title: string, message: string): Promise<void> {
        if (!(await linking.openUrl(url))) {
            await showDialog({ title, message });
        }
    }

    return {
        callNumber: (phone) =>
            void openUrl(
                createCallUrl(phone),
                t('callFailedTitle', { phone: formatPhoneNumber(phone) }),
                t('callFailedMessage'),
            ),
        openMaps: (destination) =>
            void openUrl(
                createMapsUrl(destination, config.platform),
                t('mapsFailedTitle'),
                t('mapsFailedMessage', { location: describeDestination(destination) }),
            ),
        openWebPage: (url) => void openUrl(url, t('linkFailedTitle'), url),
        openSettings: () => void linking.openSettings(),
    };
}
