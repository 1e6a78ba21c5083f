import { ObservableValue } from '../../domain/observableValue';

export interface FlashlightState {
    source: 'torch' | 'screen' | null;
}

export class FlashlightService {
    readonly state = new ObservableValue<FlashlightState>({ source: null });

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
