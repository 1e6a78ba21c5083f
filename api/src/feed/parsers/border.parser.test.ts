import { parseBorderWaits } from './border.parser';

describe('parseBorderWaits', () => {
    it.each([
        [0, 'under15'],
        [1, 'under30'],
        [2, 'over30'],
        [4, 'maintenance'],
        [99, 'closed'],
        [7, null],
    ])('reads code %d as %s', (code, expectedBand) => {
        const waits = parseBorderWaits(JSON.stringify({ LWS: { arrQueue: code, depQueue: 0 } }));

        expect(waits).toEqual([{ id: 'LWS', arrivalBand: expectedBand, departureBand: 'under15' }]);
    });

    it('rejects a response without control points', () => {
        expect(() => parseBorderWaits('{}')).toThrow('no control point');
    });
});
