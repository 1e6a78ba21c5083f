import { collectionNameSchema } from '@waypost/common';
import type { ReactElement } from 'react';
import { Route, Routes, useParams } from 'react-router';

import { ItemForm } from '../ItemForm/ItemForm';
import { NotFoundPage } from '../Shell/NotFoundPage';
import { CollectionPage } from './CollectionPage';
import { ItemPage } from './ItemPage';
import { OverviewPage } from './OverviewPage';

function CollectionRoutes(): ReactElement {
    const name = collectionNameSchema.safeParse(useParams().name).data;
    if (!name) {
        return <NotFoundPage />;
    }
    return (
        <Routes key={name}>
            <Route index element={<CollectionPage name={name} />} />
            <Route path="new" element={<ItemForm name={name} openedItem={null} />} />
            <Route path="items/:id" element={<ItemPage name={name} />} />
            <Route path="*" element={<NotFoundPage />} />
        </Routes>
    );
}

export function ContentRoutes(): ReactElement {
    return (
        <Routes>
            <Route index element={<OverviewPage />} />
            <Route path=":name/*" element={<CollectionRoutes />} />
        </Routes>
    );
}
