import { splitIntoChunks } from './lines';

function createLine(pointCount) {
    return Array.from({ length: pointCount }, (_, index) => ({ lat: index, lng: 0 }));
}

it('splits a line into chunks that share their end points', () => {
    const chunks = splitIntoChunks(createLine(450));

    expect(chunks.map((chunk) => [chunk[0].lat, chunk.at(-1).lat])).toEqual([
        [0, 200],
        [200, 400],
        [400, 449],
    ]);
});

it('replaces only the last chunk when a point is appended', () => {
    const line = createLine(450);
    const previousChunks = splitIntoChunks(line.slice(0, -1));

    const chunks = splitIntoChunks(line);

    expect(chunks.map((chunk, index) => chunk === previousChunks[index])).toEqual([
        true,
        true,
        false,
    ]);
});

it('replaces a chunk from which points were thinned', () => {
    const line = createLine(5);
    splitIntoChunks(line);
    const thinnedLine = [line[0], line[2], line[4]];

    expect(splitIntoChunks(thinnedLine)).toEqual([thinnedLine]);
});

it('has no chunk for a single point', () => {
    expect(splitIntoChunks(createLine(1))).toEqual([]);
});
