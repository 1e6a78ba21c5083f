import { ObservableValue } from '../../domain/observableValue';

export type WeatherState = object;

export class WeatherService {
    readonly state = new ObservableValue<WeatherState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
