import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { ExpoKeepAwakeGateway } from './keepAwake.expo';

jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: jest.fn(async () => undefined),
    deactivateKeepAwake: jest.fn(async () => undefined),
}));

it('releases the tag that it activated', () => {
    const release = new ExpoKeepAwakeGateway().keepScreenOn('flashlight');

    release();

    expect(activateKeepAwakeAsync).toHaveBeenCalledWith('flashlight');
    expect(deactivateKeepAwake).toHaveBeenCalledWith('flashlight');
});
