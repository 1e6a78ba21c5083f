import { useNavigation } from '@react-navigation/native';
import type { TripPlan } from '@waypost/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityKind } from '../../domain/recording/activityRecord';
import { createTripPlan, type PlannedRoute } from '../../domain/recording/tripPlan';
import { useGateways, useServices } from '../../providers/ServicesProvider';
import { selectRecordingRoute } from '../../reducers/recording.selectors';
import { useAppSelector } from '../../store/useAppSelector';
import { StartTrackingSheet } from '../Tracking/StartTrackingSheet';
import { Button, Sheet, showToast, useDialog, type ButtonProps } from '../ui';
import { StartOptions } from './StartOptions';

interface StartActivityButtonProps extends Pick<
    ButtonProps,
    'icon' | 'variant' | 'isCompact' | 'style'
> {
    kind: ActivityKind;
    route?: PlannedRoute;
}

/** Asks for permissions, offers hiker tracking, starts the recording and opens Record. */
export function StartActivityButton({
    kind,
    route,
    ...buttonProps
}: StartActivityButtonProps): ReactElement {
    const { t } = useTranslation('recording');
    const { clock } = useGateways();
    const { recording, tracking } = useServices();
    const navigation = useNavigation();
    const showDialog = useDialog();
    const recordingRoute = useAppSelector(selectRecordingRoute);
    const isRecordingRoute = route !== undefined && recordingRoute?.id === route.id;
    const [openSheet, setOpenSheet] = useState<'options' | 'tracking' | null>(null);
    const [tripPlan, setTripPlan] = useState<TripPlan>();

    async function handlePress(): Promise<void> {
        if (!recording.state.get().activity) {
            const currentPlan = tracking.state.get().session?.tripPlan;
            setTripPlan(route && createTripPlan(route, clock.getTimeMs(), currentPlan));
            setOpenSheet('options');
            return;
        }
        const dialogOptions = {
            title: t('busyTitle'),
            message: t('busyMessage'),
            confirmLabel: t('openRecording'),
        };
        if (isRecordingRoute || (await showDialog(dialogOptions))) {
            navigation.navigate('Record');
        }
    }

    /** Resolves true when the recording has started. */
    async function startRecording(): Promise<boolean> {
        setOpenSheet(null);
        try {
            await recording.startRecording(kind, route);
        } catch {
            void showDialog({ title: t('startFailedTitle'), message: t('startFailedMessage') });
            return false;
        }
        navigation.navigate('Record');
        return true;
    }

    async function startAndUpdateTripPlan(): Promise<void> {
        if ((await startRecording()) && tripPlan) {
            await tracking
                .updateTripPlan(tripPlan)
                .catch(() => showToast(t('tracking.planFailed')));
        }
    }

    return (
        <>
            <Button
                icon={isRecordingRoute ? 'record-circle' : 'play'}
                {...buttonProps}
                label={t(isRecordingRoute ? 'openRecording' : `start.${kind}`)}
                onPress={() => void handlePress()}
            />
            <Sheet
                isOpen={openSheet === 'options'}
                title={t(`start.${kind}`)}
                onClose={() => setOpenSheet(null)}
            >
                <StartOptions
                    kind={kind}
                    tripPlan={tripPlan}
                    onStart={startAndUpdateTripPlan}
                    onStartWithTracking={() => setOpenSheet('tracking')}
                />
            </Sheet>
            <StartTrackingSheet
                isOpen={openSheet === 'tracking'}
                tripPlan={tripPlan}
                onClose={() => setOpenSheet(null)}
                onStarted={() => void startRecording()}
            />
        </>
    );
}
