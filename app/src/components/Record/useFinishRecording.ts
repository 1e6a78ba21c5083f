import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_RECORD_DISTANCE_M } from '../../domain/recording/activityRecord';
import { useServices } from '../../providers/ServicesProvider';
import { showToast, useDialog } from '../ui';

export interface FinishFlow {
    /** "asking" is the question about a short recording. */
    step: 'idle' | 'asking' | 'finishing';
    stop: () => void;
    save: () => void;
    discardRecording: () => void;
    cancel: () => void;
}

/** `onFinish` gets the id of the saved record, or null when the recording was discarded. */
export function useFinishRecording(onFinish: (recordId: string | null) => void): FinishFlow {
    const { t } = useTranslation(['recording', 'tracking']);
    const { recording, tracking } = useServices();
    const showDialog = useDialog();
    const [step, setStep] = useState<FinishFlow['step']>('idle');

    async function offerToStopTracking(): Promise<void> {
        if (tracking.state.get().status !== 'active') {
            return;
        }
        const isConfirmed = await showDialog({
            title: t('tracking.stopTitle'),
            message: t('tracking.stopMessage'),
            confirmLabel: t('tracking.stop'),
            cancelLabel: t('tracking:stop.cancel'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await tracking.stop().catch(() => showToast(t('tracking.stopFailed')));
        }
    }

    async function finishRecording(
        endRecording: () => Promise<string | null>,
        reportFailure: () => unknown,
    ): Promise<void> {
        setStep('finishing');
        try {
            onFinish(await endRecording());
            void offerToStopTracking();
        } catch {
            reportFailure();
        }
        setStep('idle');
    }

    function save(): Promise<void> {
        return finishRecording(
            async () => (await recording.saveRecording()).id,
            () => showDialog({ title: t('saveFailedTitle'), message: t('saveFailedMessage') }),
        );
    }

    function discardRecording(): Promise<void> {
        return finishRecording(
            () => recording.discardRecording().then(() => null),
            () => showToast(t('discardFailed')),
        );
    }

    async function stop(): Promise<void> {
        setStep('finishing');
        // Pausing adds the last few metres to the distance.
        await recording.pauseRecording();
        if ((recording.state.get().activity?.distanceM ?? 0) < MIN_RECORD_DISTANCE_M) {
            setStep('asking');
        } else {
            await save();
        }
    }

    return {
        step,
        stop: () => void stop(),
        save: () => void save(),
        discardRecording: () => void discardRecording(),
        cancel: () => setStep('idle'),
    };
}
