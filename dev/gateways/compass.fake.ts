import {
    ObservableValue,
    type Listener,
    type Unsubscribe,
} from '../../app/src/domain/observableValue';
import type { CompassGateway } from '../../app/src/gateways/compass.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeCompassGateway implements CompassGateway {
    readonly heading = new ObservableValue({ degrees: 0 });
    isAvailable = true;
    watcherCount = 0;

    constructor(private readonly environment: FakeEnvironment) {}

    async watchHeading(listener: Listener<number>): Promise<Unsubscribe> {
        const permission = this.environment.permissions.getStatus('location');
        if (!this.isAvailable || permission !== 'granted') {
            throw new Error(
                `No heading: isAvailable=${this.isAvailable}, permission=${permission}`,
            );
        }
        listener(this.heading.get().degrees);
        const unsubscribe = this.heading.subscribe(({ degrees }) => listener(degrees));
        this.watcherCount += 1;
        return () => {
            this.watcherCount -= 1;
            unsubscribe();
        };
    }
}
