export type HapticPattern = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsGateway {
    /** Unreliable while the screen is locked; a warning also needs a notification. */
    vibrate(pattern: HapticPattern): void;
}
