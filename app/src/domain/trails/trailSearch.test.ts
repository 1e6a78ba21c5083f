import { localizeItem } from '@waypost/common';

import { createName, createTrail } from '../../../../test/fixtures/trails';
import { changeDistanceLimit, EMPTY_TRAIL_FILTER, filterTrails, listRegions } from './trailSearch';

const TRAILS = [
    { id: 'coast10', name: createName('Coast Trail 10', '海岸徑第十段'), distanceKm: 15 },
    { id: 'coast2', name: createName('Coast Trail 2', '海岸徑第二段'), difficulty: 1 },
    {
        id: 'peak',
        name: createName('Peak Walk', '山頂徑'),
        region: createName('Lantau Island'),
        startName: createName('Ngong Ping'),
        difficulty: null,
        distanceKm: 4,
    },
].map((overrides) => localizeItem(createTrail(overrides), 'en', ['name']));

function findIds(filter) {
    return filterTrails(TRAILS, { ...EMPTY_TRAIL_FILTER, ...filter }).map(({ id }) => id);
}

it('lists every trail by name, with sections in numerical order', () => {
    expect(findIds({})).toEqual(['coast2', 'coast10', 'peak']);
});

it.each([
    ['an English name in any case', { query: 'PEAK' }, ['peak']],
    ['a Chinese name', { query: '山頂' }, ['peak']],
    ['a starting point', { query: 'ngong' }, ['peak']],
    ['a region', { region: 'Lantau Island' }, ['peak']],
    ['several difficulties', { difficulties: [1, 3] }, ['coast2', 'coast10']],
    ['an inclusive distance range', { distance: { minKm: 4, maxKm: 15 } }, ['coast10', 'peak']],
    ['several criteria together', { query: 'coast', difficulties: [3] }, ['coast10']],
])('filters by %s', (_criterion, filter, expectedIds) => {
    expect(findIds(filter)).toEqual(expectedIds);
});

it('lists each region once', () => {
    expect(listRegions(TRAILS)).toEqual(['Hong Kong Island', 'Lantau Island']);
});

it('keeps the other distance limit when the range stays valid', () => {
    const range = changeDistanceLimit({ minKm: 4, maxKm: null }, 'maxKm', 15);

    expect(range).toEqual({ minKm: 4, maxKm: 15 });
});

it('removes the other distance limit when the range would be empty', () => {
    const range = changeDistanceLimit({ minKm: 2, maxKm: 6 }, 'minKm', 10);

    expect(range).toEqual({ minKm: 10, maxKm: null });
});
