import { moveCoordinate } from '../../../../dev/recording/simulateMovement';
import type { Fix } from '../fix';
import { assessFix } from './assessFix';

const SPOT = { lat: 22.5, lng: 114.15 };
const NOW_MS = 1_000_000;

it.each<[number, Partial<Fix>, string]>([
    [99, {}, 'valid'],
    [101, {}, 'tooFar'],
    [0, { isMocked: true }, 'mocked'],
    [0, { t: NOW_MS - 30_000 }, 'valid'],
    [0, { t: NOW_MS - 31_000 }, 'stale'],
    [0, { t: NOW_MS + 31_000 }, 'stale'],
    [0, { accuracyM: 50 }, 'valid'],
    [0, { accuracyM: 51 }, 'inaccurate'],
    [0, { accuracyM: null }, 'inaccurate'],
    [250, { accuracyM: 200 }, 'inaccurate'],
    [350, { accuracyM: 200 }, 'tooFar'],
])('assesses a fix at %d m with %j as %s', (distanceM, overrides, expected) => {
    const fix: Fix = {
        ...moveCoordinate(SPOT, [0, distanceM]),
        t: NOW_MS,
        accuracyM: 10,
        altitudeM: null,
        speedMps: null,
        isMocked: false,
        ...overrides,
    };

    expect(assessFix(fix, SPOT, NOW_MS)).toBe(expected);
});
