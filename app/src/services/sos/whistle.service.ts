import { ObservableValue } from '../../domain/observableValue';

export type WhistleState = object;

export class WhistleService {
    readonly state = new ObservableValue<WhistleState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
