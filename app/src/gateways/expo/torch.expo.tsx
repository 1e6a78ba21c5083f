import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import type { TorchGateway, TorchViewProps } from '../torch.gateway';

/** Some phones ignore a torch that is enabled at the moment of `onCameraReady`. */
const WARM_UP_MS = 250;

function ExpoTorchView({ isOn, style, onReady, onError }: TorchViewProps): ReactElement {
    const [isCameraReady, setIsCameraReady] = useState(false);
    const reportReady = useEffectEvent(onReady);

    useEffect(() => {
        if (!isCameraReady) {
            return undefined;
        }
        const timer = setTimeout(() => reportReady(), WARM_UP_MS);
        return () => clearTimeout(timer);
    }, [isCameraReady]);

    return (
        <CameraView
            facing="back"
            enableTorch={isOn}
            style={style}
            onCameraReady={() => setIsCameraReady(true)}
            onMountError={onError}
        />
    );
}

export class ExpoTorchGateway implements TorchGateway {
    readonly TorchView = ExpoTorchView;
}
