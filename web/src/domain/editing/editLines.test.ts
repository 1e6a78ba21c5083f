import type { Position } from '@waypost/common';

import { createPath, insertPoint, movePoint, removePoint, reverseLines } from './editLines';

const START: Position = [114.1, 22.1, 100];
const END: Position = [114.3, 22.3, 200];
const COORDINATE = { lat: 22.2, lng: 114.2 };
const SECOND_POINT = { lineIndex: 0, pointIndex: 1 };

it("gives an inserted point its neighbours' mean elevation", () => {
    expect(insertPoint([[START, END]], SECOND_POINT, COORDINATE)).toEqual([
        [START, [114.2, 22.2, 150], END],
    ]);
});

it('invents no elevation for a line that has none', () => {
    expect(insertPoint([[[114.1, 22.1]]], SECOND_POINT, COORDINATE)[0][1]).toEqual([114.2, 22.2]);
});

it('makes a MultiLineString of a point after the last line', () => {
    const lines = insertPoint([[START, END]], { lineIndex: 1, pointIndex: 0 }, COORDINATE);

    expect(createPath(lines)).toEqual({
        type: 'MultiLineString',
        coordinates: [[START, END], [[114.2, 22.2, 200]]],
    });
});

it('keeps the elevation of a moved point', () => {
    expect(movePoint([[START, END]], SECOND_POINT, COORDINATE)).toEqual([
        [START, [114.2, 22.2, 200]],
    ]);
});

it('removes a line with its last point', () => {
    expect(removePoint([[START], [END]], { lineIndex: 0, pointIndex: 0 })).toEqual([[END]]);
});

it('reverses the lines and their points', () => {
    expect(reverseLines([[START, END], [START]])).toEqual([[START], [END, START]]);
});
