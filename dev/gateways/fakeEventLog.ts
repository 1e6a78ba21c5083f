import { ObservableValue } from '../../app/src/domain/observableValue';

export type FakeEventKind =
    | 'notification'
    | 'vibration'
    | 'call'
    | 'sms'
    | 'link'
    | 'speech'
    | 'audio'
    | 'torch'
    | 'share'
    | 'gallery'
    | 'location'
    | 'permission'
    | 'push';

export interface FakeEvent {
    kind: FakeEventKind;
    description: string;
    /** A picture that the preview shows with the event. */
    imageUri?: string;
}

/** What a real phone would have done. The preview shows it, and tests assert on it. */
export class FakeEventLog {
    readonly events = new ObservableValue<readonly FakeEvent[]>([]);

    addEvent(kind: FakeEventKind, description: string, imageUri?: string): void {
        this.events.set([...this.events.get(), { kind, description, imageUri }]);
    }

    listDescriptions(kind: FakeEventKind): string[] {
        return this.events
            .get()
            .filter((event) => event.kind === kind)
            .map((event) => event.description);
    }
}
