import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
    validateContact,
    type ContactDraft,
    type ContactErrors,
} from '../../domain/sos/emergencyContact';
import { useServices } from '../../providers/ServicesProvider';
import { formatPhoneNumber } from '../../services/formatter';
import { NEW_CONTACT_KEY } from '../../services/sos/sos.service';
import { useAppSelector } from '../../store/useAppSelector';

interface ContactForm {
    draft: ContactDraft;
    /** Empty until the first attempt to save. */
    errors: ContactErrors;
    hasChanges: boolean;
    status: 'editing' | 'writing' | 'failed';
    updateDraft: (changedFields: Partial<ContactDraft>) => void;
    discardDraft: () => void;
    saveContact: () => Promise<void>;
    removeContact: () => Promise<void>;
}

export function useContactForm(contactKey = NEW_CONTACT_KEY): ContactForm {
    const navigation = useNavigation();
    const { sos } = useServices();
    const { contacts, drafts } = useAppSelector((state) => state.sos);
    const contact = contacts.find(({ id }) => id === contactKey);
    const [draft, setDraft] = useState(
        () =>
            drafts[contactKey] ?? {
                name: contact?.name ?? '',
                phone: formatPhoneNumber(contact?.phone ?? ''),
            },
    );
    const [isSubmitted, setIsSubmitted] = useState(false);
    const [status, setStatus] = useState<ContactForm['status']>('editing');
    const errors = validateContact(
        draft,
        contacts.filter((other) => other !== contact),
    );

    async function writeAndClose(write: () => Promise<void>): Promise<void> {
        setStatus('writing');
        try {
            await write();
            navigation.goBack();
        } catch {
            setStatus('failed');
        }
    }

    return {
        draft,
        // While the screen closes, the contact that it saved would count as a duplicate.
        errors: isSubmitted && status !== 'writing' ? errors : {},
        hasChanges: drafts[contactKey] !== undefined,
        status,
        updateDraft(changedFields) {
            const changedDraft = { ...draft, ...changedFields };
            setDraft(changedDraft);
            sos.setDraft(contactKey, changedDraft);
        },
        discardDraft() {
            sos.setDraft(contactKey, undefined);
            navigation.goBack();
        },
        async saveContact() {
            setIsSubmitted(true);
            if (!errors.name && !errors.phone && status !== 'writing') {
                await writeAndClose(() => sos.saveContact(contactKey, draft));
            }
        },
        removeContact: () => writeAndClose(() => sos.removeContact(contactKey)),
    };
}
