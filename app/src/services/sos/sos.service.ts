import { Mutex } from 'async-mutex';

import { ObservableValue } from '../../domain/observableValue';
import { createSmsUrl } from '../../domain/sos/createSmsUrl';
import {
    MAX_CONTACT_COUNT,
    parseContactPhone,
    type ContactDraft,
} from '../../domain/sos/emergencyContact';
import type { Gateways } from '../../gateways/gateways';
import { EMPTY_SOS_DATA, SOS_FORMAT, type SosData } from '../../storage/sos.storage';
import { StoredValue } from '../../storage/storedValue';
import { generateId } from '../generateId';

/** The key in `drafts` of a contact that has no id yet. */
export const NEW_CONTACT_KEY = 'new';

export interface SafetyCheck {
    message: string;
    /** The app cannot learn whether the message was sent. */
    isComposerOpened: boolean;
}

export interface SosState extends SosData {
    loadStatus: 'pending' | 'loaded' | 'failed';
    /** Unsaved form text by contact id, so that leaving the form needs no question and loses nothing. */
    drafts: Partial<Record<string, ContactDraft>>;
    lastCheck: SafetyCheck | null;
}

type SosDependencies = Pick<
    Gateways,
    'config' | 'keyValueStorage' | 'lifecycle' | 'linking' | 'system'
>;

/** The emergency contacts, the safety check and the chosen country. */
export class SosService {
    readonly state = new ObservableValue<SosState>({
        ...EMPTY_SOS_DATA,
        loadStatus: 'pending',
        drafts: {},
        lastCheck: null,
    });
    private readonly storedData: StoredValue<SosData>;
    private readonly mutex = new Mutex();

    constructor(private readonly dependencies: SosDependencies) {
        this.storedData = new StoredValue(dependencies.keyValueStorage, SOS_FORMAT);
    }

    async initialize(): Promise<void> {
        // A launch in the background can precede the first unlock, when storage is unreadable.
        this.dependencies.lifecycle.onForegroundChange(() => {
            if (this.state.get().loadStatus === 'failed') {
                void this.loadData();
            }
        });
        await this.loadData();
    }

    loadData(): Promise<void> {
        return this.mutex.runExclusive(async () => {
            try {
                this.state.update({ ...(await this.storedData.read()), loadStatus: 'loaded' });
            } catch {
                this.state.update({ loadStatus: 'failed' });
            }
        });
    }

    /** An undefined `draft` discards the unsaved text. */
    setDraft(contactKey: string, draft: ContactDraft | undefined): void {
        this.state.update({ drafts: { ...this.state.get().drafts, [contactKey]: draft } });
    }

    /** Adds or replaces a contact. Rejects, and keeps the draft, when it cannot be stored. */
    async saveContact(contactKey: string, draft: ContactDraft): Promise<void> {
        const name = draft.name.trim();
        const phone = parseContactPhone(draft.phone);
        if (name === '' || phone === null) {
            throw new RangeError('draft must have a name and a valid phone');
        }
        await this.updateData(({ contacts }) => {
            if (contacts.some(({ id }) => id === contactKey)) {
                return {
                    contacts: contacts.map((contact) =>
                        contact.id === contactKey ? { ...contact, name, phone } : contact,
                    ),
                };
            }
            if (contacts.length >= MAX_CONTACT_COUNT) {
                throw new RangeError(`contacts must have at most ${MAX_CONTACT_COUNT} items`);
            }
            return {
                contacts: [...contacts, { id: generateId(this.dependencies.system), name, phone }],
            };
        });
        this.setDraft(contactKey, undefined);
    }

    async removeContact(contactId: string): Promise<void> {
        await this.updateData(({ contacts }) => ({
            contacts: contacts.filter(({ id }) => id !== contactId),
        }));
        this.setDraft(contactId, undefined);
    }

    /** Takes effect at once: a full disk must not hide the country's numbers. */
    async selectCountry(countryCode: string): Promise<void> {
        this.state.update({ countryCode });
        await this.updateData(() => ({ countryCode })).catch(() => undefined);
    }

    /** Records the outcome in `lastCheck`. */
    async openComposer(message: string): Promise<void> {
        const { config, linking } = this.dependencies;
        const phones = this.state.get().contacts.map((contact) => contact.phone);
        if (phones.length === 0) {
            throw new RangeError('contacts must have at least 1 item, received 0');
        }
        const isComposerOpened = await linking.openUrl(
            createSmsUrl(phones, message, config.platform),
        );
        this.state.update({ lastCheck: { message, isComposerOpened } });
    }

    /** Reads before it writes, so that an earlier read error cannot erase the stored contacts. */
    private updateData(getChangedFields: (data: SosData) => Partial<SosData>): Promise<void> {
        return this.mutex.runExclusive(async () => {
            const previousData = (await this.storedData.read()) ?? EMPTY_SOS_DATA;
            const data = { ...previousData, ...getChangedFields(previousData) };
            await this.storedData.write(data);
            this.state.update({ ...data, loadStatus: 'loaded' });
        });
    }
}
