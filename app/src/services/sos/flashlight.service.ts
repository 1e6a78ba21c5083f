import { ObservableValue } from '../../domain/observableValue';

export type FlashlightState = object;

export class FlashlightService {
    readonly state = new ObservableValue<FlashlightState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
