import { ObservableValue } from '../../domain/observableValue';

export type AlertState = object;

export class AlertService {
    readonly state = new ObservableValue<AlertState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
