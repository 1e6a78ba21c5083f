import type { TripPlan } from '@waypost/common';
import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useServices } from '../../providers/ServicesProvider';
import type { StartOptions, StartResult } from '../../services/tracking/tracking.service';
import { useDialog, useLinks } from '../ui';

export interface StartForm {
    values: Required<StartOptions>;
    hasPhoneError: boolean;
    phoneInputRef: RefObject<TextInput | null>;
    isBusy: boolean;
    changeValues: (changedValues: Partial<StartOptions>) => void;
    /** Explains and requests the permission if needed. Resolves true when tracking is on. */
    submitForm: () => Promise<boolean>;
}

/** `suggestedTripPlan` applies until the user changes the plan. */
export function useStartForm(suggestedTripPlan: TripPlan = {}): StartForm {
    const { t } = useTranslation(['tracking', 'common']);
    const { gateways, locationService, tracking } = useServices();
    const showDialog = useDialog();
    const { openSettings } = useLinks();
    const phoneInputRef = useRef<TextInput>(null);
    const [enteredValues, setEnteredValues] = useState<Partial<StartOptions>>({});
    const [hasPhoneError, setHasPhoneError] = useState(false);
    const [isBusy, setIsBusy] = useState(false);
    const values = {
        phone: '',
        isRetentionExtended: false,
        tripPlan: suggestedTripPlan,
        ...enteredValues,
    };

    /** Resolves null when the user declines the explanation. */
    async function startWithPermission(): Promise<StartResult | null> {
        const result = await tracking.start(values);
        const { foreground, background } = locationService.state.get().access;
        if (result !== 'notAlways' || foreground === 'blocked' || background === 'blocked') {
            return result;
        }
        const isAccepted = await showDialog({
            title: t('always.title'),
            message: t(`always.message.${gateways.config.platform}`),
            confirmLabel: t('common:continue'),
            cancelLabel: t('common:notNow'),
        });
        if (!isAccepted) {
            return null;
        }
        await tracking.requestPermissions();
        return tracking.start(values);
    }

    async function explainRefusal(result: StartResult | null): Promise<void> {
        if (result === 'invalidPhone') {
            // The field, with its error, may have been scrolled out of view.
            phoneInputRef.current?.focus();
        } else if (result === 'storageFailed') {
            await showDialog({ title: t('startFailed'), message: t('common:saveFailed') });
        } else if (result === 'notAlways' || result === 'locationOff') {
            const isConfirmed = await showDialog({
                title: t(`blocked.${result}.title`),
                message: t(`blocked.${result}.message`),
                confirmLabel: t('common:openSettings'),
            });
            if (isConfirmed) {
                openSettings();
            }
        }
    }

    async function submitForm(): Promise<boolean> {
        setIsBusy(true);
        const result = await startWithPermission().finally(() => setIsBusy(false));
        setHasPhoneError(result === 'invalidPhone');
        await explainRefusal(result);
        const isStarted = result === 'started' || result === 'alreadyActive';
        if (isStarted) {
            setEnteredValues({});
        }
        return isStarted;
    }

    function changeValues(changedValues: Partial<StartOptions>): void {
        setEnteredValues((previousValues) => ({ ...previousValues, ...changedValues }));
        if (changedValues.phone !== undefined) {
            setHasPhoneError(false);
        }
    }

    return { values, hasPhoneError, phoneInputRef, isBusy, changeValues, submitForm };
}
