import { ObservableValue } from '../../domain/observableValue';

export type TrackingState = object;

export class TrackingService {
    readonly state = new ObservableValue<TrackingState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
