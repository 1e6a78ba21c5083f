import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGateways, useViewGateways } from '../../providers/ServicesProvider';
import {
    AppText,
    Banner,
    Button,
    Screen,
    showToast,
    useDialog,
    useLayoutStyles,
    useLinks,
} from '../ui';
import { PhotoComposition, type Capture } from './PhotoComposition';
import { PhotoStage } from './PhotoStage';
import { useStyles } from './style';

type ReviewStatus = 'loading' | 'unreadable' | 'ready' | 'saving' | 'denied' | 'failed';

interface PhotoReviewProps {
    capture: Capture;
    /** The photo has been saved or discarded. */
    onClose: () => void;
}

export function PhotoReview({ capture, onClose }: PhotoReviewProps): ReactElement {
    const { t } = useTranslation(['guide', 'common']);
    const styles = useStyles();
    const layout = useLayoutStyles();
    const showDialog = useDialog();
    const { openSettings } = useLinks();
    const { haptics, mediaLibrary } = useGateways();
    const { viewCapture } = useViewGateways();
    const navigation = useNavigation();
    const compositionRef = useRef<View>(null);
    const [status, setStatus] = useState<ReviewStatus>('loading');

    usePreventRemove(true, ({ data }) => {
        void showDialog({
            title: t('review.discardTitle'),
            message: t('review.discardMessage'),
            confirmLabel: t('review.discard'),
            isDestructive: true,
        }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
    });

    async function savePhoto(composition: View): Promise<void> {
        setStatus('saving');
        try {
            const fileUri = await viewCapture.captureView(composition, 'jpg');
            if ((await mediaLibrary.requestWritePermission()) !== 'granted') {
                setStatus('denied');
                return;
            }
            await mediaLibrary.saveImage(fileUri);
        } catch {
            setStatus('failed');
            return;
        }
        haptics.vibrate('success');
        showToast(t('review.saved'));
        onClose();
    }

    function renderNotice(): ReactNode {
        if (status !== 'denied' && status !== 'failed' && status !== 'unreadable') {
            return null;
        }
        return (
            <Banner
                icon="alert-circle-outline"
                tone="danger"
                title={t('review.notSaved')}
                message={t(`review.${status}`)}
                action={
                    status === 'denied'
                        ? { label: t('common:openSettings'), onPress: openSettings }
                        : undefined
                }
            />
        );
    }

    return (
        <Screen
            title={t('review.title')}
            isScrollable={false}
            footer={
                <View style={styles.reviewActions}>
                    <Button
                        variant="outline"
                        label={t('review.retake')}
                        isDisabled={status === 'saving'}
                        onPress={onClose}
                        style={layout.buttonInRow}
                    />
                    <Button
                        icon="download"
                        label={t('review.save')}
                        isDisabled={status === 'loading' || status === 'unreadable'}
                        isBusy={status === 'saving'}
                        onPress={() =>
                            compositionRef.current && void savePhoto(compositionRef.current)
                        }
                        style={layout.buttonInRow}
                    />
                </View>
            }
        >
            <PhotoStage notice={renderNotice()}>
                {(width) => (
                    <PhotoComposition
                        ref={compositionRef}
                        capture={capture}
                        displayWidth={width}
                        onLoad={() =>
                            setStatus((previous) => (previous === 'loading' ? 'ready' : previous))
                        }
                        onError={() => setStatus('unreadable')}
                    />
                )}
            </PhotoStage>
            <AppText variant="caption" align="center">
                {t('review.privacy')}
            </AppText>
        </Screen>
    );
}
