import { flushPromises } from '../../../../dev/gateways/clock.fake';
import { TestPhone } from '../../../../test/support/testPhone';
import { MAX_CONTACT_COUNT } from '../../domain/sos/emergencyContact';
import { NEW_CONTACT_KEY } from './sos.service';

const MUM = { id: 'mum', name: 'Mum', phone: '+85291234567' };
const DAD = { id: 'dad', name: 'Dad', phone: '+85261234567' };
const DRAFT = { name: ' Ann ', phone: '5123 4567' };

function createPhone(contacts: unknown[]) {
    const phone = new TestPhone();
    phone.environment.disk.values.set('sos', JSON.stringify({ version: 1, data: { contacts } }));
    return phone;
}

async function launchPhone(contacts: unknown[]) {
    const phone = createPhone(contacts);
    await phone.launch();
    return phone;
}

const listNames = (phone: TestPhone) =>
    phone.services.sos.state.get().contacts.map((contact) => contact.name);

afterEach(() => jest.restoreAllMocks());

it('keeps concurrent additions, edits and removals across a restart', async () => {
    const phone = await launchPhone([MUM, DAD]);
    const { sos } = phone.services;

    await Promise.all([
        sos.saveContact(NEW_CONTACT_KEY, DRAFT),
        sos.saveContact(MUM.id, { ...MUM, name: 'Mother' }),
        sos.removeContact(DAD.id),
    ]);
    await phone.restart();

    expect(listNames(phone)).toEqual(['Mother', 'Ann']);
});

it('drops only the damaged contacts', async () => {
    const phone = await launchPhone([MUM, { id: 'x', name: 'Damaged', phone: 7 }, null, DAD]);

    expect(listNames(phone)).toEqual(['Mum', 'Dad']);
});

it('keeps the stored contacts when it saves after a read error', async () => {
    const phone = createPhone([MUM]);
    phone.environment.disk.isUnreadable = true;
    // The other services log their own read errors.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await phone.launch();
    phone.environment.disk.isUnreadable = false;

    await phone.services.sos.saveContact(NEW_CONTACT_KEY, DRAFT);

    expect(listNames(phone)).toEqual(['Mum', 'Ann']);
});

it('reads the contacts on foreground entry after a read error', async () => {
    const phone = await launchPhone([MUM]);
    phone.environment.disk.isUnreadable = true;
    await phone.services.sos.loadData();
    phone.environment.disk.isUnreadable = false;

    phone.environment.lifecycle.setForeground(true);
    await flushPromises();

    expect(phone.services.sos.state.get().loadStatus).toBe('loaded');
});

it('refuses a contact beyond the limit', async () => {
    const phone = await launchPhone(Array(MAX_CONTACT_COUNT).fill(MUM));

    await expect(phone.services.sos.saveContact(NEW_CONTACT_KEY, DRAFT)).rejects.toThrow(
        'at most 10',
    );
});

it('refuses a safety check without a contact', async () => {
    const phone = await launchPhone([]);

    await expect(phone.services.sos.openComposer('Help')).rejects.toThrow('at least 1');
});

it('remembers the chosen country', async () => {
    const phone = await launchPhone([]);

    await phone.services.sos.selectCountry('JP');
    await phone.restart();

    expect(phone.services.sos.state.get().countryCode).toBe('JP');
});

it('selects a country although the disk is full', async () => {
    const phone = await launchPhone([]);
    phone.environment.disk.setFull(true);

    await phone.services.sos.selectCountry('JP');

    expect(phone.services.sos.state.get().countryCode).toBe('JP');
});
