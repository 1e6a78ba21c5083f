import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActivitySummary } from '../../domain/recording/activityRecord';
import { useFormatter } from '../../providers/useFormatter';
import { useTheme } from '../../theme';
import { FittedTerrainMap } from '../Map/FittedTerrainMap';
import { ACTIVITY_ICONS } from '../Record/formatFigures';
import { describeMeasurements } from '../Trails/describeRoute';
import { AppText, Icon, Touchable, useLayoutStyles } from '../ui';
import { useStyles } from './style';
import { useActivityText } from './useActivityText';

function Thumbnail({ summary }: { summary: ActivitySummary }): ReactElement {
    const styles = useStyles();
    return summary.outline.length > 0 ? (
        <FittedTerrainMap isThumbnail recordedSegments={summary.outline} style={styles.thumbnail} />
    ) : (
        <View style={[styles.thumbnail, styles.thumbnailPlaceholder]}>
            <Icon name={ACTIVITY_ICONS[summary.kind]} size={36} color="icon" />
        </View>
    );
}

export const ActivityRow = memo(function ActivityRow({
    summary,
}: {
    summary: ActivitySummary;
}): ReactElement {
    const { t } = useTranslation(['recording', 'common']);
    const formatter = useFormatter();
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    const navigation = useNavigation();
    const { name, start } = useActivityText(summary);
    const { id, kind, distanceM, durationS, ascentM } = summary;
    const figures = describeMeasurements(
        { distanceKm: distanceM / 1000, estMinutes: Math.round(durationS / 60), ascentM },
        formatter,
        t('common:unit.m'),
    );
    return (
        <Touchable
            aria-label={[name, t(`kind.${kind}`), start, figures].join(', ')}
            onPress={() => navigation.navigate('ActivitySummary', { recordId: id })}
            style={styles.row}
        >
            {!isLargeText && <Thumbnail summary={summary} />}
            <View style={styles.rowText}>
                <AppText variant="cardTitle" numberOfLines={2}>
                    {name}
                </AppText>
                <View style={layout.tightRow}>
                    <Icon name={ACTIVITY_ICONS[kind]} size={18} color="link" />
                    <AppText variant="secondary" style={layout.shrink}>
                        {start}
                    </AppText>
                </View>
                <AppText variant="label">{figures}</AppText>
            </View>
        </Touchable>
    );
});
