import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RouteMap } from '../../app/src/components/Map/RouteMap';
import { DialogProvider } from '../../app/src/components/ui';
import * as terrain from '../../app/src/domain/map/terrain';
import * as viewport from '../../app/src/domain/map/viewport';
import { ServicesProvider } from '../../app/src/providers/ServicesProvider';
import { flushPromises } from '../../dev/gateways/clock.fake';
import { createFakeViewGateways } from '../../dev/gateways/createFakeViewGateways';
import { createTrail } from '../fixtures/trails';
import { layOutMaps } from '../support/layOutMaps';
import { pressControl } from '../support/renderApp';
import { TestPhone } from '../support/testPhone';

const POSITION = { lat: 22.239, lng: 114.24, accuracyM: 10 };
const LAND = {
    id: 'land',
    layer: 'land',
    name: null,
    elevationM: null,
    geometry: {
        type: 'Polygon',
        coordinates: [
            [
                [114, 22],
                [115, 22],
                [115, 23],
                [114, 22],
            ],
        ],
    },
};
const TILE_CONFIG = {
    tileUrlTemplate: 'https://tiles.test/{z}/{x}/{y}',
    isNativeMapAvailable: true,
};
const TILE_SERVER = {
    handleRequest: async () => ({
        status: 200,
        headers: { 'content-type': 'image/png' },
        body: '',
    }),
};

async function renderMap(initialProps, phone = new TestPhone()) {
    phone.contentServer.setCollection('terrain', [LAND]);
    await phone.launch();
    const viewGateways = createFakeViewGateways(phone.environment);
    const createTree = (props) => (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <ServicesProvider services={phone.services} viewGateways={viewGateways}>
                    <DialogProvider>
                        <RouteMap {...initialProps} {...props} />
                    </DialogProvider>
                </ServicesProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
    const { rerender } = render(createTree({}));
    await layOutMaps();
    return (props) => rerender(createTree(props));
}

function dragMap(distance) {
    return act(async () => {
        fireGestureHandler(getByGestureTestId('map-pan'), [
            { translationX: 0 },
            { translationX: distance },
            { translationX: distance },
        ]);
        await flushPromises();
    });
}

function getFollowButton() {
    return screen.getByRole('button', { name: 'Follow my position' });
}

afterEach(() => jest.restoreAllMocks());

describe('follow mode', () => {
    const props = { position: POSITION, isFollowingInitially: true };

    it('ends on a drag', async () => {
        await renderMap(props);
        expect(getFollowButton()).toBeSelected();

        await dragMap(100);

        expect(getFollowButton()).not.toBeSelected();
    });

    it('resumes with its button', async () => {
        await renderMap(props);
        await dragMap(2000);

        await pressControl('Follow my position');

        expect(screen.getByLabelText('Your position')).toBeVisible();
    });

    it('continues after a zoom button', async () => {
        await renderMap(props);

        await pressControl('Zoom in');

        expect(getFollowButton()).toBeSelected();
    });

    it.each([
        // At zoom 15, 0.0001° of latitude is 2.5 points.
        ['does not redraw the terrain for a nearby fix', 0.0001, 0],
        ['redraws the terrain when the position leaves the drawing', 0.01, 1],
    ])('%s', async (_name, latDelta, expectedCount) => {
        const updateProps = await renderMap(props);
        const createTerrainPaths = jest.spyOn(terrain, 'createTerrainPaths');

        updateProps({ position: { ...POSITION, lat: POSITION.lat + latDelta } });

        expect(createTerrainPaths).toHaveBeenCalledTimes(expectedCount);
    });
});

describe('a map that the user has moved', () => {
    const { path } = createTrail();
    const fitTo = [{ lat: 22.23, lng: 114.24 }];

    it('refits for a new extent', async () => {
        const updateProps = await renderMap({ route: path });
        await dragMap(2000);

        updateProps({ fitTo });

        expect(screen.getByLabelText('Start')).toBeVisible();
    });

    it('stays for a new extent with the same fitKey', async () => {
        const updateProps = await renderMap({ route: path, fitKey: 'recording' });
        await dragMap(2000);

        updateProps({ fitTo });

        expect(screen.queryByLabelText('Start')).toBeNull();
    });
});

it('moves a selected pin out from under a card', async () => {
    const pins = [{ id: 'site', kind: 'parking', title: 'Site', lat: 22.35, lng: 114.1 }];
    const updateProps = await renderMap({ pins, onPinPress: jest.fn() });
    await pressControl('Site');
    const centerCamera = jest.spyOn(viewport, 'centerCamera');

    updateProps({ selectedPinId: 'site', insets: { bottom: 400 } });

    const pinY = viewport.projectToScreen(pins[0], {
        ...centerCamera.mock.results[0].value,
        width: 390,
        height: 600,
    }).y;
    expect(pinY).toBeLessThan(600 - 400);
});

it('zooms into a cluster until its pins separate', async () => {
    const pins = ['south', 'north'].map((id, index) => ({
        id,
        kind: 'parking',
        title: id,
        lat: 22.35 + index / 1000,
        lng: 114.1,
    }));
    const describeCluster = () => ({ kind: 'parking', title: '2 sites' });
    await renderMap({ clusteredPins: { pins, describeCluster }, onPinPress: jest.fn() });

    await pressControl('2 sites');

    expect(screen.getAllByRole('button', { name: /south|north/ })).toHaveLength(2);
});

describe('with a tile URL', () => {
    it("shows Mapbox's logo and three links over its tiles", async () => {
        const phone = new TestPhone(TILE_CONFIG);
        phone.environment.servers.push(TILE_SERVER);

        await renderMap({}, phone);

        for (const name of ['Mapbox', '© Mapbox', '© OpenStreetMap', 'Improve this map']) {
            expect(screen.getByRole('link', { name })).toBeVisible();
        }
    });

    it('still draws the route when there is neither a connection, a tile nor terrain', async () => {
        const phone = new TestPhone(TILE_CONFIG);
        phone.environment.network.setMode('offline');

        await renderMap({ route: createTrail().path }, phone);

        expect(screen.getByLabelText('Finish')).toBeVisible();
        expect(screen.queryByRole('link')).toBeNull();
    });
});
