export const PHONE_KEY_PURPOSE = 'auditedPhone';

const VISIBLE_DIGIT_COUNT = 3;
const FULL_WIDTH_ZERO_CODE = 0xff10;
/** A mobile number that is not part of a longer number. The group omits the country code. */
const MOBILE_NUMBER_PATTERN =
    /(?<!\p{Nd})(?:852)?([4-9４-９]\p{Nd}{3}[\s.-]?\p{Nd}{4})(?!\p{Nd})/gu;

export function maskPhone(phone: string): string {
    return phone.slice(-VISIBLE_DIGIT_COUNT).padStart(phone.length, '*');
}

/**
 * Masks `searchedPhone` however `text` separates its digits, and any other mobile number: a reason
 * often names a companion, or is reused for the companion's search.
 */
export function maskPhonesInText(text: string, searchedPhone: string): string {
    const digitPatterns = [...searchedPhone].map(
        (digit) => `[${digit}${String.fromCharCode(FULL_WIDTH_ZERO_CODE + Number(digit))}]`,
    );
    return text
        .replace(new RegExp(digitPatterns.join('[\\s.-]*'), 'g'), maskPhone(searchedPhone))
        .replace(MOBILE_NUMBER_PATTERN, (_match, phone: string) =>
            maskPhone(phone.normalize('NFKC').replace(/\D/g, '')),
        );
}
