import type { BrightnessGateway } from '../../app/src/gateways/brightness.gateway';

export class FakeBrightnessGateway implements BrightnessGateway {
    isMaximized = false;

    async maximizeBrightness(): Promise<void> {
        this.isMaximized = true;
    }

    async restoreBrightness(): Promise<void> {
        this.isMaximized = false;
    }
}
