import type { ColorScheme, SystemGateway } from '../../app/src/gateways/system.gateway';

export class FakeSystemGateway implements SystemGateway {
    languageTags = ['en-HK'];
    colorScheme: ColorScheme | null = null;
    isSplashScreenVisible = true;

    getLanguageTags(): string[] {
        return this.languageTags;
    }

    setColorScheme(colorScheme: ColorScheme | null): void {
        this.colorScheme = colorScheme;
    }

    hideSplashScreen(): void {
        this.isSplashScreenVisible = false;
    }

    generateRandomBytes(byteCount: number): Uint8Array {
        return Uint8Array.from({ length: byteCount }, () => Math.floor(Math.random() * 256));
    }
}
