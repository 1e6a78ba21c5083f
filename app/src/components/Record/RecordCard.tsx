import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ACTIVITY_KINDS } from '../../domain/recording/activityRecord';
import { selectRecordingStatus } from '../../reducers/recording.selectors';
import { useAppSelector } from '../../store/useAppSelector';
import { AppText, Card, useLayoutStyles } from '../ui';
import { ACTIVITY_ICONS } from './formatFigures';
import { StartActivityButton } from './StartActivityButton';
import { useStyles } from './style';

/** Starts a hike or a ride without a route. Hidden during a recording. */
export function RecordCard(): ReactElement | null {
    const { t } = useTranslation('recording');
    const styles = useStyles();
    const layout = useLayoutStyles();
    if (useAppSelector(selectRecordingStatus)) {
        return null;
    }
    return (
        <Card>
            <View style={layout.tightColumn}>
                <AppText variant="cardTitle" role="heading">
                    {t('cardTitle')}
                </AppText>
                <AppText variant="secondary">{t('cardMessage')}</AppText>
            </View>
            <View style={styles.buttonRow}>
                {ACTIVITY_KINDS.map((kind) => (
                    <StartActivityButton
                        key={kind}
                        kind={kind}
                        icon={ACTIVITY_ICONS[kind]}
                        isCompact
                        style={layout.buttonInRow}
                    />
                ))}
            </View>
        </Card>
    );
}
