import type { KeepAwakeGateway } from '../../app/src/gateways/keepAwake.gateway';

export class FakeKeepAwakeGateway implements KeepAwakeGateway {
    readonly activeTags = new Set<string>();

    keepScreenOn(tag: string): () => void {
        this.activeTags.add(tag);
        return () => this.activeTags.delete(tag);
    }
}
