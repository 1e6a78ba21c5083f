export const PHONE_KEY_PURPOSE = 'auditedPhone';

const VISIBLE_DIGIT_COUNT = 3;
const FULL_WIDTH_ZERO_CODE = 0xff10;

export function maskPhone(phone: string): string {
    return phone.slice(-VISIBLE_DIGIT_COUNT).padStart(phone.length, '*');
}

/** Masks `phone` wherever `text` quotes it, with separators or full-width digits too. */
export function maskPhoneInText(text: string, phone: string): string {
    const digitPatterns = [...phone].map(
        (digit) => `[${digit}${String.fromCharCode(FULL_WIDTH_ZERO_CODE + Number(digit))}]`,
    );
    return text.replace(new RegExp(digitPatterns.join('[\\s.-]*'), 'g'), maskPhone(phone));
}
