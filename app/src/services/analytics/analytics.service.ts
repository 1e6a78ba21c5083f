import { ObservableValue } from '../../domain/observableValue';

export type AnalyticsState = object;

export class AnalyticsService {
    readonly state = new ObservableValue<AnalyticsState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
