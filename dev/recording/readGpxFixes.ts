import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';

import type { Fix } from '../../app/src/domain/fix';

const DEFAULT_ACCURACY_M = 10;
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+(?<zone>Z|[+-]\d\d:?\d\d)?$/;

function parseXml(gpxText: string): Document {
    try {
        const parser = new DOMParser({ onError: onErrorStopParsing });
        return parser.parseFromString(gpxText.trim(), 'text/xml');
    } catch (error) {
        throw new Error(`gpxText must be a complete XML document: ${(error as Error).message}`);
    }
}

function listElements(parent: Document | Element, localName: string): Element[] {
    return Array.from(parent.getElementsByTagNameNS('*', localName));
}

/** Reads an attribute or a descendant element. Null when it is missing or empty. */
function readField(point: Element, name: string): string | null {
    return (point.getAttribute(name) ?? listElements(point, name)[0]?.textContent)?.trim() || null;
}

function createFieldError(point: Element, name: string, expectation: string): Error {
    const value = JSON.stringify(readField(point, name));
    return new Error(
        `${name} on line ${point.lineNumber} must be ${expectation}, received ${value}`,
    );
}

function readNumber(point: Element, name: string): number {
    const value = Number(readField(point, name) ?? NaN);
    if (!Number.isFinite(value)) {
        throw createFieldError(point, name, 'a number');
    }
    return value;
}

function readOptionalNumber(point: Element, name: string): number | null {
    return readField(point, name) === null ? null : readNumber(point, name);
}

/** A GPX time without a zone is in UTC. */
function readTimeMs(point: Element): number {
    const match = ISO_TIME_PATTERN.exec(readField(point, 'time') ?? '');
    const timeMs = match ? Date.parse(match.groups?.zone ? match[0] : `${match[0]}Z`) : NaN;
    if (Number.isNaN(timeMs)) {
        throw createFieldError(point, 'time', 'ISO 8601');
    }
    return timeMs;
}

function readFix(point: Element): Fix {
    return {
        lat: readNumber(point, 'lat'),
        lng: readNumber(point, 'lon'),
        t: readTimeMs(point),
        accuracyM: readOptionalNumber(point, 'hAcc') ?? DEFAULT_ACCURACY_M,
        altitudeM: readOptionalNumber(point, 'ele'),
        speedMps: null,
        isMocked: false,
    };
}

/**
 * Returns the fixes of each `<trkseg>`, with the file's own times. A point without a time is
 * skipped. Throws when `gpxText` has a malformed value or no timed point. A GeoJSON converter
 * would shorten a malformed number without an error.
 */
export function readGpxFixes(gpxText: string): Fix[][] {
    const segments = listElements(parseXml(gpxText), 'trkseg')
        .map((segment) =>
            listElements(segment, 'trkpt')
                .filter((point) => readField(point, 'time') !== null)
                .map(readFix),
        )
        .filter((fixes) => fixes.length > 0);
    if (segments.length === 0) {
        throw new Error('gpxText must contain a track with points that have a <time>');
    }
    return segments;
}
