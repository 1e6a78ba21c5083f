import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
    selectRecordingKind,
    selectRecordingRoute,
    selectRecordingStatus,
} from '../../reducers/recording.selectors';
import { useAppSelector } from '../../store/useAppSelector';
import { useTheme } from '../../theme';
import { AppText, Card, Icon, IconTile, Touchable, useLayoutStyles } from '../ui';
import { ACTIVITY_ICONS } from './formatFigures';
import { LiveMainFigures } from './LiveFigures';
import { RecordControls } from './RecordControls';
import { RecordingStatusLabel } from './StatusLabels';
import { useFinishRecording } from './useFinishRecording';

/** The recording in progress, with Resume and Save when it was interrupted. Otherwise nothing. */
export function ActiveRecordingCard(): ReactElement | null {
    const { t } = useTranslation('recording');
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    const navigation = useNavigation();
    const status = useAppSelector(selectRecordingStatus);
    const kind = useAppSelector(selectRecordingKind);
    const route = useAppSelector(selectRecordingRoute);
    const finishFlow = useFinishRecording((recordId) => {
        if (recordId) {
            navigation.navigate('ActivitySummary', { recordId });
        }
    });
    if (!status || !kind) {
        return null;
    }
    const name = route?.name ?? t(`kind.${kind}`);
    const openRecord = (): void => navigation.navigate('Record');
    return (
        <Card>
            <Touchable
                aria-label={[t('openRecording'), name, t(`status.${status}`)].join(', ')}
                onPress={openRecord}
                style={layout.column}
            >
                <View style={layout.row}>
                    {!isLargeText && <IconTile name={ACTIVITY_ICONS[kind]} tone="active" />}
                    <View style={layout.fill}>
                        <AppText variant="cardTitle">{name}</AppText>
                        <RecordingStatusLabel status={status} />
                    </View>
                    <Icon name="chevron-right" color="secondaryText" />
                </View>
                <LiveMainFigures />
            </Touchable>
            {status === 'interrupted' && (
                <>
                    <AppText variant="secondary">{t('interruptedMessage')}</AppText>
                    <RecordControls
                        status={status}
                        finishFlow={finishFlow}
                        isCompact
                        onResume={openRecord}
                    />
                </>
            )}
        </Card>
    );
}
