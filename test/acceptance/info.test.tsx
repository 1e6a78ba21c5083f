import { act, fireEvent, screen } from '@testing-library/react-native';
import { DISTRICTS, type Weather } from '@waypost/common';

import { HOUR_MS } from '../../app/src/domain/time';
import { createFacility } from '../fixtures/facilities';
import { createWarning, createWeather } from '../fixtures/weather';
import { pressControl, renderApp } from '../support/renderApp';
import { TestPhone } from '../support/testPhone';

describe('Nearby help', () => {
    async function openNearbyHelp(position?: { lat: number; lng: number }) {
        const phone = new TestPhone();
        phone.contentServer.setCollection('facilities', [
            createFacility('East Hospital', 'eastern'),
            createFacility('West Hospital', 'tuen-mun', { phone: '21234567' }),
            createFacility('Harbour Police Station', 'wan-chai', { type: 'police' }),
        ]);
        phone.environment.permissions.setAllStatuses(position ? 'granted' : 'denied');
        if (position) {
            await phone.gateways.location.setPosition({ lat: position.lat, lng: position.lng });
        }
        const app = await renderApp(phone);
        await app.navigate('NearbyHelp');
        return phone;
    }

    const listFacilityNames = () =>
        screen
            .getAllByRole('heading', { name: /Hospital|Police Station/ })
            .map((heading) => heading.props.children);

    it('check 10: with location denied, the district picker appears and the list loads for the chosen district', async () => {
        await openNearbyHelp();
        expect(screen.getByRole('heading', { name: 'Choose a district' })).toBeVisible();

        await pressControl('Yuen Long');

        expect(screen.getByText('From the centre of Yuen Long')).toBeVisible();
        expect(listFacilityNames()).toEqual(['West Hospital', 'East Hospital']);
    });

    it('sorts by the distance from the phone', async () => {
        await openNearbyHelp(DISTRICTS['kwun-tong']);

        expect(listFacilityNames()).toEqual(['East Hospital', 'West Hospital']);
    });

    it('offers the districts to a user who is far from Hong Kong', async () => {
        await openNearbyHelp({ lat: 35.68, lng: 139.77 });

        expect(screen.getByText('You seem to be outside Hong Kong')).toBeVisible();
        expect(screen.getByRole('button', { name: 'Sha Tin' })).toBeVisible();
    });

    it('lists only the chosen type', async () => {
        await openNearbyHelp(DISTRICTS.eastern);

        await pressControl('Police');

        expect(listFacilityNames()).toEqual(['Harbour Police Station']);
    });

    it('says that first aid stations are not listed, not that there are none', async () => {
        await openNearbyHelp(DISTRICTS.eastern);

        await pressControl('First aid stations');

        expect(screen.getByText('We have no list of first aid stations')).toBeVisible();
    });

    it('hands a facility to the dialer and the maps app', async () => {
        const { eventLog } = (await openNearbyHelp(DISTRICTS.eastern)).environment;

        await pressControl(/Call West Hospital/);
        await pressControl('Directions to West Hospital');

        expect(eventLog.listDescriptions('call')).toEqual(['tel:21234567']);
        expect(eventLog.listDescriptions('link')).toEqual([
            expect.stringContaining('22.39047,113.97643'),
        ]);
    });
});

describe('a fresh install with no network and every permission denied', () => {
    async function openScreen(routeName: keyof ReactNavigation.RootParamList, params?: object) {
        const phone = new TestPhone();
        phone.environment.network.setMode('offline');
        phone.environment.permissions.setAllStatuses('denied');
        const app = await renderApp(phone);
        await app.navigate(routeName, params);
        return { app, ...phone.gateways, eventLog: phone.environment.eventLog };
    }

    it('shows illustrated first aid steps', async () => {
        await openScreen('FirstAid');

        await pressControl(/CPR for an adult/);

        expect(screen.getByRole('heading', { name: 'Step 3: Push hard and fast' })).toBeVisible();
        expect(screen.getByRole('img', { name: /arms straight/ })).toBeVisible();
    });

    it('calls 999 from a first aid topic', async () => {
        const { eventLog } = await openScreen('FirstAidTopic', { topicId: 'stroke' });

        await pressControl('Call 999');

        expect(eventLog.listDescriptions('call')).toEqual(['tel:999']);
    });

    it('plays the metronome with the screen awake until the topic is closed', async () => {
        const { audio, keepAwake } = await openScreen('FirstAidTopic', { topicId: 'adult-cpr' });

        await pressControl('Start beat');
        expect([audio.listPlayingSounds(), keepAwake.activeTags.size]).toEqual([['metronome'], 1]);

        await pressControl('Back');
        expect([audio.listPlayingSounds(), keepAwake.activeTags.size]).toEqual([[], 0]);
    });

    it('restores the metronome sound after a call stopped it', async () => {
        const { audio } = await openScreen('FirstAidTopic', { topicId: 'adult-cpr' });
        await pressControl('Start beat');
        act(() => audio.interrupt());

        await pressControl('Turn the sound back on');

        expect(audio.listPlayingSounds()).toEqual(['metronome']);
    });

    it('calls a helpline', async () => {
        const { eventLog } = await openScreen('Helplines');

        await pressControl(/Assistance to Hong Kong Residents/);

        expect(eventLog.listDescriptions('call')).toEqual(['tel:+8521868']);
    });

    it('opens 992 as a text message, never as a call', async () => {
        const { eventLog } = await openScreen('Helplines');

        await pressControl(/992/);

        expect(eventLog.listDescriptions('sms')).toEqual(['sms:992']);
        expect(eventLog.listDescriptions('call')).toEqual([]);
    });

    it('finds a safety guide by a word in its text', async () => {
        await openScreen('SafetyGuides');

        fireEvent.changeText(screen.getByLabelText('Search guides'), 'grilles');
        expect(screen.queryByText('Typhoon')).toBeNull();
        await pressControl(/Safety at home/);

        expect(screen.getByText(/lock window grilles/)).toBeVisible();
    });
});

describe('Weather', () => {
    async function openWeather(overrides: Partial<Weather> = {}) {
        const phone = new TestPhone();
        phone.contentServer.weather = createWeather(overrides);
        const app = await renderApp(phone);
        await app.navigate('Weather');
        return { app, phone };
    }

    it('says what to do about a warning', async () => {
        await openWeather({ warningDetails: [createWarning('WRAINB', 'Black Rainstorm Warning')] });

        expect(screen.getByText('Stay in a safe place')).toBeVisible();
    });

    it('says that no warning is in force after a recent check', async () => {
        await openWeather();

        expect(screen.getByText('No weather warnings in force')).toBeVisible();
    });

    it('does not say so when the warnings were never checked', async () => {
        await openWeather({ warningsCheckedAt: null });

        expect(screen.queryByText('No weather warnings in force')).toBeNull();
        expect(screen.getByText('Warnings could not be checked')).toBeVisible();
    });

    it('gives the age of an old observation and of an old check', async () => {
        const { app, phone } = await openWeather();
        phone.environment.network.setMode('offline');

        phone.environment.clock.shiftTime(3 * HOUR_MS);
        await app.advanceClock(15_000);

        expect(screen.getByText(/^Measured 3 h/)).toBeVisible();
        expect(screen.getByText(/^Last checked 3 h/)).toBeVisible();
        expect(screen.queryByText('No weather warnings in force')).toBeNull();
    });

    it('loads the district that the user picks', async () => {
        await openWeather();

        await pressControl(/change district/);
        await pressControl('Sai Kung', 'radio');

        expect(screen.getByText('Sai Kung · 09:00')).toBeVisible();
    });
});
