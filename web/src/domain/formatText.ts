import type { Coordinate } from '@waypost/common';

export function capitalizeText(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatNumber(value: number): string {
    return value.toLocaleString('en-GB');
}

/** "1 item" or "1,078 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "openingHours", "opening-hours" and "opening.hours" become "Opening hours". */
export function formatIdentifier(identifier: string): string {
    const words = identifier.replace(/([a-z\d])([A-Z])/g, '$1 $2').replace(/[-_.]/g, ' ');
    return capitalizeText(words.toLowerCase());
}

/** "85 m" or "1.4 km". */
export function formatDistance(distanceM: number): string {
    const roundedM = Math.round(distanceM);
    return roundedM < 1000 ? `${roundedM} m` : `${(distanceM / 1000).toFixed(1)} km`;
}

/** "22.24830, 113.94320", which is precise to about a metre. */
export function formatCoordinate({ lat, lng }: Coordinate): string {
    return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Rounded up to a whole number. */
export function formatMegabytes(byteCount: number): string {
    return `${Math.ceil(byteCount / 2 ** 20)} MB`;
}
