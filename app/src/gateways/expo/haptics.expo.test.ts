import * as Haptics from 'expo-haptics';

import { ExpoHapticsGateway } from './haptics.expo';

jest.mock('expo-haptics', () => ({
    NotificationFeedbackType: { Error: 'error' },
    notificationAsync: jest.fn(async () => undefined),
}));

it('uses the strongest pattern for a warning', () => {
    new ExpoHapticsGateway().vibrate('warning');

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
});
