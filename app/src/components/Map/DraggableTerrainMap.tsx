import {
    useImperativeHandle,
    useMemo,
    useState,
    type PropsWithChildren,
    type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { doesBoxContain } from '../../domain/map/plane';
import {
    calculateScale,
    calculateWorldBox,
    panCamera,
    zoomCamera,
    type Camera,
    type Viewport,
} from '../../domain/map/viewport';
import type { MapViewProps } from '../../gateways/map.gateway';
import { MapDrawing } from './MapDrawing';
import { useStyles } from './style';

/** The drawing extends this far beyond each edge, so small movements need no new drawing. */
const OVERSCAN_PT = 80;

interface MovingLayerProps {
    overscan: number;
    drawnViewport: Viewport;
    liveCamera: SharedValue<Camera>;
}

/** Moves and scales a finished drawing to follow `liveCamera`, on the UI thread. */
function MovingLayer({
    overscan,
    drawnViewport,
    liveCamera,
    children,
}: PropsWithChildren<MovingLayerProps>): ReactElement {
    const { width, height } = drawnViewport;
    const transformStyle = useAnimatedStyle(() => {
        const { center, zoom } = liveCamera.get();
        const scale = calculateScale(zoom);
        return {
            transform: [
                { translateX: (drawnViewport.center.x - center.x) * scale },
                { translateY: (drawnViewport.center.y - center.y) * scale },
                { scale: 2 ** (zoom - drawnViewport.zoom) },
            ],
        };
    });
    const frame = { left: -overscan, top: -overscan, width, height };
    return (
        <Animated.View style={[useStyles().drawing, frame, transformStyle]}>
            {children}
        </Animated.View>
    );
}

interface DraggableTerrainMapProps extends MapViewProps {
    /** A map that receives no gestures needs no overscan, so its labels stay whole. */
    isPreview?: boolean;
    topInset?: number;
}

/** The map without tiles. A drag or a pinch moves the drawing, which is redrawn when it ends. */
export function DraggableTerrainMap({
    ref,
    size,
    initialCamera,
    strokes,
    markers,
    circle,
    onDrag,
    onCameraChange,
    isPreview,
    topInset,
}: DraggableTerrainMapProps): ReactElement {
    const overscan = isPreview ? 0 : OVERSCAN_PT;
    const { width, height } = size;
    const liveCamera = useSharedValue(initialCamera);
    const [drawnCamera, setDrawnCamera] = useState(initialCamera);
    const drawnViewport = useMemo(
        () => ({
            ...drawnCamera,
            width: width + 2 * overscan,
            height: height + 2 * overscan,
        }),
        [drawnCamera, width, height, overscan],
    );

    useImperativeHandle(ref, () => ({
        moveCamera(camera) {
            const isDrawn =
                camera.zoom === drawnCamera.zoom &&
                doesBoxContain(
                    calculateWorldBox(drawnViewport),
                    calculateWorldBox({ ...camera, ...size }),
                );
            liveCamera.set(camera);
            if (!isDrawn) {
                setDrawnCamera(camera);
            }
            onCameraChange(camera);
        },
    }));

    function finishGesture(camera: Camera): void {
        setDrawnCamera(camera);
        onCameraChange(camera);
    }

    const panGesture = Gesture.Pan()
        .withTestId('map-pan')
        .averageTouches(true)
        .onStart(() => scheduleOnRN(onDrag))
        .onChange(({ changeX, changeY }) =>
            liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY })),
        )
        .onEnd(() => scheduleOnRN(finishGesture, liveCamera.get()));
    const pinchGesture = Gesture.Pinch()
        .withTestId('map-pinch')
        .onStart(() => scheduleOnRN(onDrag))
        .onChange(({ scaleChange, focalX, focalY }) => {
            const focus = { x: focalX - width / 2, y: focalY - height / 2 };
            liveCamera.set(zoomCamera(liveCamera.get(), Math.log2(scaleChange), focus));
        })
        .onEnd(() => scheduleOnRN(finishGesture, liveCamera.get()));

    return (
        <GestureDetector gesture={Gesture.Simultaneous(panGesture, pinchGesture)}>
            <View collapsable={false} style={StyleSheet.absoluteFill}>
                {/* The key mounts a new drawing and its transform in one frame, without a jump. */}
                <MovingLayer
                    key={JSON.stringify(drawnCamera)}
                    overscan={overscan}
                    drawnViewport={drawnViewport}
                    liveCamera={liveCamera}
                >
                    <MapDrawing
                        viewport={drawnViewport}
                        strokes={strokes}
                        markers={markers}
                        circle={circle}
                        hasPeakLabels
                        topInset={topInset && topInset + overscan}
                    />
                </MovingLayer>
            </View>
        </GestureDetector>
    );
}
