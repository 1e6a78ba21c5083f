import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../app/src/domain/time';
import { NEW_CONTACT_KEY } from '../../app/src/services/sos/sos.service';
import { openTab, pressControl, renderApp } from '../support/renderApp';
import { TestPhone } from '../support/testPhone';

const POST = { id: 'H003', lat: 22.2777477, lng: 114.1447474 };
// 0.0004° of latitude is 44 m.
const SOUTH_OF_POST = { lat: POST.lat - 0.0004, lng: POST.lng, accuracyM: 6 };
const SHENZHEN = { lat: 22.547, lng: 114.118 };

async function openSos(phone: TestPhone) {
    const app = await renderApp(phone);
    await openTab('SOS');
    return {
        ...app,
        phone,
        listEvents: phone.environment.eventLog.listDescriptions.bind(phone.environment.eventLog),
        /** React renders once for each step, so a step must be no longer than the shortest phase. */
        async advanceInSteps(durationMs: number, afterStep?: () => void) {
            for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 200) {
                await app.advanceClock(200);
                afterStep?.();
            }
        },
    };
}

async function openSosAt(position?: { lat: number; lng: number }) {
    const phone = new TestPhone();
    phone.contentServer.setCollection('distance-posts', [POST]);
    phone.environment.permissions.setAllStatuses('granted');
    if (position) {
        await phone.gateways.location.setPosition(position);
    }
    return openSos(phone);
}

function openSosOnFreshInstall() {
    const phone = new TestPhone();
    phone.environment.network.setMode('offline');
    phone.environment.permissions.setAllStatuses('blocked');
    return openSos(phone);
}

async function startSignal(tileName: RegExp, optionName: RegExp) {
    await pressControl(tileName);
    await pressControl(optionName);
}

const isScreenLit = () =>
    Object.assign({}, ...screen.getByTestId('screen-flash').props.style).backgroundColor ===
    '#FFFFFF';

describe('Flashlight', () => {
    it('check 11: in SOS mode, the torch blinks in the Morse pattern until stopped', async () => {
        const app = await openSosAt();
        const { torch } = app.viewGateways;
        torch.readyDelayMs = 800;

        await startSignal(/^Flashlight/, /^SOS signal/);
        await app.advanceInSteps(7800);
        await pressControl('Stop light');
        await app.advanceInSteps(2000);

        const listTimesMs = (isOn: boolean) =>
            torch.switches
                .filter((change) => change.isOn === isOn)
                .map(({ timeMs }) => timeMs - torch.readyDelayMs);
        expect(listTimesMs(true)).toEqual([0, 400, 800, 1600, 2400, 3200, 4400, 4800, 5200, 6800]);
        expect(listTimesMs(false)).toEqual([
            200, 600, 1000, 2200, 3000, 3800, 4600, 5000, 5400, 7000,
        ]);
    });

    it('turns the torch off when stopped during a dash', async () => {
        const app = await openSosAt();
        const { torch } = app.viewGateways;
        await startSignal(/^Flashlight/, /^SOS signal/);
        const midDashMs = torch.readyDelayMs + 1800;
        await app.advanceInSteps(midDashMs);

        await pressControl('Stop light');

        expect(torch.switches.at(-1)).toEqual({ isOn: false, timeMs: midDashMs });
    });

    it('uses the screen on a device without a camera', async () => {
        const app = await openSosAt();
        app.viewGateways.torch.hasCamera = false;

        await startSignal(/^Flashlight/, /^Steady light/);
        await app.advanceClock(app.viewGateways.torch.readyDelayMs);

        expect(screen.getByText(/The light didn’t start/)).toBeVisible();
        expect(isScreenLit()).toBe(true);
    });
});

describe('Whistle', () => {
    it('stops from another tab and leaves the flashlight on', async () => {
        const { phone } = await openSosAt();
        await startSignal(/^Whistle/, /^Six blasts/);
        await startSignal(/^Flashlight/, /^Steady light/);
        expect(phone.gateways.audio.listPlayingSounds()).toEqual(['whistleBlasts']);
        await openTab('More');

        await pressControl('Stop whistle');

        expect(phone.gateways.audio.listPlayingSounds()).toEqual([]);
        expect(screen.getByRole('button', { name: 'Stop light' })).toBeVisible();
    });

    it('shows that the system stopped it', async () => {
        const { phone } = await openSosAt();
        await startSignal(/^Whistle/, /^Continuous/);

        await act(async () => phone.gateways.audio.interrupt());

        expect(screen.getByText('Stopped')).toBeVisible();
        expect(screen.getByText('Your phone stopped the whistle')).toBeVisible();
        expect(screen.getByRole('button', { name: 'Start whistle' })).toBeVisible();
    });
});

describe('A fresh install with no network and every permission denied', () => {
    it('calls 999 with the second tap', async () => {
        const app = await openSosOnFreshInstall();

        await pressControl('Call 999');

        expect(app.listEvents('call')).toEqual(['tel:999']);
    });

    it('flashes the screen in the Morse pattern', async () => {
        const app = await openSosOnFreshInstall();
        await startSignal(/^Flashlight/, /^SOS signal/);

        const samples = [isScreenLit()];
        await app.advanceInSteps(5400, () => samples.push(isScreenLit()));

        expect(samples.map(Number).join('')).toBe('1010100011101110111000101010');
    });

    it('plays the whistle during the screen flash', async () => {
        const { phone } = await openSosOnFreshInstall();
        await startSignal(/^Flashlight/, /^Flash the screen/);

        await pressControl('Start whistle');

        expect(phone.gateways.audio.listPlayingSounds()).toEqual(['whistleContinuous']);
    });

    it('opens first aid', async () => {
        await openSosOnFreshInstall();

        await pressControl(/^First aid/);

        expect(screen.getByText('Recovery position')).toBeVisible();
    });

    it('offers 999, first aid, helplines, guides, the whistle and the screen flash', async () => {
        const { phone, listEvents, navigate } = await openSosOnFreshInstall();

        await pressControl('Call 999');
        await navigate('FirstAidTopic', { topicId: 'recovery-position' });
        expect(screen.getByText('Put the near arm out')).toBeVisible();
        await pressControl('Back');
        await navigate('Helplines');
        await pressControl(/\+852 1868/);
        await pressControl('Back');
        await navigate('SafetyGuide', { guideId: 'lost' });
        expect(screen.getByText(/^Send the distress signal/)).toBeVisible();
        await pressControl('Back');
        await startSignal(/^Whistle/, /^Continuous/);
        await startSignal(/^Flashlight/, /^SOS signal/);

        expect(listEvents('call')).toEqual(['tel:999', 'tel:+8521868']);
        expect(phone.gateways.audio.listPlayingSounds()).toEqual(['whistleContinuous']);
        expect(isScreenLit()).toBe(true);
    });

    it('calls a local number of a country that the user picks', async () => {
        const app = await openSosOnFreshInstall();
        await pressControl(/^Outside Hong Kong/);
        await pressControl(/^Local emergency numbers/);
        fireEvent.changeText(screen.getByLabelText('Country or region'), '日本');
        await pressControl(/^Japan/, 'radio');

        await pressControl(/^119/);

        expect(app.listEvents('call')).toEqual(['tel:119']);
    });
});

describe('Position', () => {
    it('shows the nearest post, grid reference, coordinates, accuracy and age', async () => {
        await openSosAt(SOUTH_OF_POST);

        for (const text of [
            'H003',
            '44 m north',
            'KK 057 663',
            '22.27735, 114.14475',
            '±6 m · just now',
        ]) {
            expect(screen.getByText(text)).toBeVisible();
        }
    });

    it('shows the last known fix without waiting for the receiver', async () => {
        const phone = new TestPhone();
        phone.environment.permissions.setAllStatuses('granted');
        await phone.gateways.location.setPosition(SOUTH_OF_POST);
        await phone.environment.clock.skip(25 * MINUTE_MS);
        phone.gateways.location.hasSignal = false;
        const app = await openSos(phone);

        await app.advanceClock(0);

        expect(screen.getByText('Last position, 25 min ago')).toBeVisible();
    });

    it('leads with the residents’ hotline in Shenzhen and keeps 999', async () => {
        const app = await openSosAt(SHENZHEN);

        await pressControl('Call +852 1868');
        await pressControl(/^999/);

        expect(app.listEvents('call')).toEqual(['tel:+8521868', 'tel:999']);
    });

    it('leads from first aid to the numbers for abroad in Shenzhen', async () => {
        const app = await openSosAt(SHENZHEN);
        await app.navigate('FirstAid');

        await pressControl('Call for help');

        expect(screen.getByRole('heading', { name: 'Outside Hong Kong' })).toBeVisible();
    });
});

describe('Safety check', () => {
    const fillField = (label: string, text: string) =>
        fireEvent.changeText(screen.getByLabelText(label), text);

    async function openSafetyCheck(phones: string[], position?: typeof SOUTH_OF_POST) {
        const app = await openSosAt(position);
        for (const phone of phones) {
            await act(() =>
                app.phone.services.sos.saveContact(NEW_CONTACT_KEY, { name: 'Mum', phone }),
            );
        }
        await pressControl(/^Safety check/);
        const readSms = () => decodeURIComponent(app.listEvents('sms').join());
        return { ...app, readSms };
    }

    it('needs a contact before it offers the messages', async () => {
        await openSafetyCheck([]);
        expect(screen.queryByRole('button', { name: 'I need help' })).toBeNull();

        await pressControl('Add a contact');
        fillField('Name', 'Ann');
        fillField('Mobile number', '+44 7400 123456');
        await pressControl('Save');

        expect(screen.getByText('+44 7400 123456')).toBeVisible();
        expect(screen.getByRole('button', { name: 'I need help' })).toBeVisible();
    });

    it('shows each error beside its field', async () => {
        await openSafetyCheck([]);
        await pressControl('Add a contact');

        await pressControl('Save');

        expect(screen.getByText('Enter a name')).toBeVisible();
        expect(screen.getByText(/^Enter an 8-digit/)).toBeVisible();
    });

    it('keeps typed text when the user leaves the form', async () => {
        await openSafetyCheck([]);
        await pressControl('Add a contact');
        fillField('Name', 'Ann');

        await pressControl('Back');
        await pressControl('Add a contact');

        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ann');
    });

    it('shows a failed save and keeps the form', async () => {
        const { phone } = await openSafetyCheck(['91234567']);
        await pressControl(/^Mum/);
        fillField('Name', 'Mother');
        phone.environment.disk.setFull(true);

        await pressControl('Save');

        expect(screen.getByText(/^Couldn’t save/)).toBeVisible();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mother');
    });

    it('removes a contact after a confirmation', async () => {
        await openSafetyCheck(['91234567']);
        await pressControl(/^Mum/);

        await pressControl('Remove contact');
        await pressControl('Remove contact');

        expect(screen.getByText('Who should hear from you?')).toBeVisible();
    });

    it('opens the composer with every contact and the position', async () => {
        const app = await openSafetyCheck(['91234567', '61234567', '+447400123456'], SOUTH_OF_POST);

        await pressControl('I’m safe');

        expect(app.readSms().split('\n')).toEqual([
            'sms://open?addresses=+85291234567,+85261234567,+447400123456&body=I’m safe.',
            expect.stringMatching(/^My position at \d\d:\d\d:$/),
            '22.27735, 114.14475 (±6 m)',
            'Grid reference: KK 057 663',
            'Nearest distance post: H003 (44 m north of me)',
            'https://maps.google.com/?q=22.27735,114.14475',
        ]);
    });

    it('gives the age of an old fix', async () => {
        const app = await openSafetyCheck(['91234567'], SOUTH_OF_POST);
        await act(() => app.phone.environment.clock.skip(25 * MINUTE_MS));

        await pressControl('I need help');

        expect(app.readSms()).toMatch(
            /I need help.*\nMy last known position, at .* \(25 min ago\)/,
        );
    });

    it('opens the composer at once without a fix', async () => {
        const app = await openSafetyCheck(['91234567']);

        await pressControl('I need help');

        expect(app.readSms()).toContain('My phone doesn’t have my position.');
    });

    it('offers the share sheet when no composer opens', async () => {
        const app = await openSafetyCheck(['91234567']);
        app.phone.gateways.linking.canOpenUrls = false;
        await pressControl('I’m safe');

        await pressControl('Send with another app');

        expect(app.listEvents('share')).toEqual(['I’m safe.\nMy phone doesn’t have my position.']);
    });
});
