import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { canLocate } from '../../services/location/location.service';
import type { RecordingStatus } from '../../services/recording/recordingSession';
import { useAppSelector } from '../../store/useAppSelector';
import { LocationPrompt } from '../Location/LocationPrompt';
import { Banner } from '../ui';

/** Whatever stands between the user and a complete recording. */
export function RecordNotices({ status }: { status: RecordingStatus }): ReactElement {
    const { t } = useTranslation(['recording', 'common']);
    const { locationService } = useServices();
    const hasStorageFailure = useAppSelector((state) => state.recording.hasStorageFailure);
    const hasUpdateFailure = useAppSelector(
        (state) =>
            state.locationService.hasUpdateFailure && canLocate(state.locationService.access),
    );
    return (
        <>
            {status === 'interrupted' && (
                <Banner
                    tone="warning"
                    icon="restore"
                    title={t('interruptedTitle')}
                    message={t('interruptedMessage')}
                />
            )}
            <LocationPrompt message={t('locationNeeded')} isPreciseRequired />
            {hasUpdateFailure && (
                <Banner
                    tone="danger"
                    icon="crosshairs-off"
                    title={t('updatesFailedTitle')}
                    message={t('updatesFailedMessage')}
                    action={{
                        label: t('common:retry'),
                        onPress: () => void locationService.refreshAccess(),
                    }}
                />
            )}
            {hasStorageFailure && (
                <Banner
                    tone="danger"
                    icon="database-alert-outline"
                    title={t('storageFullTitle')}
                    message={t('storageFullMessage')}
                />
            )}
        </>
    );
}
