import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
    ACTIVITY_KINDS,
    type ActivityKind,
    type ActivitySummary,
} from '../../domain/recording/activityRecord';
import { ACTIVITY_ICONS } from '../Record/formatFigures';
import { CardList, Chip, ChipRow, EmptyState, Screen } from '../ui';
import { ActivityRow } from './ActivityRow';
import { JournalPlaceholder } from './JournalPlaceholder';
import { TotalsCard } from './TotalsCard';
import { useJournal } from './useJournal';

function ActivityList({ summaries }: { summaries: ActivitySummary[] }): ReactElement {
    const { t } = useTranslation(['journal', 'common']);
    const [selectedKind, setSelectedKind] = useState<ActivityKind | null>(null);
    const hasSeveralKinds = summaries.some(({ kind }) => kind !== summaries[0]?.kind);
    const kindFilter = hasSeveralKinds ? selectedKind : null;
    const shownSummaries = useMemo(
        () => summaries.filter(({ kind }) => kindFilter === null || kind === kindFilter),
        [summaries, kindFilter],
    );
    return (
        <CardList
            data={shownSummaries}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <ActivityRow summary={item} />}
            header={
                <>
                    <TotalsCard summaries={shownSummaries} />
                    {hasSeveralKinds && (
                        <ChipRow>
                            <Chip
                                label={t('common:all')}
                                isSelected={kindFilter === null}
                                onPress={() => setSelectedKind(null)}
                            />
                            {ACTIVITY_KINDS.map((kind) => (
                                <Chip
                                    key={kind}
                                    icon={ACTIVITY_ICONS[kind]}
                                    label={t(`filter.${kind}`)}
                                    isSelected={kindFilter === kind}
                                    onPress={() => setSelectedKind(kind)}
                                />
                            ))}
                        </ChipRow>
                    )}
                </>
            }
        />
    );
}

export function JournalScreen(): ReactElement {
    const { t } = useTranslation('journal');
    const navigation = useNavigation();
    const { status, summaries } = useJournal();
    const hasActivities = summaries.length > 0;
    return (
        <Screen title={t('title')} isScrollable={!hasActivities}>
            {status !== 'ready' && <JournalPlaceholder status={status} />}
            {hasActivities && <ActivityList summaries={summaries} />}
            {status === 'ready' && !hasActivities && (
                <EmptyState
                    icon="notebook-outline"
                    title={t('emptyTitle')}
                    message={t('emptyMessage')}
                    action={{
                        label: t('findTrail'),
                        onPress: () => navigation.navigate('TrailSearch'),
                    }}
                />
            )}
        </Screen>
    );
}
