import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActivitySummary, ActivityTrack } from '../../domain/recording/activityRecord';
import { useGateways, useServices, useViewGateways } from '../../providers/ServicesProvider';
import {
    Button,
    EmptyState,
    IconButton,
    ListRow,
    RowGroup,
    Screen,
    showToast,
    useDialog,
    useLayoutStyles,
    type ScreenProps,
} from '../ui';
import { ActivityDetails } from './ActivityDetails';
import { JournalPlaceholder } from './JournalPlaceholder';
import { ShareImage } from './ShareImage';
import { useActivityText } from './useActivityText';
import { useJournal, useTrack } from './useJournal';

function SummaryPage({ summary }: { summary: ActivitySummary }): ReactElement {
    const { t } = useTranslation(['journal', 'recording', 'common']);
    const { journal } = useServices();
    const { sharing } = useGateways();
    const { viewCapture } = useViewGateways();
    const layout = useLayoutStyles();
    const navigation = useNavigation();
    const showDialog = useDialog();
    const { name } = useActivityText(summary);
    const loadedTrack = useTrack(summary.id);
    const { track } = loadedTrack;
    // Android rejects a second share while one is open.
    const [sharedFormat, setSharedFormat] = useState<'image' | 'gpx' | null>(null);

    function finishSharing(operation: Promise<void>): void {
        void operation
            .catch(() => showToast(t('shareFailed')))
            .finally(() => setSharedFormat(null));
    }

    async function shareImage(view: View): Promise<void> {
        await sharing.shareFile(await viewCapture.captureView(view), 'image/png');
    }

    function exportGpx(exportedTrack: ActivityTrack): void {
        if (sharedFormat === null) {
            setSharedFormat('gpx');
            finishSharing(journal.exportGpx({ ...summary, ...exportedTrack }, name));
        }
    }

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await showDialog({
            title: t('deleteTitle'),
            message: t('deleteMessage', { name }),
            confirmLabel: t('common:delete'),
            isDestructive: true,
        });
        if (isConfirmed) {
            navigation.goBack();
            await journal.deleteRecord(summary.id).catch(() => showToast(t('deleteFailed')));
        }
    }

    return (
        <View style={layout.fill}>
            {sharedFormat === 'image' && (
                <ShareImage
                    summary={summary}
                    lines={loadedTrack.segments ?? summary.outline}
                    onDrawn={(view) => finishSharing(shareImage(view))}
                />
            )}
            <Screen
                title={t(`recording:kind.${summary.kind}`)}
                headerActions={
                    <IconButton
                        icon="trash-can-outline"
                        label={t('deleteActivity')}
                        onPress={() => void confirmDeletion()}
                    />
                }
                footer={
                    <Button
                        label={t('share')}
                        icon="share-variant"
                        isBusy={sharedFormat !== null}
                        isDisabled={loadedTrack.status === 'loading'}
                        onPress={() => setSharedFormat('image')}
                    />
                }
            >
                <ActivityDetails summary={summary} loadedTrack={loadedTrack} />
                {track && track.points.length > 0 && (
                    <RowGroup>
                        <ListRow
                            icon="file-export-outline"
                            title={t('exportGpx')}
                            subtitle={t('exportGpxMessage')}
                            onPress={() => exportGpx(track)}
                        />
                    </RowGroup>
                )}
            </Screen>
        </View>
    );
}

export function ActivitySummaryScreen({ route }: ScreenProps<'ActivitySummary'>): ReactElement {
    const { t } = useTranslation('journal');
    const navigation = useNavigation();
    const { status, summaries } = useJournal();
    const summary = summaries.find(({ id }) => id === route.params.recordId);
    if (summary) {
        return <SummaryPage summary={summary} />;
    }
    return (
        <Screen title={t('title')}>
            {status === 'ready' ? (
                <EmptyState
                    icon="notebook-outline"
                    title={t('missingTitle')}
                    action={{
                        label: t('title'),
                        onPress: () => navigation.dispatch(StackActions.replace('Journal')),
                    }}
                />
            ) : (
                <JournalPlaceholder status={status} />
            )}
        </Screen>
    );
}
