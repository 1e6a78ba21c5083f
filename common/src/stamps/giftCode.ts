import { z } from 'zod';

/** Omits 0, 1, I, L, O and U, which are misread as one another or as V. */
export const GIFT_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
export const GIFT_CODE_LENGTH = 8;

/** Only letters, because a scanner with another keyboard layout types other punctuation. */
const QR_PREFIX = 'WAYPOSTGIFT';

export const giftCodeSchema = z
    .string()
    .regex(new RegExp(`^[${GIFT_CODE_ALPHABET}]{${GIFT_CODE_LENGTH}}$`));

/** "7KQM-X3TD" */
export function formatGiftCode(code: string): string {
    return `${code.slice(0, GIFT_CODE_LENGTH / 2)}-${code.slice(GIFT_CODE_LENGTH / 2)}`;
}

export function createGiftQrPayload(code: string): string {
    return QR_PREFIX + code;
}

/** Reads a QR payload or a short code in any case, width or spacing. Null for other text. */
export function parseGiftCode(text: string): string | null {
    const characters = text
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[^A-Z0-9]/g, '');
    const code = characters.startsWith(QR_PREFIX) ? characters.slice(QR_PREFIX.length) : characters;
    return giftCodeSchema.safeParse(code).data ?? null;
}
