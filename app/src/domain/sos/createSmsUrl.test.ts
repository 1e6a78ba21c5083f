import { createSmsUrl } from './createSmsUrl';

const PHONES = ['+85291234567', '+85261234567', '+447400123456'];
const BODY = '救命\nA&B #1';
const ENCODED_BODY = '%E6%95%91%E5%91%BD%0AA%26B%20%231';

it('gives iOS every recipient and the whole text', () => {
    expect(createSmsUrl(PHONES, BODY, 'ios')).toBe(
        `sms://open?addresses=+85291234567,+85261234567,+447400123456&body=${ENCODED_BODY}`,
    );
});

it('gives Android every recipient and the whole text', () => {
    expect(createSmsUrl(PHONES, BODY, 'android')).toBe(
        `sms:+85291234567;+85261234567;+447400123456?body=${ENCODED_BODY}`,
    );
});
