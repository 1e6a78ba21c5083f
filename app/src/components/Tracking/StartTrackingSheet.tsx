import type { TripPlan } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, Sheet } from '../ui';
import { StartFields } from './StartFields';
import { useStartForm } from './useStartForm';

interface StartTrackingSheetProps {
    isOpen: boolean;
    tripPlan?: TripPlan;
    /** Called when the user dismisses the sheet without starting. */
    onClose: () => void;
    onStarted: () => void;
}

/** The start form, for offering tracking from another screen. */
export function StartTrackingSheet({
    isOpen,
    tripPlan,
    onClose,
    onStarted,
}: StartTrackingSheetProps): ReactElement {
    const { t } = useTranslation('tracking');
    const form = useStartForm(tripPlan);

    async function startTracking(): Promise<void> {
        if (await form.submitForm()) {
            onStarted();
        }
    }

    return (
        <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
            <AppText color="secondaryText">{t('intro.message')}</AppText>
            <StartFields form={form} />
            <Button label={t('start')} isBusy={form.isBusy} onPress={() => void startTracking()} />
        </Sheet>
    );
}
