import { ObservableValue } from '../../domain/observableValue';

export type StampState = object;

export class StampService {
    readonly state = new ObservableValue<StampState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
