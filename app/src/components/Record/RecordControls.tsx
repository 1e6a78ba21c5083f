import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MIN_RECORD_DISTANCE_M } from '../../domain/recording/activityRecord';
import { useServices } from '../../providers/ServicesProvider';
import { useFormatter } from '../../providers/useFormatter';
import type { RecordingStatus } from '../../services/recording/recordingSession';
import { useTheme } from '../../theme';
import { AppText, Button, Sheet, useLayoutStyles, type ButtonProps } from '../ui';
import { useStyles } from './style';
import type { FinishFlow } from './useFinishRecording';

interface RecordControlsProps {
    status: RecordingStatus;
    finishFlow: FinishFlow;
    isCompact?: boolean;
    onResume?: () => void;
}

/** Pause or Resume, and Stop with its question about a short recording. */
export function RecordControls({
    status,
    finishFlow,
    isCompact,
    onResume,
}: RecordControlsProps): ReactElement {
    const { t } = useTranslation(['recording', 'common']);
    const { recording } = useServices();
    const formatter = useFormatter();
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    const isFinishing = finishFlow.step === 'finishing';

    function resumeRecording(): void {
        finishFlow.cancel();
        void recording.resumeRecording();
        onResume?.();
    }

    const toggle: ButtonProps =
        status === 'recording'
            ? { label: t('pause'), icon: 'pause', onPress: () => void recording.pauseRecording() }
            : { label: t('resume'), icon: 'play', onPress: resumeRecording };
    const finish: ButtonProps =
        status === 'interrupted'
            ? { label: t('common:save'), icon: 'check', onPress: finishFlow.stop }
            : { label: t('stop'), icon: 'stop', onPress: finishFlow.stop };
    const sharedProps = {
        isCompact,
        style: isLargeText ? styles.growingButton : layout.fill,
        ...(isLargeText && { icon: undefined }),
    };

    return (
        <View style={styles.buttonRow}>
            <Button {...toggle} {...sharedProps} isDisabled={isFinishing} />
            <Button {...finish} {...sharedProps} variant="outline" isBusy={isFinishing} />
            <Sheet
                isOpen={finishFlow.step === 'asking'}
                title={t('shortTitle')}
                onClose={finishFlow.cancel}
            >
                <AppText>
                    {t('shortMessage', {
                        distance: formatter.formatDistance(MIN_RECORD_DISTANCE_M),
                    })}
                </AppText>
                <Button label={t('keepRecording')} onPress={resumeRecording} />
                <Button label={t('saveAnyway')} variant="outline" onPress={finishFlow.save} />
                <Button
                    label={t('discard')}
                    variant="danger"
                    onPress={finishFlow.discardRecording}
                />
            </Sheet>
        </View>
    );
}
