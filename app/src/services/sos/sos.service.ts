import { ObservableValue } from '../../domain/observableValue';

export type SosState = object;

export class SosService {
    readonly state = new ObservableValue<SosState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
