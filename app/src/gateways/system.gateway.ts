export type ColorScheme = 'light' | 'dark';

export interface SystemGateway {
    /** The phone's preferred languages as BCP 47 tags, the most preferred first. */
    getLanguageTags(): string[];
    /** Applies the app's theme to the keyboard and system dialogs; null follows the phone. */
    setColorScheme(colorScheme: ColorScheme | null): void;
    hideSplashScreen(): void;
    /** Cryptographically random bytes. */
    generateRandomBytes(byteCount: number): Uint8Array;
}
