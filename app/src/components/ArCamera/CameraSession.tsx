import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CameraFacing } from '../../domain/arCamera/photoFrame';
import { useServices, useViewGateways } from '../../providers/ServicesProvider';
import { selectIsTorchInUse } from '../../reducers/sos.selectors';
import { useAppSelector } from '../../store/useAppSelector';
import { EmptyState, Screen } from '../ui';
import { LiveCamera } from './LiveCamera';
import type { Capture } from './PhotoComposition';
import { PhotoReview } from './PhotoReview';
import { useFilter } from './useFilter';

/** Alternates between the viewfinder and a photo's review, and keeps the filter across both. */
export function CameraSession(): ReactElement {
    const { t } = useTranslation('guide');
    const { flashlight } = useServices();
    const { camera } = useViewGateways();
    const isFocused = useIsFocused();
    const isTorchInUse = useAppSelector(selectIsTorchInUse);
    const controls = useFilter();
    const [facing, setFacing] = useState<CameraFacing>('back');
    const [capture, setCapture] = useState<Capture | null>(null);

    useEffect(
        () => (capture ? () => camera.deletePhoto(capture.photo) : undefined),
        [camera, capture],
    );

    if (capture) {
        return <PhotoReview capture={capture} onClose={() => setCapture(null)} />;
    }
    // The SOS flashlight needs the camera, and has priority.
    if (isTorchInUse || !isFocused) {
        return (
            <Screen title={t('camera.title')}>
                {isTorchInUse && (
                    <EmptyState
                        icon="flashlight"
                        title={t('camera.torchTitle')}
                        message={t('camera.torchMessage')}
                        action={{ label: t('camera.stopTorch'), onPress: () => flashlight.stop() }}
                    />
                )}
            </Screen>
        );
    }
    return (
        <LiveCamera
            controls={controls}
            facing={facing}
            onFacingChange={setFacing}
            onCapture={setCapture}
        />
    );
}
