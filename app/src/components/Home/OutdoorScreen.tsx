import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveRecordingCard } from '../Record/ActiveRecordingCard';
import { RecordCard } from '../Record/RecordCard';
import { TrackingCard } from '../Tracking/TrackingCard';
import { FeaturedTrails } from '../Trails/FeaturedTrails';
import { FeatureTile, ListRow, RowGroup, Screen, TileGrid } from '../ui';

export function OutdoorScreen(): ReactElement {
    const { t } = useTranslation(['home', 'common', 'journal']);
    const navigation = useNavigation();
    return (
        <Screen title={t('common:tab.Outdoor')}>
            <ActiveRecordingCard />
            <TrackingCard />
            <TileGrid>
                <FeatureTile
                    icon="hiking"
                    title={t('trails')}
                    subtitle={t('trailsSummary')}
                    onPress={() => navigation.navigate('TrailSearch')}
                />
                <FeatureTile
                    icon="bike"
                    title={t('cycling')}
                    subtitle={t('cyclingSummary')}
                    onPress={() => navigation.navigate('Cycling')}
                />
            </TileGrid>
            <FeaturedTrails />
            <RecordCard />
            <RowGroup>
                <ListRow
                    icon="notebook-outline"
                    title={t('journal:title')}
                    subtitle={t('journalSummary')}
                    onPress={() => navigation.navigate('Journal')}
                />
            </RowGroup>
        </Screen>
    );
}
