import { useNavigation } from '@react-navigation/native';
import { SAFETY_GUIDE_GROUPS } from '@waypost/common';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createSafetyGuideSearch } from '../../domain/searchSafetyGuides';
import { useCollection } from '../../providers/useCollection';
import { GroupedRows } from '../Helplines/GroupedRows';
import { EmptyState, ListRow, ResourceView, Screen, SearchField } from '../ui';
import { getGuideIcon } from './guideIcons';

export function SafetyGuidesScreen(): ReactElement {
    const { t } = useTranslation(['info', 'common']);
    const navigation = useNavigation();
    const guides = useCollection('safety-guides');
    const [query, setQuery] = useState('');
    const searchGuides = useMemo(() => createSafetyGuideSearch(guides.items), [guides.items]);
    const matchingGuides = searchGuides(query);

    return (
        <Screen title={t('guides.title')} onRefresh={guides.refresh}>
            <SearchField placeholder={t('guides.search')} value={query} onChangeText={setQuery} />
            <ResourceView resource={guides}>
                {() =>
                    matchingGuides.length === 0 ? (
                        <EmptyState
                            icon="magnify"
                            title={t('guides.noMatch')}
                            message={t('guides.noMatchHint')}
                            action={{ label: t('guides.showAll'), onPress: () => setQuery('') }}
                        />
                    ) : (
                        <GroupedRows
                            groups={SAFETY_GUIDE_GROUPS}
                            items={matchingGuides}
                            getGroupTitle={(group) => t(`guides.group.${group}`)}
                            renderRow={({ id, title, summary }) => (
                                <ListRow
                                    key={id}
                                    icon={getGuideIcon(id)}
                                    title={title}
                                    subtitle={summary}
                                    onPress={() =>
                                        navigation.navigate('SafetyGuide', { guideId: id })
                                    }
                                />
                            )}
                        />
                    )
                }
            </ResourceView>
        </Screen>
    );
}
