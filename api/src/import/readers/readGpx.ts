import { parse as parsePath } from 'node:path';

import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';
import type { Geometry, Position } from 'geojson';

import { isChinese } from '../fieldValues';
import { createImportError, getErrorMessage, quoteValue } from '../importError';
import { SourceRecord } from '../sourceRecord';

function parseXml(fileName: string, text: string): Document {
    try {
        const parser = new DOMParser({ onError: onErrorStopParsing });
        return parser.parseFromString(text.trim(), 'text/xml');
    } catch (error) {
        throw createImportError(
            fileName,
            `is not valid XML and may be truncated (${getErrorMessage(error)})`,
        );
    }
}

function listChildren(parent: Element | null, localName: string): Element[] {
    return Array.from(parent?.childNodes ?? []).filter(
        (node): node is Element => node.localName === localName,
    );
}

function getChildText(parent: Element | null, localName: string): string | undefined {
    return listChildren(parent, localName)[0]?.textContent?.trim() || undefined;
}

/** GPX converters skip or shorten a malformed number, which would move the line unnoticed. */
function readPosition(fileName: string, point: Element): Position {
    const elevation = getChildText(point, 'ele');
    const values = {
        lon: point.getAttribute('lon'),
        lat: point.getAttribute('lat'),
        ...(elevation && { ele: elevation }),
    };
    return Object.entries(values).map(([name, value]) => {
        if (!value?.trim() || !Number.isFinite(Number(value))) {
            throw createImportError(
                `${fileName}, line ${point.lineNumber}, ${name}`,
                `must be a number with a decimal point, received ${quoteValue(value)}`,
            );
        }
        return Number(value);
    });
}

function createRecord(
    fileName: string,
    element: Element,
    geometry: Geometry,
    fallbackName?: string,
): SourceRecord {
    const name = getChildText(element, 'name') ?? fallbackName ?? '';
    const comment = getChildText(element, 'cmt') ?? '';
    const values = {
        name,
        // GPX has one name, so publishers put the Chinese name in the comment.
        name_zh_hant: isChinese(comment) && !isChinese(name) ? comment : undefined,
        type: getChildText(element, 'type'),
    };
    const locator = `${element.localName} on line ${element.lineNumber}`;
    return new SourceRecord(fileName, locator, Object.entries(values), geometry);
}

export function readGpxWaypoints(fileName: string, text: string): SourceRecord[] {
    return listChildren(parseXml(fileName, text).documentElement, 'wpt').map((point) =>
        createRecord(fileName, point, {
            type: 'Point',
            coordinates: readPosition(fileName, point),
        }),
    );
}

/** Reads the tracks, or the routes of a file without tracks. Planners export one line as both. */
export function readGpxLines(fileName: string, text: string): SourceRecord[] {
    const root = parseXml(fileName, text).documentElement;
    const tracks = listChildren(root, 'trk');
    const fallbackName =
        getChildText(listChildren(root, 'metadata')[0] ?? root, 'name') ??
        parsePath(fileName).name.replace(/_/g, ' ');
    return (tracks.length > 0 ? tracks : listChildren(root, 'rte')).flatMap((element) => {
        const pointLists = [
            listChildren(element, 'rtept'),
            ...listChildren(element, 'trkseg').map((segment) => listChildren(segment, 'trkpt')),
        ];
        const coordinates = pointLists
            .map((points) => points.map((point) => readPosition(fileName, point)))
            .filter((line) => line.length >= 2);
        return coordinates.length === 0
            ? []
            : createRecord(
                  fileName,
                  element,
                  { type: 'MultiLineString', coordinates },
                  fallbackName,
              );
    });
}
