import { act, render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { ExpoTorchGateway } from './torch.expo';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));

const { TorchView } = new ExpoTorchGateway();
const getCameraProps = () => (CameraView as unknown as jest.Mock).mock.lastCall[0];

function renderTorch(isOn = false) {
    const callbacks = { onReady: jest.fn(), onError: jest.fn() };
    return { ...render(<TorchView isOn={isOn} {...callbacks} />), ...callbacks };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('enables the torch of the back camera', () => {
    renderTorch(true);

    expect(getCameraProps()).toMatchObject({ facing: 'back', enableTorch: true });
});

it('is ready shortly after the camera, not at once', () => {
    const { onReady } = renderTorch();

    act(() => getCameraProps().onCameraReady());
    expect(onReady).not.toHaveBeenCalled();
    act(() => jest.advanceTimersByTime(250));

    expect(onReady).toHaveBeenCalledTimes(1);
});

it('reports nothing after it is unmounted', () => {
    const { onReady, unmount } = renderTorch();
    act(() => getCameraProps().onCameraReady());

    unmount();
    jest.advanceTimersByTime(250);

    expect(onReady).not.toHaveBeenCalled();
});

it('reports a camera that cannot start', () => {
    const { onError } = renderTorch();

    getCameraProps().onMountError({ message: 'no back camera' });

    expect(onError).toHaveBeenCalled();
});
