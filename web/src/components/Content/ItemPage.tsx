import { mdiFileRemoveOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import type { CollectionName } from '@waypost/common';
import type { ReactElement } from 'react';
import { useParams } from 'react-router';

import { hasStatus } from '../../api/apiClient';
import { fetchItem } from '../../api/editing.api';
import { COLLECTION_INFO } from '../../domain/editing/collectionInfo';
import { ItemForm } from '../ItemForm/ItemForm';
import { EmptyState, PageHeader, QueryView } from '../ui';

export function ItemPage({ name }: { name: CollectionName }): ReactElement {
    const { id = '' } = useParams();
    // Loaded once per visit. The form learns of later changes when it saves.
    const query = useQuery({
        queryKey: ['item', name, id],
        queryFn: () => fetchItem(name, id),
        staleTime: Infinity,
        gcTime: 0,
    });
    if (query.data) {
        return <ItemForm key={id} name={name} openedItem={query.data} />;
    }
    const { title, itemName } = COLLECTION_INFO[name];
    return (
        <>
            <PageHeader
                title={`Edit ${itemName}`}
                back={{ to: `/content/${name}`, label: title }}
            />
            {hasStatus(query.error, 404) ? (
                <EmptyState icon={mdiFileRemoveOutline} title={`This ${itemName} does not exist`}>
                    {query.error?.message}
                </EmptyState>
            ) : (
                <QueryView query={query}>{() => null}</QueryView>
            )}
        </>
    );
}
