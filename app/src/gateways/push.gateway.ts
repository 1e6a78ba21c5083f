import type { AlertType, Language, PushData } from '@waypost/common';

import type { Listener, Unsubscribe } from '../domain/observableValue';

export interface PushGateway {
    /** Sends the device token, `topics` and `language` to the API. Rejects on failure. */
    register(topics: readonly AlertType[], language: Language): Promise<void>;
    /** Changes the topics of the last registration. Rejects on failure. */
    setTopics(topics: readonly AlertType[]): Promise<void>;
    /** Reports the pushes that arrive while the app runs. */
    onMessage(handler: Listener<PushData>): Unsubscribe;
}
