import { Button, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify, mdiPlus, mdiTrayArrowUp } from '@mdi/js';
import { itemQuerySchema, type CollectionName } from '@waypost/common';
import { useState, type ReactElement } from 'react';
import { Link, useSearchParams } from 'react-router';

import { useItemPage } from '../../api/editing.api';
import { COLLECTION_INFO } from '../../domain/editing/collectionInfo';
import { formatNumber } from '../../domain/formatText';
import { EmptyState, Icon, PageHeader, Pager, QueryView } from '../ui';
import { AttributionPanel } from './AttributionPanel';
import { ItemList } from './ItemList';
import classes from './style.module.css';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 200;

/** The search and the page are in the URL, so that returning from an item restores them. */
export function CollectionPage({ name }: { name: CollectionName }): ReactElement {
    const { title, itemName, icon } = COLLECTION_INFO[name];
    const [searchParams, setSearchParams] = useSearchParams();
    const itemQuery =
        itemQuerySchema.safeParse(Object.fromEntries(searchParams)).data ??
        itemQuerySchema.parse({});
    const { search, offset, limit } = itemQuery;
    const query = useItemPage(name, itemQuery);
    const [searchText, setSearchText] = useState(search);

    function showPage(newSearch: string, newOffset: number): void {
        const options = { replace: true, preventScrollReset: true };
        setSearchParams({ search: newSearch, offset: String(Math.max(0, newOffset)) }, options);
    }

    const applySearch = useDebouncedCallback((text: string) => showPage(text, 0), SEARCH_DELAY_MS);

    function changeSearch(text: string): void {
        setSearchText(text);
        applySearch(text);
    }

    const emptyState =
        search || offset > 0 ? (
            <EmptyState
                icon={mdiMagnify}
                title="Nothing matches"
                action={<Button onClick={() => changeSearch('')}>Show all</Button>}
            >
                Try fewer words, or another language.
            </EmptyState>
        ) : (
            <EmptyState icon={icon} title="This list is empty">
                Add the first {itemName}, or import a file.
            </EmptyState>
        );

    return (
        <>
            <PageHeader
                title={title}
                back={{ to: '/content', label: 'Content' }}
                actions={
                    <>
                        <Button
                            component={Link}
                            to={`/import?collection=${name}`}
                            variant="default"
                            leftSection={<Icon path={mdiTrayArrowUp} />}
                        >
                            Import
                        </Button>
                        <Button
                            component={Link}
                            to={`/content/${name}/new`}
                            leftSection={<Icon path={mdiPlus} />}
                        >
                            Add {itemName}
                        </Button>
                    </>
                }
            />
            <TextInput
                type="search"
                aria-label={`Search ${title.toLowerCase()}`}
                placeholder="Search in any language"
                maxLength={MAX_SEARCH_LENGTH}
                leftSection={<Icon path={mdiMagnify} />}
                classNames={{ section: classes.searchIcon }}
                value={searchText}
                onChange={(event) => changeSearch(event.currentTarget.value)}
            />
            <QueryView query={query}>
                {({ items, totalCount }) =>
                    items.length === 0 ? (
                        emptyState
                    ) : (
                        <>
                            <ItemList name={name} items={items} />
                            <Pager
                                summary={`${offset + 1}–${offset + items.length} of ${formatNumber(totalCount)}`}
                                hasPrevious={offset > 0}
                                hasNext={offset + limit < totalCount}
                                onPrevious={() => showPage(search, offset - limit)}
                                onNext={() => showPage(search, offset + limit)}
                            />
                        </>
                    )
                }
            </QueryView>
            <AttributionPanel name={name} />
        </>
    );
}
