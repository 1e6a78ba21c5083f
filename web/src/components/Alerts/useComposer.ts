import { useForm, type UseFormReturnType } from '@mantine/form';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { isNotifiableChange, type AlertDraft, type ManagedAlert } from '@waypost/common';
import { useState } from 'react';
import { useNavigate } from 'react-router';

import { audienceQuery, publishAlert, updateAlert } from '../../api/alerts.api';
import {
    createDraft,
    createFormValues,
    EMPTY_ALERT_FORM,
    validateAlertForm,
    type AlertFormValues,
} from '../../domain/alerts/alertForm';
import { showSuccessToast, useNow, useUnsavedChangesGuard, WITHOUT_GUARD } from '../ui';
import { getAlertRoute } from './alertTypes';
import { confirmEmergency } from './confirmEmergency';

export interface Composer {
    form: UseFormReturnType<AlertFormValues>;
    draft: AlertDraft;
    shouldNotify: boolean;
    /** The stored alert, if it is newer than the version that the form is based on. */
    conflictingAlert: ManagedAlert | null;
    save: UseMutationResult<ManagedAlert, Error, void>;
    submitForm: () => Promise<void>;
    resolveConflict: (resolution: 'keepDraft' | 'discardDraft') => void;
}

/** `alert` is the latest stored version, or null for a new alert. */
export function useComposer(alert: ManagedAlert | null): Composer {
    const navigate = useNavigate();
    const nowMs = useNow();
    const { data: audience } = useQuery(audienceQuery);
    const [newAlertId] = useState(() => crypto.randomUUID());
    const [baseVersion, setBaseVersion] = useState(alert?.version ?? 0);
    const form = useForm({
        initialValues: alert ? createFormValues(alert) : EMPTY_ALERT_FORM,
        validate: (values) => validateAlertForm(values, Date.now()),
    });
    useUnsavedChangesGuard(form.isDirty());

    const draft = createDraft(form.values);
    const save = useMutation({
        mutationFn: () =>
            alert
                ? updateAlert(alert.id, { version: baseVersion, draft })
                : publishAlert({ id: newAlertId, draft }),
        onSuccess: (savedAlert) => {
            setBaseVersion(savedAlert.version);
            showSuccessToast(alert ? 'Alert updated' : 'Alert published');
            void navigate(getAlertRoute(savedAlert), WITHOUT_GUARD);
        },
    });
    const shouldNotify = isNotifiableChange(alert, { ...draft, withdrawnAt: null }, nowMs);

    async function submitForm(): Promise<void> {
        if (form.validate().hasErrors) {
            return;
        }
        const needsConfirmation = draft.type === 'emergency' && shouldNotify;
        const recipientCount = audience?.recipientCounts.emergency;
        if (!needsConfirmation || (await confirmEmergency(draft, recipientCount))) {
            save.mutate();
        }
    }

    function resolveConflict(resolution: 'keepDraft' | 'discardDraft'): void {
        if (alert === null) {
            return;
        }
        setBaseVersion(alert.version);
        save.reset();
        if (resolution === 'discardDraft') {
            form.setInitialValues(createFormValues(alert));
            form.reset();
        }
    }

    const hasConflict = alert !== null && alert.version > baseVersion && !save.isPending;
    const conflictingAlert = hasConflict ? alert : null;
    return { form, draft, shouldNotify, conflictingAlert, save, submitForm, resolveConflict };
}
