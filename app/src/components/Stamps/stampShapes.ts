import { drawCircle } from './motifs';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SPECK_COUNT = 190;

function getRingPoint(angle: number, radius: number): [x: number, y: number] {
    const round = (value: number): number => Math.round(value * 10) / 10;
    return [round(50 + radius * Math.cos(angle)), round(50 + radius * Math.sin(angle))];
}

function listCorners(cornerCount: number, radius: number): string[] {
    return Array.from({ length: cornerCount }, (_value, index) =>
        getRingPoint(((index + 0.5) * 2 * Math.PI) / cornerCount, radius).join(' '),
    );
}

function drawPolygon(cornerCount: number, radius: number): string {
    return `M${listCorners(cornerCount, radius).join('L')}Z`;
}

function drawScallops(): string {
    const corners = listCorners(20, 44);
    const arcs = corners.map((corner) => `A9 9 0 0 1 ${corner}`);
    return `M${corners.at(-1)}${arcs.join('')}Z`;
}

/** The borders of the stamps, each a heavy line around a fine one. */
export const FRAMES = [
    { outer: drawCircle(50, 50, 46), inner: drawCircle(50, 50, 41.5) },
    { outer: drawPolygon(8, 48.5), inner: drawPolygon(8, 43.5) },
    { outer: drawScallops(), inner: drawCircle(50, 50, 40.5) },
    {
        outer: 'M22 8h56q14 0 14 14v56q0 14-14 14H22Q8 92 8 78V22Q8 8 22 8Z',
        inner: 'M23 12.5h54q10.5 0 10.5 10.5v54q0 10.5-10.5 10.5H23Q12.5 87.5 12.5 77V23q0-10.5 10.5-10.5Z',
    },
] as const;

/** Specks where the paper shows through the ink, spread evenly by the golden angle. */
export const INK_GAPS = Array.from({ length: SPECK_COUNT }, (_value, index) => {
    const [x, y] = getRingPoint(index * GOLDEN_ANGLE, 49 * Math.sqrt(index / SPECK_COUNT));
    return drawCircle(x, y, (3 + ((index * 7) % 5)) / 10);
}).join('');
