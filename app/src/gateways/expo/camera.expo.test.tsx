import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Accelerometer } from 'expo-sensors';
import { createRef } from 'react';
import { Platform } from 'react-native';

import type { ViewfinderHandle } from '../camera.gateway';
import { ExpoCameraGateway } from './camera.expo';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => ({
    CameraView: class extends jest.requireActual('react').Component {
        takePictureAsync = mockTakePicture;
        render = () => null;
    },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-sensors', () => ({
    Accelerometer: {
        setUpdateInterval: jest.fn(),
        addListener: jest.fn(() => ({ remove: jest.fn() })),
    },
}));

const PORTRAIT = { uri: 'file:///photo.jpg', width: 3000, height: 4000 };
const LANDSCAPE = { uri: 'file:///photo.jpg', width: 4000, height: 3000 };

function renderViewfinder() {
    const { Viewfinder } = new ExpoCameraGateway();
    const ref = createRef<ViewfinderHandle>();
    render(<Viewfinder ref={ref} facing="front" onReady={jest.fn()} onError={jest.fn()} />);
    return ref.current;
}

/** `x` and `y` are the components of the upward direction along the screen's axes. */
function tiltPhone([x, y]) {
    const sign = Platform.OS === 'ios' ? -1 : 1;
    jest.mocked(Accelerometer.addListener).mock.lastCall[0]({
        x: x * sign,
        y: y * sign,
        z: 0,
        timestamp: 0,
    });
}

it("mirrors the front camera's photo like its preview", () => {
    renderViewfinder();

    expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
        facing: 'front',
        mirror: true,
        ratio: '4:3',
    });
});

it.each([
    ['upright', [0, 1], PORTRAIT, 0],
    ['with its right edge up', [1, 0], LANDSCAPE, 90],
    ['upside down', [0, -1], PORTRAIT, 180],
    ['with its left edge up', [-1, 0], LANDSCAPE, 270],
])('aligns the photo of a phone held %s', async (_, upward, picture, rotationDegrees) => {
    const viewfinder = renderViewfinder();
    mockTakePicture.mockResolvedValue(picture);
    tiltPhone(upward);

    expect(await viewfinder.takePhoto()).toEqual({ uri: picture.uri, rotationDegrees });
});

it('keeps the last tilt while the phone lies flat', async () => {
    const viewfinder = renderViewfinder();
    mockTakePicture.mockResolvedValue(LANDSCAPE);
    tiltPhone([-1, 0]);
    tiltPhone([0.1, 0]);

    expect((await viewfinder.takePhoto()).rotationDegrees).toBe(270);
});
