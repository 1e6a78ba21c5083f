import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { MAX_CONTACT_NAME_LENGTH } from '../../domain/sos/emergencyContact';
import {
    AppText,
    Banner,
    Button,
    Card,
    IconButton,
    Screen,
    TextButton,
    TextField,
    useDialog,
    type ScreenProps,
} from '../ui';
import { useContactForm } from './useContactForm';

export function ContactScreen({ route }: ScreenProps<'EmergencyContact'>): ReactElement {
    const { contactId } = route.params;
    const { t } = useTranslation(['sos', 'common']);
    const showDialog = useDialog();
    const form = useContactForm(contactId);
    const phoneInputRef = useRef<TextInput>(null);
    const { draft, errors, status } = form;

    async function confirmRemoval(): Promise<void> {
        const isConfirmed = await showDialog({
            title: t('contacts.removeTitle'),
            message: t('contacts.removeMessage'),
            confirmLabel: t('contacts.remove'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await form.removeContact();
        }
    }

    return (
        <Screen
            title={t(contactId ? 'contacts.edit' : 'contacts.add')}
            headerActions={
                contactId && (
                    <IconButton
                        icon="trash-can-outline"
                        label={t('contacts.remove')}
                        onPress={() => void confirmRemoval()}
                    />
                )
            }
            footer={
                <Button
                    label={t('common:save')}
                    isBusy={status === 'writing'}
                    onPress={() => void form.saveContact()}
                />
            }
        >
            {status === 'failed' && (
                <Banner icon="alert-circle" tone="danger" title={t('common:saveFailed')} />
            )}
            <Card>
                <TextField
                    label={t('contacts.name')}
                    value={draft.name}
                    error={errors.name && t(`contacts.${errors.name}`)}
                    maxLength={MAX_CONTACT_NAME_LENGTH}
                    autoCapitalize="words"
                    autoCorrect={false}
                    returnKeyType="next"
                    submitBehavior="submit"
                    onChangeText={(name) => form.updateDraft({ name })}
                    onSubmitEditing={() => phoneInputRef.current?.focus()}
                />
                <TextField
                    ref={phoneInputRef}
                    label={t('contacts.phone')}
                    hint={t('contacts.phoneHint')}
                    value={draft.phone}
                    error={errors.phone && t(`contacts.${errors.phone}`)}
                    inputMode="tel"
                    onChangeText={(phone) => form.updateDraft({ phone })}
                    onSubmitEditing={() => void form.saveContact()}
                />
            </Card>
            <AppText variant="secondary">{t('contacts.privacy')}</AppText>
            {form.hasChanges && (
                <TextButton label={t('contacts.discard')} onPress={form.discardDraft} />
            )}
        </Screen>
    );
}
