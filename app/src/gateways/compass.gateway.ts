import type { Listener, Unsubscribe } from '../domain/observableValue';

export interface CompassGateway {
    /**
     * Reports where the back camera of an upright phone points, in degrees clockwise from true
     * north. Needs the location permission, and rejects when the compass cannot start.
     */
    watchHeading(listener: Listener<number>): Promise<Unsubscribe>;
}
