/** Neither system documents a link with several recipients and a body; these are the forms in use. */
export function createSmsUrl(
    phones: readonly string[],
    body: string,
    platform: 'ios' | 'android',
): string {
    const encodedBody = encodeURIComponent(body);
    return platform === 'ios'
        ? `sms://open?addresses=${phones.join(',')}&body=${encodedBody}`
        : `sms:${phones.join(';')}?body=${encodedBody}`;
}
