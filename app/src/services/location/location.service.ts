import { ObservableValue } from '../../domain/observableValue';

export type LocationState = object;

export class LocationService {
    readonly state = new ObservableValue<LocationState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
