import { Appearance } from 'react-native';

import { generateId } from '../../services/generateId';
import { ExpoSystemGateway } from './system.expo';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(1) }));

it('generates an id from getRandomValues alone', () => {
    expect(generateId(new ExpoSystemGateway())).toMatch(/^(.)\1{20}$/);
});

it('returns the colour scheme to the phone’s', () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

    new ExpoSystemGateway().setColorScheme(null);

    expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
