import { shareAsync } from 'expo-sharing';

import { ExpoSharingGateway } from './sharing.expo';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

it('opens one share sheet for a double tap', async () => {
    const gateway = new ExpoSharingGateway();

    await Promise.all([
        gateway.shareFile('file:///ride.png', 'image/png'),
        gateway.shareFile('file:///ride.png', 'image/png'),
    ]);

    expect(jest.mocked(shareAsync).mock.calls).toEqual([
        ['file:///ride.png', { mimeType: 'image/png', UTI: 'public.png' }],
    ]);
});
