import { parseContactPhone, validateContact } from './emergencyContact';

it.each([
    ['9123 4567', '+85291234567'],
    ['+852 9123-4567', '+85291234567'],
    ['９１２３４５６７', '+85291234567'],
    ['+44 (0)7400 123456', '+447400123456'],
    ['＋86 138 0013 8000', '+8613800138000'],
    ['\u202a+1 (415) 555-2671\u202c', '+14155552671'],
])('parses %j as %s', (input, expectedPhone) => {
    expect(parseContactPhone(input)).toBe(expectedPhone);
});

it.each([
    '',
    '999',
    '9123456',
    '2345 6789',
    '+852 91234',
    '13800138000',
    '0044 7400 123456',
    '+44 74',
    '+447400123456&body=x',
])('refuses %j', (input) => {
    expect(parseContactPhone(input)).toBeNull();
});

it('reports a blank name and an invalid number together', () => {
    expect(validateContact({ name: ' ', phone: '12' }, [])).toEqual({
        name: 'missingName',
        phone: 'invalidPhone',
    });
});

it('reports a number that another contact has in another notation', () => {
    const otherContacts = [{ id: 'a', name: 'Mum', phone: '+85291234567' }];

    expect(validateContact({ name: 'Dad', phone: '9123 4567' }, otherContacts)).toEqual({
        phone: 'duplicatePhone',
    });
});
