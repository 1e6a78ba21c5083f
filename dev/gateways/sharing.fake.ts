import type { SharingGateway } from '../../app/src/gateways/sharing.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeSharingGateway implements SharingGateway {
    readonly sharedFiles: { fileUri: string; mimeType: string }[] = [];

    constructor(private readonly environment: FakeEnvironment) {}

    async shareFile(fileUri: string, mimeType: string): Promise<void> {
        this.sharedFiles.push({ fileUri, mimeType });
        this.environment.eventLog.addEvent(
            'share',
            mimeType,
            fileUri.startsWith('data:image/') ? fileUri : undefined,
        );
    }

    async shareText(text: string): Promise<void> {
        this.environment.eventLog.addEvent('share', text);
    }
}
