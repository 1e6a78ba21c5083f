/** Drawing units: an adult is about 200 tall. Angles are degrees clockwise from the x axis. */
export type Point = readonly [x: number, y: number];

export function calculateAngle(from: Point, to: Point): number {
    return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

export function calculateLength(from: Point, to: Point): number {
    return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
    return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Places a part that is drawn around the origin. `isFlipped` mirrors it across its x axis. */
export function createTransform(origin: Point, angle = 0, isFlipped = false, scale = 1): string {
    return `translate(${origin[0]} ${origin[1]}) rotate(${angle}) scale(${scale} ${isFlipped ? -scale : scale})`;
}

/** A tapered segment with round ends. All have the same winding, so joined paths fill as one. */
export function createSegmentPath(
    from: Point,
    to: Point,
    fromRadius: number,
    toRadius: number,
): string {
    const length = calculateLength(from, to);
    const normalX = (to[1] - from[1]) / length;
    const normalY = (from[0] - to[0]) / length;
    const formatEdge = ([x, y]: Point, offset: number): string =>
        `${(x + normalX * offset).toFixed(2)} ${(y + normalY * offset).toFixed(2)}`;
    return [
        `M${formatEdge(from, fromRadius)}`,
        `L${formatEdge(to, toRadius)}`,
        `A${toRadius} ${toRadius} 0 0 1 ${formatEdge(to, -toRadius)}`,
        `L${formatEdge(from, -fromRadius)}`,
        `A${fromRadius} ${fromRadius} 0 0 1 ${formatEdge(from, fromRadius)}Z`,
    ].join('');
}
