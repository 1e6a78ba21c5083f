import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CameraFacing } from '../../domain/arCamera/photoFrame';
import type { ViewfinderHandle } from '../../gateways/camera.gateway';
import { useGateways, useViewGateways } from '../../providers/ServicesProvider';
import { useFeaturedDistrict } from '../Guide/useFeaturedDistrict';
import { Banner, IconButton, Screen, showToast, Touchable } from '../ui';
import { FilterOverlay, type Overlay } from './FilterOverlay';
import { FilterPicker } from './FilterPicker';
import { NearbyNotice } from './NearbyNotice';
import type { Capture } from './PhotoComposition';
import { PhotoStage } from './PhotoStage';
import { StickerEditor } from './StickerEditor';
import { useStyles } from './style';
import type { FilterControls } from './useFilter';
import { useNearbyLabels } from './useNearbyLabels';

type CameraStatus = 'starting' | 'ready' | 'capturing' | 'failed';

interface LiveCameraProps {
    controls: FilterControls;
    facing: CameraFacing;
    onFacingChange: (facing: CameraFacing) => void;
    onCapture: (capture: Capture) => void;
}

export function LiveCamera({
    controls,
    facing,
    onFacingChange,
    onCapture,
}: LiveCameraProps): ReactElement {
    const { t } = useTranslation(['guide', 'common']);
    const styles = useStyles();
    const { haptics } = useGateways();
    const { Viewfinder } = useViewGateways().camera;
    const viewfinderRef = useRef<ViewfinderHandle>(null);
    const [status, setStatus] = useState<CameraStatus>('starting');
    const { filter, stickers, selectFilter } = controls;
    const { labels, problem } = useNearbyLabels(filter.id === 'nearby', facing);
    const caption = useFeaturedDistrict()?.name ?? '';
    const overlay: Overlay = { frame: filter.frame, caption, stickers, labels };

    async function takePhoto(): Promise<void> {
        if (!viewfinderRef.current) {
            return;
        }
        haptics.vibrate('impact');
        setStatus('capturing');
        try {
            onCapture({ photo: await viewfinderRef.current.takePhoto(), overlay });
        } catch {
            showToast(t('camera.captureFailed'));
            setStatus('ready');
        }
    }

    function switchCamera(): void {
        setStatus('starting');
        onFacingChange(facing === 'back' ? 'front' : 'back');
    }

    function renderNotice(): ReactNode {
        if (status === 'failed') {
            return (
                <Banner
                    icon="camera-off-outline"
                    tone="danger"
                    title={t('camera.startFailed')}
                    action={{ label: t('common:retry'), onPress: () => setStatus('starting') }}
                />
            );
        }
        return problem && <NearbyNotice problem={problem} />;
    }

    return (
        <Screen
            title={t('camera.title')}
            isScrollable={false}
            footer={
                <View style={styles.shutterRow}>
                    <IconButton
                        variant="tonal"
                        icon="restore"
                        label={t('sticker.reset')}
                        isDisabled={stickers === filter.stickers}
                        onPress={() => selectFilter(filter)}
                    />
                    <Touchable
                        aria-label={t('camera.takePhoto')}
                        disabled={status !== 'ready'}
                        onPress={() => void takePhoto()}
                        style={styles.shutter}
                    >
                        <View style={styles.shutterCore} />
                    </Touchable>
                    <IconButton
                        variant="tonal"
                        icon="camera-flip-outline"
                        label={t(facing === 'back' ? 'camera.useFront' : 'camera.useBack')}
                        isDisabled={status === 'capturing'}
                        onPress={switchCamera}
                    />
                </View>
            }
        >
            <PhotoStage notice={renderNotice()}>
                {(width) =>
                    status !== 'failed' && (
                        <>
                            <Viewfinder
                                ref={viewfinderRef}
                                facing={facing}
                                onReady={() => setStatus('ready')}
                                onError={() => setStatus('failed')}
                            />
                            <FilterOverlay overlay={overlay} width={width} />
                            <StickerEditor controls={controls} width={width} />
                        </>
                    )
                }
            </PhotoStage>
            <FilterPicker selectedFilter={filter} onSelect={selectFilter} />
        </Screen>
    );
}
