import { advanceSessionClock } from './sessionClock';

const CLOCK = { timeMs: 100_000, offsetMs: 0 };

it("follows the phone's clock forward, also past the monotonic time", () => {
    expect(advanceSessionClock(CLOCK, 900_000, 5000)).toEqual({ timeMs: 900_000, offsetMs: 0 });
});

it("continues by the elapsed time when the phone's clock moves back", () => {
    expect(advanceSessionClock(CLOCK, 45_000, 5000)).toEqual({ timeMs: 105_000, offsetMs: 60_000 });
});

it('absorbs a small backward step without changing the offset', () => {
    expect(advanceSessionClock(CLOCK, 99_800, 0)).toEqual(CLOCK);
});
