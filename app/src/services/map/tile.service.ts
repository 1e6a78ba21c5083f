import { ObservableValue } from '../../domain/observableValue';

export type TileState = object;

export class TileService {
    readonly state = new ObservableValue<TileState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
