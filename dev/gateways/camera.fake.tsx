import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type {
    CameraGateway,
    CameraPhoto,
    ViewfinderProps,
} from '../../app/src/gateways/camera.gateway';
import type { FakeEnvironment } from './fakeEnvironment';
import { createSampleSceneUri } from './sampleCameraScene';

interface FakeViewfinderProps extends ViewfinderProps {
    camera: FakeCameraGateway;
    environment: FakeEnvironment;
}

function FakeViewfinder({
    ref,
    facing,
    onReady,
    onError,
    camera,
    environment,
}: FakeViewfinderProps): ReactElement {
    const uri = createSampleSceneUri(facing);
    const reportStart = useEffectEvent(() => (camera.canStart ? onReady() : onError()));
    useEffect(() => reportStart(), [facing]);
    useImperativeHandle(ref, () => ({
        async takePhoto() {
            environment.disk.assertHasSpace();
            return { uri, rotationDegrees: 0 };
        },
    }));
    return <Image testID={`camera-${facing}`} source={{ uri }} style={StyleSheet.absoluteFill} />;
}

/** Shows a drawn scene that is labelled as a sample. */
export class FakeCameraGateway implements CameraGateway {
    readonly deletedPhotos: CameraPhoto[] = [];
    canStart = true;

    constructor(private readonly environment: FakeEnvironment) {}

    readonly Viewfinder = (props: ViewfinderProps): ReactElement => (
        <FakeViewfinder {...props} camera={this} environment={this.environment} />
    );

    deletePhoto(photo: CameraPhoto): void {
        this.deletedPhotos.push(photo);
    }
}
