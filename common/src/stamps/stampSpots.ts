import type { StoredAttraction } from '../content/guide.schema';

/** Anyone must be able to complete the card, so a spot is known to need no permit. */
export function isStampSpot({
    hasStamp,
    isPermitRequired,
}: Pick<StoredAttraction, 'hasStamp' | 'isPermitRequired'>): boolean {
    return hasStamp && isPermitRequired === false;
}

/** A card without spots is never complete. Stamps of former spots are ignored. */
export function isCardComplete(
    spots: readonly { id: string }[],
    collectedIds: readonly string[],
): boolean {
    return spots.length > 0 && spots.every(({ id }) => collectedIds.includes(id));
}
