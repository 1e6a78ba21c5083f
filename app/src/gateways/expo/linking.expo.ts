import * as Linking from 'expo-linking';

import type { LinkingGateway } from '../linking.gateway';

export class ExpoLinkingGateway implements LinkingGateway {
    /** Does not ask `canOpenURL` first, which can refuse a scheme that would open. */
    openUrl(url: string): Promise<boolean> {
        return Linking.openURL(url).then(
            () => true,
            () => false,
        );
    }

    openSettings(): Promise<void> {
        return Linking.openSettings();
    }
}
