import { DISTRICTS } from '@waypost/common';

import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { createWeather } from '../../../../test/fixtures/weather';
import { TestPhone } from '../../../../test/support/testPhone';
import { MINUTE_MS } from '../../domain/time';

async function launchPhone(): Promise<TestPhone> {
    const phone = new TestPhone();
    phone.contentServer.weather = createWeather();
    phone.environment.permissions.setStatus('location', 'granted');
    await phone.launch();
    return phone;
}

async function locatePhone(phone: TestPhone, { lat, lng }: { lat: number; lng: number }) {
    phone.services.locationService.watchPosition();
    await flushPromises();
    await phone.gateways.location.setPosition({ lat, lng });
    await flushPromises();
}

const getWeather = (phone: TestPhone) => phone.services.weather.state.get().data;

describe('WeatherService', () => {
    it('loads the default district when there is no choice and no fix', async () => {
        expect(getWeather(await launchPhone())?.district).toBe('yau-tsim-mong');
    });

    it('loads the district nearest to the last fix', async () => {
        const phone = await launchPhone();

        await locatePhone(phone, DISTRICTS['tai-po']);

        expect(getWeather(phone)?.district).toBe('tai-po');
    });

    it('requests a fix to find the district when there is none', async () => {
        const phone = await launchPhone();
        await phone.gateways.location.setPosition({ lat: 22.445, lng: 114.023 });

        await phone.services.weather.locateDistrict();
        await flushPromises();

        expect(getWeather(phone)?.district).toBe('yuen-long');
    });

    it('keeps the default district for a fix abroad', async () => {
        const phone = await launchPhone();

        await locatePhone(phone, { lat: 35.68, lng: 139.77 });

        expect(getWeather(phone)?.district).toBe('yau-tsim-mong');
    });

    it('prefers the chosen district to the last fix', async () => {
        const phone = await launchPhone();

        await phone.services.settings.updateSettings({ districtId: 'sai-kung' });
        await locatePhone(phone, DISTRICTS['tai-po']);

        expect(getWeather(phone)?.district).toBe('sai-kung');
    });

    it('restores the last weather after an offline restart', async () => {
        const phone = await launchPhone();
        phone.environment.network.setMode('offline');

        await phone.restart();

        expect(phone.services.weather.state.get()).toMatchObject({
            status: 'failed',
            data: { tempC: 31 },
        });
    });

    it.each([
        [4, 31],
        [5, 28],
    ])('after %d min, refreshIfDue gives %d degrees', async (minutes, expectedTempC) => {
        const phone = await launchPhone();
        phone.contentServer.weather = createWeather({ tempC: 28 });

        await phone.environment.clock.advance(minutes * MINUTE_MS);
        await phone.services.weather.refreshIfDue();

        expect(getWeather(phone)?.tempC).toBe(expectedTempC);
    });
});
