import { ObservableValue } from '../../domain/observableValue';

export type JournalState = object;

export class JournalService {
    readonly state = new ObservableValue<JournalState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
