import { storedEmergencyNumbersSchema } from '@waypost/common';

import { EMERGENCY_NUMBERS } from '.';

const findNumbers = (countryCode: string) =>
    EMERGENCY_NUMBERS.find((item) => item.countryCode === countryCode)?.numbers;

it('lists at least 60 destinations, each once', () => {
    const countryCodes = new Set(EMERGENCY_NUMBERS.map((item) => item.countryCode));

    expect(countryCodes.size).toBeGreaterThanOrEqual(60);
    expect(countryCodes.size).toBe(EMERGENCY_NUMBERS.length);
});

it('conforms to the collection schema', () => {
    expect(storedEmergencyNumbersSchema.array().parse(EMERGENCY_NUMBERS)).toEqual(
        EMERGENCY_NUMBERS,
    );
});

it('lists a number that two services share once', () => {
    expect(findNumbers('JP')).toEqual([
        { phone: '110', services: ['police'] },
        { phone: '119', services: ['ambulance', 'fire'] },
    ]);
});

it('keeps leading zeros', () => {
    expect(findNumbers('AU')).toEqual([{ phone: '000', services: ['general'] }]);
});
