import * as Haptics from 'expo-haptics';

import type { HapticPattern, HapticsGateway } from '../haptics.gateway';

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
    selection: () => Haptics.selectionAsync(),
    impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export class ExpoHapticsGateway implements HapticsGateway {
    vibrate(pattern: HapticPattern): void {
        // A device without a vibration motor rejects; the action must still go ahead.
        PLAYERS[pattern]().catch(() => undefined);
    }
}
