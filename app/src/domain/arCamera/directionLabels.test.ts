import { moveCoordinate } from '../../../../dev/recording/simulateMovement';
import { listDirectionLabels, listNearbyAttractions, projectBearing } from './directionLabels';

const POSITION = { lat: 22.5, lng: 114.15 };
const FACING_NORTH = { headingDegrees: 0, facing: 'back' } as const;

function createAttraction(id, offsetM, list = 'sights') {
    return { id, list, rank: 1, ...moveCoordinate(POSITION, offsetM) };
}

function listLabelIds(attractions) {
    const labels = listDirectionLabels(listNearbyAttractions(POSITION, attractions), FACING_NORTH);
    return labels.map(({ attraction }) => attraction.id);
}

describe('projectBearing', () => {
    // The frame is 300 wide and spans 53°: x = 150 + 150 × tan(turn) / tan(26.5°).
    it.each([
        [0, 150],
        [26.5, 300],
        [333.5, 0],
        [10, 203],
    ])('puts bearing %d° at x = %d when facing north', (bearingDegrees, expectedX) => {
        expect(projectBearing(bearingDegrees, FACING_NORTH)).toBeCloseTo(expectedX, 0);
    });

    it.each([27, 180, 333])('puts bearing %d° out of view when facing north', (bearingDegrees) => {
        expect(projectBearing(bearingDegrees, FACING_NORTH)).toBeNull();
    });

    it("shows what is behind the user's right shoulder on the right of a selfie", () => {
        expect(projectBearing(170, { headingDegrees: 0, facing: 'front' })).toBeCloseTo(203, 0);
    });
});

describe('listDirectionLabels', () => {
    it('labels the four nearest attractions in view', () => {
        const ahead = [500, 100, 400, 200, 300].map((northM) =>
            createAttraction(northM, [0, northM]),
        );

        expect(listLabelIds([createAttraction('behind', [0, -50]), ...ahead])).toEqual([
            100, 200, 300, 400,
        ]);
    });

    it('labels only attractions from 30 m to 10 km away', () => {
        const attractions = [20, 60, 9900, 10_100].map((northM) =>
            createAttraction(northM, [0, northM]),
        );

        expect(listLabelIds(attractions)).toEqual([60, 9900]);
    });

    it('labels a shared location once', () => {
        const attractions = [
            createAttraction('pier', [0, 200]),
            createAttraction('boat', [0, 200]),
        ];

        expect(listLabelIds(attractions)).toEqual(['pier']);
    });

    it('does not label dishes', () => {
        expect(listLabelIds([createAttraction('cake', [0, 200], 'food')])).toEqual([]);
    });
});
