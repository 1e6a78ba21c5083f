import { ObservableValue } from '../../domain/observableValue';

export type PhrasebookState = object;

export class PhrasebookService {
    readonly state = new ObservableValue<PhrasebookState>({});

    constructor(private readonly dependencies: object) {}

    async initialize(): Promise<void> {}
}
