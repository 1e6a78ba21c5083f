import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingGateway } from '../sharing.gateway';

/** iOS identifies a file's kind by these, and Android by the MIME type. */
const UNIFORM_TYPE_IDS = {
    'image/png': 'public.png',
    'image/jpeg': 'public.jpeg',
    'application/gpx+xml': 'com.topografix.gpx',
};

export class ExpoSharingGateway implements SharingGateway {
    private pendingShare: Promise<void> | null = null;

    /** Android rejects a second call while the sheet is open, so a double tap joins the first. */
    shareFile(fileUri: string, mimeType: keyof typeof UNIFORM_TYPE_IDS): Promise<void> {
        this.pendingShare ??= shareAsync(fileUri, {
            mimeType,
            UTI: UNIFORM_TYPE_IDS[mimeType],
        }).finally(() => {
            this.pendingShare = null;
        });
        return this.pendingShare;
    }

    async shareText(text: string): Promise<void> {
        await Share.share({ message: text });
    }
}
