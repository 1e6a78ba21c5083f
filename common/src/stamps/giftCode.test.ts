import { createGiftQrPayload, formatGiftCode, parseGiftCode } from './giftCode';

const CODE = '7KQMX3TD';

it.each([
    createGiftQrPayload(CODE),
    createGiftQrPayload(CODE).toLowerCase(),
    formatGiftCode(CODE),
    ' 7kqm x3td\n',
    '７ＫＱＭ－Ｘ３ＴＤ',
])('reads the code in %j', (text) => {
    expect(parseGiftCode(text)).toBe(CODE);
});

it.each(['', '7KQM-X3T', '7KQM-X3TDD', '7KQM-X3T0', 'https://example.org/7KQMX3TD'])(
    'finds no code in %j',
    (text) => {
        expect(parseGiftCode(text)).toBeNull();
    },
);
