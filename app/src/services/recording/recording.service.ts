import { ObservableValue } from '../../domain/observableValue';

export type RecordingState = object;

export class RecordingService {
    readonly state = new ObservableValue<RecordingState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
