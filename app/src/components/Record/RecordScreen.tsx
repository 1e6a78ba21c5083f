import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../providers/ServicesProvider';
import { selectRecordingKind, selectRecordingStatus } from '../../reducers/recording.selectors';
import { useAppSelector } from '../../store/useAppSelector';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../theme';
import { useMeasuredSize } from '../Map/useMeasuredSize';
import { TrackingStatusLine } from '../Tracking/TrackingStatusLine';
import { EmptyState, IconButton, Screen, useBottomInset } from '../ui';
import { LiveMainFigures, LiveMinorFigures } from './LiveFigures';
import { LiveMap } from './LiveMap';
import { OffTrailBanner } from './OffTrailBanner';
import { RecordControls } from './RecordControls';
import { RecordNotices } from './RecordNotices';
import { GpsLabel, RecordingStatusLabel } from './StatusLabels';
import { useStyles } from './style';
import { useFinishRecording } from './useFinishRecording';

/** An old notification can open the screen after its recording has ended. */
function NoRecording(): ReactElement {
    const { t } = useTranslation(['recording', 'journal']);
    const navigation = useNavigation();
    return (
        <Screen title={t('title')}>
            <EmptyState
                icon="map-marker-path"
                title={t('noRecordingTitle')}
                message={t('noRecordingMessage')}
                action={{
                    label: t('journal:title'),
                    onPress: () => navigation.dispatch(StackActions.replace('Journal')),
                }}
            />
        </Screen>
    );
}

export function RecordScreen(): ReactElement {
    const { t } = useTranslation();
    const { locationService } = useServices();
    const styles = useStyles();
    const { isLargeText } = useTheme();
    const navigation = useNavigation();
    const headerTop = useSafeAreaInsets().top + SPACING.sm;
    const [headerSize, handleHeaderLayout] = useMeasuredSize();
    const bottomInset = useBottomInset();
    const status = useAppSelector(selectRecordingStatus);
    const kind = useAppSelector(selectRecordingKind);
    const finishFlow = useFinishRecording((recordId) =>
        navigation.dispatch(
            recordId ? StackActions.replace('ActivitySummary', { recordId }) : StackActions.pop(),
        ),
    );
    // The background task supplies the position, except during a pause.
    useFocusEffect(
        useCallback(
            () => (status && status !== 'recording' ? locationService.watchPosition() : undefined),
            [locationService, status],
        ),
    );

    if (!status || !kind) {
        return finishFlow.step === 'finishing' ? <View style={styles.screen} /> : <NoRecording />;
    }
    return (
        <View style={styles.screen}>
            <View style={styles.mapArea}>
                <LiveMap topInset={headerTop + (headerSize?.height ?? MIN_TOUCH_SIZE)} />
                <View onLayout={handleHeaderLayout} style={[styles.mapHeader, { top: headerTop }]}>
                    <IconButton
                        variant="map"
                        icon="arrow-left"
                        label={t('back')}
                        onPress={() => navigation.goBack()}
                    />
                    {!isLargeText && (
                        <View style={styles.floatingBanner}>
                            <OffTrailBanner kind={kind} />
                        </View>
                    )}
                </View>
            </View>
            <View style={[styles.panel, { paddingBottom: bottomInset }]}>
                <ScrollView style={styles.panelScroll} contentContainerStyle={styles.panelContent}>
                    {/* Over the map, large text would cover the SOS button. */}
                    {isLargeText && <OffTrailBanner kind={kind} />}
                    <RecordNotices status={status} />
                    <View style={styles.statusRow}>
                        <RecordingStatusLabel status={status} />
                        <GpsLabel />
                    </View>
                    <LiveMainFigures />
                    <LiveMinorFigures />
                    <TrackingStatusLine />
                </ScrollView>
                <RecordControls status={status} finishFlow={finishFlow} />
            </View>
        </View>
    );
}
