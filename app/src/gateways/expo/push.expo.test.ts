import * as Notifications from 'expo-notifications';

import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { NO_CONTENT_RESPONSE } from '../../../../dev/servers/responses';
import { TestPhone } from '../../../../test/support/testPhone';
import { ExpoPushGateway } from './push.expo';

jest.mock('expo-application', () => ({
    getIosPushNotificationServiceEnvironmentAsync: async () => 'development',
}));
jest.mock('expo-notifications', () => ({
    addPushTokenListener: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
}));

const module = jest.mocked(Notifications);

function createGateway() {
    const { gateways, environment } = new TestPhone({ platform: 'ios' });
    environment.servers.push({ handleRequest: async () => NO_CONTENT_RESPONSE });
    module.getDevicePushTokenAsync.mockReset().mockResolvedValue({ type: 'ios', data: 'first' });
    return {
        gateway: new ExpoPushGateway(gateways),
        environment,
        getLastRegistration: () => JSON.parse(gateways.http.requests.at(-1).body),
    };
}

async function rotateToken(token: string) {
    module.addPushTokenListener.mock.lastCall[0]({ type: 'ios', data: token });
    await flushPromises();
}

it('sends the token with its APNs environment, topics and language', async () => {
    const { gateway, getLastRegistration } = createGateway();

    await gateway.register(['emergency'], 'zh-Hant');

    expect(getLastRegistration()).toEqual({
        token: 'first',
        platform: 'ios',
        apnsEnvironment: 'development',
        topics: ['emergency'],
        language: 'zh-Hant',
    });
});

it('registers a rotated token with the same topics', async () => {
    const { gateway, getLastRegistration } = createGateway();
    await gateway.register(['emergency', 'weather'], 'en');

    await rotateToken('second');

    expect(getLastRegistration()).toMatchObject({
        token: 'second',
        previousToken: 'first',
        topics: ['emergency', 'weather'],
    });
});

it('does not fetch the token inside the token listener', async () => {
    const { gateway } = createGateway();
    await gateway.register(['emergency'], 'en');

    await rotateToken('second');

    expect(module.getDevicePushTokenAsync).toHaveBeenCalledTimes(1);
});

it('rejects when no token arrives within 8 s', async () => {
    const { gateway, environment } = createGateway();
    module.getDevicePushTokenAsync.mockReturnValue(new Promise(() => undefined));

    const result = gateway.register(['emergency'], 'en').catch((error) => error.message);
    await environment.clock.advance(8000);

    expect(await result).toBe('no device push token within 8000 ms');
});

it('rejects when a captive portal answers', async () => {
    const { gateway, environment } = createGateway();
    environment.network.setMode('captivePortal');

    await expect(gateway.register(['emergency'], 'en')).rejects.toThrow('received 200');
});
