export type Unsubscribe = () => void;
export type Listener<Value> = (value: Value) => void;

export class Emitter<Value = void> {
    private readonly listeners = new Set<Listener<Value>>();

    subscribe(listener: Listener<Value>): Unsubscribe {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    emit(value: Value): void {
        [...this.listeners].forEach((listener) => listener(value));
    }
}

/** A service's immutable state. The store mirrors it for the screens. */
export class ObservableValue<Value extends object> {
    private readonly changes = new Emitter<Value>();

    constructor(private value: Value) {}

    get(): Value {
        return this.value;
    }

    set(value: Value): void {
        this.value = value;
        this.changes.emit(value);
    }

    update(changedFields: Partial<Value>): void {
        this.set({ ...this.value, ...changedFields });
    }

    subscribe(listener: Listener<Value>): Unsubscribe {
        return this.changes.subscribe(listener);
    }
}
