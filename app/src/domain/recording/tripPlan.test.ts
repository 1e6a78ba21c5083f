import { createPath } from '../../../../dev/recording/simulateMovement';
import { createTripPlan } from './tripPlan';

const ROUTE = {
    id: 'hk-8',
    name: 'Hong Kong Trail 8',
    path: createPath([
        [0, 0],
        [100, 0],
    ]),
};
const NOW_MS = Date.parse('2027-01-11T09:41:00Z');

it('plans the return an hour after the estimated finish, on the next quarter hour', () => {
    expect(createTripPlan({ ...ROUTE, estMinutes: 165 }, NOW_MS)).toEqual({
        trailId: 'hk-8',
        trailName: 'Hong Kong Trail 8',
        plannedReturnAt: '2027-01-11T13:30:00.000Z',
    });
});

it('keeps a later return time that the user has set', () => {
    const plannedReturnAt = '2027-01-11T18:00:00.000Z';

    const plan = createTripPlan({ ...ROUTE, estMinutes: 165 }, NOW_MS, { plannedReturnAt });

    expect(plan.plannedReturnAt).toBe(plannedReturnAt);
});

it('has no return time for a route without an estimate', () => {
    expect(createTripPlan(ROUTE, NOW_MS).plannedReturnAt).toBeUndefined();
});
