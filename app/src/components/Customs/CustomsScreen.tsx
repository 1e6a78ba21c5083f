import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createCustomsSearch, type CustomsFilter } from '../../domain/travel/searchCustoms';
import { useCollection } from '../../providers/useCollection';
import {
    AppText,
    CardList,
    Chip,
    ChipRow,
    EmptyState,
    ResourceView,
    Screen,
    SearchField,
    TopTabs,
} from '../ui';
import { ArticleCard, STATUS_APPEARANCES } from './ArticleCard';
import { useStyles } from './style';

const NO_FILTER: CustomsFilter = { query: '', direction: null, status: null };
const STATUSES = ['prohibited', 'controlled'] as const;

export function CustomsScreen(): ReactElement {
    const { t } = useTranslation(['travel', 'common']);
    const styles = useStyles();
    const customs = useCollection('customs');
    const [filter, setFilter] = useState(NO_FILTER);
    const searchArticles = useMemo(() => createCustomsSearch(customs.items), [customs.items]);
    const articles = searchArticles(filter);
    const header = (
        <>
            <ChipRow>
                {STATUSES.map((status) => (
                    <Chip
                        key={status}
                        label={t(`customs.${status}`)}
                        icon={STATUS_APPEARANCES[status].icon}
                        isSelected={filter.status === status}
                        onPress={() =>
                            setFilter({
                                ...filter,
                                status: filter.status === status ? null : status,
                            })
                        }
                    />
                ))}
            </ChipRow>
            <ResourceView resource={customs}>
                {() =>
                    articles.length > 0 ? (
                        <AppText variant="caption">{t('customs.scope')}</AppText>
                    ) : (
                        <EmptyState
                            icon="help"
                            title={t('customs.noMatchTitle')}
                            message={t('customs.noMatchMessage')}
                            action={{
                                label: t('common:clearFilters'),
                                onPress: () => setFilter(NO_FILTER),
                            }}
                        />
                    )
                }
            </ResourceView>
        </>
    );
    return (
        <Screen title={t('customs.title')} isScrollable={false}>
            <SearchField
                placeholder={t('customs.search')}
                value={filter.query}
                onChangeText={(query) => setFilter({ ...filter, query })}
            />
            <TopTabs<CustomsFilter['direction']>
                options={[
                    { value: null, label: t('common:all') },
                    { value: 'import', label: t('customs.entering') },
                    { value: 'export', label: t('customs.leaving') },
                ]}
                value={filter.direction}
                onChange={(direction) => setFilter({ ...filter, direction })}
            />
            <CardList
                scrollResetKey={filter}
                header={header}
                data={articles}
                keyExtractor={({ id }) => id}
                onRefresh={customs.refresh}
                renderItem={({ item, index }) => (
                    <>
                        {item.category !== articles[index - 1]?.category && (
                            <AppText
                                variant="label"
                                color="secondaryText"
                                role="heading"
                                style={styles.category}
                            >
                                {item.category}
                            </AppText>
                        )}
                        <ArticleCard article={item} />
                    </>
                )}
            />
        </Screen>
    );
}
