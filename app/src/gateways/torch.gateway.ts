import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface TorchViewProps {
    isOn: boolean;
    style?: StyleProp<ViewStyle>;
    /** `isOn` takes effect from now on. A camera without flash hardware is ready too. */
    onReady(): void;
    onError(): void;
}

export interface TorchGateway {
    /** A small camera preview. It needs the camera permission, and must be visible to work. */
    TorchView: ComponentType<TorchViewProps>;
}
