import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TorchGateway, TorchViewProps } from '../../app/src/gateways/torch.gateway';
import type { FakeEnvironment } from './fakeEnvironment';

export class FakeTorchGateway implements TorchGateway {
    readonly TorchView: ComponentType<TorchViewProps> = createTorchView(this);
    readyDelayMs = 800;
    /** False simulates a device without a back camera. */
    hasCamera = true;
    /** Every change of the torch, on the monotonic clock. */
    readonly switches: { isOn: boolean; timeMs: number }[] = [];

    constructor(readonly environment: FakeEnvironment) {}

    recordSwitch(isOn: boolean): void {
        this.switches.push({ isOn, timeMs: this.environment.clock.getMonotonicMs() });
    }
}

function createTorchView(torch: FakeTorchGateway): ComponentType<TorchViewProps> {
    return function FakeTorchView({ isOn, style, onReady, onError }: TorchViewProps): ReactElement {
        const reportStart = useEffectEvent(() => (torch.hasCamera ? onReady() : onError()));

        useEffect(() => {
            const { clock, eventLog } = torch.environment;
            eventLog.addEvent('torch', 'Camera opened');
            const cancelTimer = clock.setTimer(() => reportStart(), torch.readyDelayMs);
            return () => {
                cancelTimer();
                eventLog.addEvent('torch', 'Camera closed');
            };
        }, []);

        useEffect(() => {
            if (!isOn) {
                return undefined;
            }
            torch.recordSwitch(true);
            return () => torch.recordSwitch(false);
        }, [isOn]);

        return <View style={[style, { backgroundColor: isOn ? 'white' : 'black' }]} />;
    };
}
