import { mdiPencilOutline } from '@mdi/js';
import type { CollectionName } from '@waypost/common';
import type { ReactElement } from 'react';
import { useLocation } from 'react-router';

import type { VersionedItem } from '../../api/editing.api';
import { COLLECTION_INFO } from '../../domain/editing/collectionInfo';
import { listEditableFields } from '../../domain/editing/fieldModel';
import { getItemTitle, summarizeItem } from '../../domain/editing/formatValue';
import { Row, RowList, StatusBadge } from '../ui';

interface ItemListProps {
    name: CollectionName;
    items: VersionedItem[];
}

export function ItemList({ name, items }: ItemListProps): ReactElement {
    const { search } = useLocation();
    const fields = listEditableFields(name);
    return (
        <RowList label={COLLECTION_INFO[name].title}>
            {items.map(({ item, editedBy }) => (
                <Row
                    key={item.id}
                    to={`/content/${name}/items/${encodeURIComponent(item.id)}${search}`}
                    title={getItemTitle(name, item)}
                    description={summarizeItem(fields, item)}
                    trailing={editedBy && <StatusBadge icon={mdiPencilOutline}>Edited</StatusBadge>}
                />
            ))}
        </RowList>
    );
}
