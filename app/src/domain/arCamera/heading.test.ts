import { RADIANS_PER_DEGREE } from '@waypost/common';

import { calculateBackCameraHeading, calculateTurnDegrees } from './heading';

it.each([
    [350, 10, 20],
    [10, 350, -20],
    [90, 200, 110],
])('turns from %d° to %d° by %d°', (fromDegrees, toDegrees, expectedDegrees) => {
    expect(calculateTurnDegrees(fromDegrees, toDegrees)).toBe(expectedDegrees);
});

it.each([
    ['upright, turned 90° anticlockwise from north', [90, 90, 0], 270],
    ['facing east and 30° downward', [-90, 60, 0], 90],
    ['facing east and 30° upward, past the vertical', [90, 60, 180], 90],
    ['upright, with its turn split between alpha and gamma', [-20, 90, -25], 45],
])('finds the heading of a phone that is %s', (_, degrees, expectedDegrees) => {
    const [alpha, beta, gamma] = degrees.map((angle) => angle * RADIANS_PER_DEGREE);

    expect(calculateBackCameraHeading({ alpha, beta, gamma })).toBeCloseTo(expectedDegrees);
});
