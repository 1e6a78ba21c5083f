import type { Coordinate } from './distance';

export interface GpxPoint extends Coordinate {
    /** Epoch milliseconds. */
    t: number;
    altitudeM?: number;
}

/** Escapes markup and removes the control characters that XML 1.0 forbids. */
function escapeXml(value: string): string {
    return value
        .replace(/\p{Cc}/gu, ' ')
        .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializePoint({ lat, lng, t, altitudeM }: GpxPoint): string {
    const elevation = altitudeM === undefined ? '' : `<ele>${altitudeM.toFixed(1)}</ele>`;
    const time = `<time>${new Date(t).toISOString()}</time>`;
    return `<trkpt lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}">${elevation}${time}</trkpt>`;
}

/** Serializes one track as GPX 1.1. */
export function serializeGpx(
    trackName: string,
    segments: readonly (readonly GpxPoint[])[],
): string {
    return [
        '<?xml version="1.0" encoding="UTF-8"?>',
        '<gpx version="1.1" creator="Waypost" xmlns="http://www.topografix.com/GPX/1/1">',
        `<trk><name>${escapeXml(trackName)}</name>`,
        ...segments.flatMap((points) => ['<trkseg>', ...points.map(serializePoint), '</trkseg>']),
        '</trk>',
        '</gpx>',
        '',
    ].join('\n');
}
