import * as Linking from 'expo-linking';

import { ExpoLinkingGateway } from './linking.expo';

jest.mock('expo-linking', () => ({ canOpenURL: jest.fn(async () => false), openURL: jest.fn() }));

it('opens a call although canOpenURL refuses it', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);

    expect(await new ExpoLinkingGateway().openUrl('tel:999')).toBe(true);
});

it('resolves false when no app opens the link', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('no activity'));

    expect(await new ExpoLinkingGateway().openUrl('tel:999')).toBe(false);
});
