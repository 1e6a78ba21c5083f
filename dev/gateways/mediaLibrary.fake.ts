import type { MediaLibraryGateway } from '../../app/src/gateways/mediaLibrary.gateway';
import type { PermissionStatus } from '../../app/src/gateways/permission';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeMediaLibraryGateway implements MediaLibraryGateway {
    readonly savedUris: string[] = [];
    canSave = true;

    constructor(private readonly environment: FakeEnvironment) {}

    async requestWritePermission(): Promise<PermissionStatus> {
        return this.environment.permissions.requestPermission('gallery');
    }

    async saveImage(fileUri: string): Promise<void> {
        const permission = this.environment.permissions.getStatus('gallery');
        if (!this.canSave || permission !== 'granted') {
            throw new Error(`Cannot save: canSave=${this.canSave}, permission=${permission}`);
        }
        this.savedUris.push(fileUri);
        this.environment.eventLog.addEvent('gallery', 'Photo saved to the gallery', fileUri);
    }
}
