import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';

import { projectToWorld } from '../../domain/map/viewport';
import { ExpoMapGateway } from './map.expo';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
    const { createElement, useImperativeHandle } = jest.requireActual('react');
    function MapView({ ref, ...props }) {
        useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
        return createElement('MapView', props);
    }
    return {
        __esModule: true,
        default: MapView,
        Circle: 'Circle',
        Marker: 'Marker',
        Polyline: 'Polyline',
        UrlTile: 'UrlTile',
    };
});
jest.mock('react-native-view-shot', () => ({ __esModule: true, default: 'ViewShot' }));

const CAMERA = { center: projectToWorld({ lat: 22.3, lng: 114.2 }), zoom: 14 };
const IMAGE_URI = 'data:image/png;base64,AAAA';
const { TileMap } = new ExpoMapGateway();

afterEach(() => jest.restoreAllMocks());

function createMarker(key) {
    const image = <Text>30</Text>;
    return { key, lat: 22.3, lng: 114.2, title: '30 spaces', image, imageKey: '30', zIndex: 1 };
}

function renderMap(overrides = {}) {
    const props = {
        ref: createRef(),
        size: { width: 256, height: 256 },
        initialCamera: CAMERA,
        strokes: [],
        markers: [],
        circle: null,
        tileOverlay: {
            urlTemplate: 'https://tiles.test/{z}/{x}/{y}',
            cacheDirectoryUri: 'file:///cache/tiles/style',
            refreshAgeMs: 60_000,
            isOffline: true,
        },
        backgroundColor: 'white',
        onDrag: jest.fn(),
        onCameraChange: jest.fn(),
        ...overrides,
    };
    render(<TileMap {...props} />);
    return props;
}

function listElements(type) {
    return screen.UNSAFE_queryAllByType(type);
}

function getProps(type) {
    return screen.UNSAFE_getByType(type).props;
}

it("hides the platform's base map", () => {
    renderMap();

    expect(getProps('MapView').mapType).toBe(Platform.OS === 'android' ? 'none' : 'standard');
    expect(getProps('UrlTile').shouldReplaceMapContent).toBe(true);
});

it('passes the cache directory, the refresh age in seconds and the offline mode', () => {
    renderMap();

    expect(getProps('UrlTile')).toMatchObject({
        tileCachePath: 'file:///cache/tiles/style',
        tileCacheMaxAge: 60,
        offlineMode: true,
    });
});

it('declares the pixel width of the tiles that it upscales', () => {
    renderMap();

    expect(getProps('UrlTile')).toMatchObject({ tileSize: 512, maximumNativeZ: 18 });
});

it('draws strokes above the tiles and in order', () => {
    const coordinates = [{ lat: 22.3, lng: 114.2 }];
    const strokes = ['casing', 'line'].map((key) => ({ key, coordinates }));

    renderMap({ strokes });

    const overlays = [...listElements('UrlTile'), ...listElements('Polyline')];
    expect(overlays.map(({ props }) => props.zIndex)).toEqual([-1, 0, 1]);
});

it('shows one tile width in a view of 256 points', () => {
    renderMap();

    expect(getProps('MapView').initialRegion.longitudeDelta).toBeCloseTo(360 / 2 ** 14, 9);
});

it('reports the camera of the region that it was moved to', () => {
    const { ref, onCameraChange } = renderMap();

    ref.current.moveCamera({ ...CAMERA, zoom: 12 });
    getProps('MapView').onRegionChangeComplete(mockAnimateToRegion.mock.lastCall[0]);

    expect(onCameraChange).toHaveBeenCalledWith({
        center: { x: expect.closeTo(CAMERA.center.x, 9), y: expect.closeTo(CAMERA.center.y, 9) },
        zoom: expect.closeTo(12),
    });
});

it('detects a drag with onPanDrag, because Apple Maps does not report isGesture', () => {
    const { onDrag } = renderMap();

    fireEvent(screen.UNSAFE_getByType('MapView'), 'panDrag');

    expect(onDrag).toHaveBeenCalledTimes(1);
});

it('repeats a camera move that came before the map was ready', () => {
    const { ref } = renderMap();
    ref.current.moveCamera({ ...CAMERA, zoom: 12 });
    mockAnimateToRegion.mockClear();

    fireEvent(screen.UNSAFE_getByType('MapView'), 'mapReady');

    expect(mockAnimateToRegion.mock.lastCall[0].longitudeDelta).toBeCloseTo(360 / 2 ** 12, 9);
});

describe('markers on iOS', () => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

    it('are child views, because the image prop loads nothing without the bridge', () => {
        renderMap({ markers: [createMarker('a')] });

        expect(screen.UNSAFE_getByType('Marker')).toHaveTextContent('30');
        expect(getProps('Marker').image).toBeUndefined();
    });

    it('need no capture', () => {
        renderMap({ markers: [createMarker('a')] });

        expect(listElements('ViewShot')).toHaveLength(0);
    });
});

describe('markers on Android', () => {
    beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

    it('captures 8 images at a time', () => {
        const markers = Array.from({ length: 300 }, (_, index) => ({
            ...createMarker(String(index)),
            imageKey: String(index),
        }));

        renderMap({ markers });

        expect(listElements('ViewShot')).toHaveLength(8);
    });

    it('captures one image for markers that look the same', () => {
        renderMap({ markers: [createMarker('a'), createMarker('b')] });

        expect(listElements('ViewShot')).toHaveLength(1);
    });

    it('uses the captured image and no child view', () => {
        renderMap({ markers: [createMarker('a')] });

        act(() => getProps('ViewShot').onCapture(IMAGE_URI));

        expect(getProps('Marker').image).toEqual({ uri: IMAGE_URI });
        expect(getProps('Marker').children).toBeUndefined();
    });

    it('shows the default pin with the count in its title when the capture fails', () => {
        renderMap({ markers: [createMarker('a')] });

        act(() => getProps('ViewShot').onCaptureFailure(new Error('capture failed')));

        expect(getProps('Marker').title).toBe('30 spaces');
        expect(getProps('Marker').image).toBeUndefined();
    });
});
