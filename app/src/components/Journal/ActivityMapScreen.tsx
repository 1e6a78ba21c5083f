import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen, useBottomInset, type ScreenProps } from '../ui';
import { ActivityRouteMap } from './ActivityRouteMap';
import { useStyles } from './style';
import { useJournal, useTrack } from './useJournal';

export function ActivityMapScreen({ route }: ScreenProps<'ActivityMap'>): ReactElement {
    const { t } = useTranslation('recording');
    const styles = useStyles();
    const marginBottom = useBottomInset();
    const { recordId } = route.params;
    const summary = useJournal().summaries.find(({ id }) => id === recordId);
    const lines = useTrack(recordId).segments ?? summary?.outline;
    return (
        <Screen
            title={summary?.routeName ?? t(`kind.${summary?.kind ?? 'hike'}`)}
            isScrollable={false}
        >
            <View style={[styles.fullMap, { marginBottom }]}>
                {lines && <ActivityRouteMap lines={lines} />}
            </View>
        </Screen>
    );
}
