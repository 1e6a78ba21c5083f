import type { Coordinate } from '@waypost/common';

export const EMERGENCY_NUMBER = '999';
/** The Immigration Department's Assistance to Hong Kong Residents Unit. */
export const RESIDENTS_HOTLINE = '+8521868';
/** The Foreign Ministry's consular protection hotline. */
export const CONSULAR_HOTLINE = '+861012308';

export function createCallUrl(phone: string): string {
    return `tel:${phone.replace(/#/g, '%23')}`;
}

/** A position, or an address for the maps app to search for. */
export type MapDestination = Coordinate | string;

export function describeDestination(destination: MapDestination): string {
    return typeof destination === 'string'
        ? destination
        : `${destination.lat.toFixed(5)},${destination.lng.toFixed(5)}`;
}

export function createMapsUrl(destination: MapDestination, platform: 'ios' | 'android'): string {
    const description = describeDestination(destination);
    const isAddress = typeof destination === 'string';
    const query = isAddress ? encodeURIComponent(description) : description;
    return platform === 'ios'
        ? `https://maps.apple.com/?daddr=${query}`
        : `geo:${isAddress ? '0,0' : query}?q=${query}`;
}
