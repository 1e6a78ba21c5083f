import { fireEvent, screen } from '@testing-library/react-native';

import { createCycleRoute, createName, createTrail } from '../fixtures/trails';
import { layOutMaps } from '../support/layOutMaps';
import { pressControl, renderApp } from '../support/renderApp';
import { TestPhone } from '../support/testPhone';

const BAY_WALK = createTrail({
    id: 'bay-walk',
    name: createName('Bay Walk', '海灣徑'),
    region: createName('Sai Kung'),
    difficulty: null,
    distanceKm: 12,
    ascentM: null,
    facilities: ['campsite'],
    path: {
        type: 'LineString',
        coordinates: [
            [114.33, 22.4],
            [114.36, 22.42],
        ],
    },
});
const MTB_ROUTE = createCycleRoute({ id: 'forest', name: createName('Forest Loop'), kind: 'mtb' });

function createPhone(startTime = '09:00') {
    const phone = new TestPhone({}, Date.parse(`2027-01-11T${startTime}:00+08:00`));
    phone.environment.permissions.setAllStatuses('blocked');
    phone.contentServer.setCollection('trails', [createTrail(), BAY_WALK]);
    phone.contentServer.setCollection('amenities', [
        { id: 'tap', type: 'water', name: createName('Ridge Tap'), lat: 22.239, lng: 114.24 },
    ]);
    phone.contentServer.setCollection('cycle-routes', [createCycleRoute(), MTB_ROUTE]);
    phone.contentServer.setCollection('parking', [
        { id: 'large', lat: 22.4, lng: 114.19, spaces: 200 },
        { id: 'small', lat: 22.381, lng: 114.19, spaces: 12 },
    ]);
    return phone;
}

async function openScreen(routeName, params, phone = createPhone()) {
    const app = await renderApp(phone);
    await app.navigate(routeName, params);
    return phone;
}

async function createLocatedPhone(position) {
    const phone = createPhone();
    phone.environment.permissions.setAllStatuses('granted');
    await phone.gateways.location.setPosition(position);
    return phone;
}

function listTexts(pattern) {
    return screen.queryAllByText(pattern).map(({ props }) => props.children);
}

function listTrailNames() {
    return listTexts(/^(Ridge Trail|Bay Walk)$/);
}

describe('trail search', () => {
    it('finds a trail by its Chinese name in English', async () => {
        await openScreen('TrailSearch');

        fireEvent.changeText(screen.getByLabelText('Search trails'), '海灣');

        expect(listTrailNames()).toEqual(['Bay Walk']);
    });

    it.each([
        ['Region', 'Sai Kung', 'radio', 'Bay Walk'],
        ['Difficulty', 'Demanding', 'checkbox', 'Ridge Trail'],
        ['Distance', 'At least 10 km', 'button', 'Bay Walk'],
    ])('filters by %s', async (filterName, optionName, role, expectedName) => {
        await openScreen('TrailSearch');

        await pressControl(filterName);
        await pressControl(optionName, role);

        expect(screen.getByText('1 trail', { includeHiddenElements: true })).toBeTruthy();
        expect(screen.getByText(expectedName, { includeHiddenElements: true })).toBeTruthy();
    });

    it('clears a search that matches nothing', async () => {
        await openScreen('TrailSearch');
        fireEvent.changeText(screen.getByLabelText('Search trails'), 'Everest');

        await pressControl('Clear filters');

        expect(listTrailNames()).toEqual(['Bay Walk', 'Ridge Trail']);
    });

    it('lists the cached trails offline', async () => {
        const phone = createPhone();
        await phone.launch();
        phone.environment.network.setMode('offline');
        phone.kill();

        await openScreen('TrailSearch', undefined, phone);

        expect(listTrailNames()).toEqual(['Bay Walk', 'Ridge Trail']);
        expect(screen.getByText('Last updated 09:00')).toBeVisible();
    });

    it('opens a trail from its pin on the map', async () => {
        await openScreen('TrailSearch');
        await pressControl('Show on a map');
        await layOutMaps();

        await pressControl('Bay Walk');
        await pressControl(/Not graded/);

        expect(screen.getByRole('heading', { name: 'Bay Walk' })).toBeVisible();
    });
});

describe('trail detail', () => {
    const params = { trailId: 'ridge-trail' };

    it('shows the length, time, ascent and elevation profile', async () => {
        await openScreen('TrailDetail', params);

        for (const label of ['Length 2 km', 'Time 1 h', 'Ascent 200 m', /from 50 m .* to 250 m/]) {
            expect(screen.getByLabelText(label)).toBeVisible();
        }
    });

    it('shows neither an ascent nor a profile without elevations', async () => {
        await openScreen('TrailDetail', { trailId: 'bay-walk' });

        expect(screen.getByLabelText('Length 12 km')).toBeVisible();
        expect(screen.queryByLabelText(/Ascent|Elevation/)).toBeNull();
    });

    it('gives the finish time and sunset for a start in the morning', async () => {
        await openScreen('TrailDetail', params);

        expect(screen.getByText('Start now, finish about 10:00')).toBeVisible();
        expect(screen.getByText(/^Sunset 17:5\d$/)).toBeVisible();
    });

    it('warns when the finish is after sunset', async () => {
        await openScreen('TrailDetail', params, createPhone('17:30'));

        expect(screen.getByText('You would finish after dark')).toBeVisible();
    });

    it('locates the facilities along the way', async () => {
        await openScreen('TrailDetail', params);

        expect(await screen.findByText('Drinking water · After 1 km')).toBeVisible();
    });

    it('says when no drinking water is listed', async () => {
        await openScreen('TrailDetail', { trailId: 'bay-walk' });

        expect(screen.getByText('No drinking water listed')).toBeVisible();
    });

    it("hands the start to the phone's maps app", async () => {
        const phone = await openScreen('TrailDetail', params);
        const openUrl = jest.spyOn(phone.gateways.linking, 'openUrl');

        await pressControl(/Directions to the start/);

        expect(openUrl).toHaveBeenCalledWith('https://maps.apple.com/?daddr=22.23000,114.24000');
    });

    it('says when the trail has been removed', async () => {
        await openScreen('TrailDetail', { trailId: 'removed' });

        expect(screen.getByText('This route is no longer listed')).toBeVisible();
    });
});

describe('cycling', () => {
    it('filters routes by kind', async () => {
        await openScreen('Cycling');

        await pressControl(/^MTB$/);

        expect(screen.getByText('Forest Loop')).toBeVisible();
        expect(screen.queryByText('River Path')).toBeNull();
    });

    it('lists the nearest parking first', async () => {
        await openScreen(
            'Cycling',
            undefined,
            await createLocatedPhone({ lat: 22.38, lng: 114.19 }),
        );

        await pressControl('Parking', 'tab');

        // 0.001° of latitude is 111 m.
        expect(listTexts(/of you$/)).toEqual(['111 m north of you', '2.2 km north of you']);
    });

    it('lists the largest parking first when location is denied', async () => {
        await openScreen('Cycling');

        await pressControl('Parking', 'tab');

        expect(listTexts(/^\d+ spaces$/)).toEqual(['200 spaces', '12 spaces']);
    });

    it('shows the number of spaces on each parking pin', async () => {
        await openScreen('Cycling');
        await pressControl('Parking', 'tab');

        await pressControl('Show on a map');
        await layOutMaps();

        expect(screen.getByRole('button', { name: '200 spaces' })).toHaveTextContent(/200/);
        expect(screen.getByText('Numbers show capacity, not vacancy.')).toBeVisible();
    });

    it('offers Start and the parking at the start of a route', async () => {
        await openScreen('CycleRouteDetail', { routeId: 'river-path' });

        expect(screen.getByRole('button', { name: 'Start ride' })).toBeVisible();
        expect(await screen.findByText('111 m from the start')).toBeVisible();
    });
});
