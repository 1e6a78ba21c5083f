import { MINUTE_MS, type RescueSession } from '@waypost/common';

import { calculateSessionAges, mergeRefresh, splitRouteAtGaps } from './rescue';

const START = '2027-01-11T00:00:00.000Z';
const START_MS = Date.parse(START);

function createSession(overrides: Partial<RescueSession> = {}): RescueSession {
    return {
        reference: 'a',
        startedAt: START,
        expiresAt: '2027-01-12T00:00:00.000Z',
        retainedUntil: '2027-01-12T00:00:00.000Z',
        state: 'active',
        lastUploadAt: START,
        batteryPercent: null,
        tripPlan: null,
        points: [],
        ...overrides,
    };
}

function createResponse(references: string[]) {
    const sessions = references.map((reference) => createSession({ reference }));
    return { searchedAt: START, sessions };
}

function createPoint(minutes: number) {
    return { lat: 22.3, lng: 114.1, t: START_MS + minutes * MINUTE_MS };
}

describe('calculateSessionAges', () => {
    it.each([
        [15 * MINUTE_MS - 1, false],
        [15 * MINUTE_MS, true],
    ])('with a contact %d ms old, sets isContactStale to %s', (ageMs, isStale) => {
        expect(calculateSessionAges(createSession(), START_MS + ageMs).isContactStale).toBe(
            isStale,
        );
    });

    it('counts from the start when nothing was uploaded', () => {
        const ages = calculateSessionAges(createSession({ lastUploadAt: null }), START_MS + 5000);

        expect(ages).toMatchObject({ contactAgeMs: 5000, positionAgeMs: null });
    });

    it('counts the age of a position with a future time from its upload', () => {
        const session = createSession({ points: [createPoint(60)] });

        const ages = calculateSessionAges(session, START_MS + 20 * MINUTE_MS);

        expect(ages.positionAgeMs).toBe(20 * MINUTE_MS);
    });

    it('tells an old position from a recent contact', () => {
        const session = createSession({ points: [createPoint(-20)] });

        expect(calculateSessionAges(session, START_MS)).toMatchObject({
            isPositionStale: true,
            isContactStale: false,
        });
    });
});

describe('mergeRefresh', () => {
    const previous = mergeRefresh(undefined, createResponse(['a', 'b']));

    it('keeps the order and appends new sessions', () => {
        const { sessions } = mergeRefresh(previous, createResponse(['c', 'b', 'a']));

        expect(sessions.map(({ reference }) => reference)).toEqual(['a', 'b', 'c']);
    });

    it('remembers an ended session across later refreshes', () => {
        const afterEnd = mergeRefresh(previous, createResponse(['b']));

        expect(mergeRefresh(afterEnd, createResponse(['b'])).endedSessionCount).toBe(1);
    });
});

it('splits a route where more than 5 minutes have no position', () => {
    const segments = splitRouteAtGaps([0, 5, 11, 12].map(createPoint));

    expect(segments).toEqual([[0, 5].map(createPoint), [11, 12].map(createPoint)]);
});
