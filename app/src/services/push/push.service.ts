import { ObservableValue } from '../../domain/observableValue';

export type PushState = object;

export class PushService {
    readonly state = new ObservableValue<PushState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
