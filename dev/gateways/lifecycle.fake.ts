import { Emitter, type Listener, type Unsubscribe } from '../../app/src/domain/observableValue';
import type { LifecycleGateway } from '../../app/src/gateways/lifecycle.gateway';

export class FakeLifecycleGateway implements LifecycleGateway {
    private readonly changes = new Emitter<boolean>();

    constructor(private isActive: boolean) {}

    isInForeground(): boolean {
        return this.isActive;
    }

    onForegroundChange(listener: Listener<boolean>): Unsubscribe {
        return this.changes.subscribe(listener);
    }

    setForeground(isInForeground: boolean): void {
        this.isActive = isInForeground;
        this.changes.emit(isInForeground);
    }
}
