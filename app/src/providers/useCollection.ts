import type { CollectionName, CollectionResponse, ItemOf } from '@waypost/common';
import { useEffect } from 'react';

import { PENDING_RESOURCE, type ResourceState } from '../services/content/cachedResource';
import { useAppSelector } from '../store/useAppSelector';
import { useServices } from './ServicesProvider';

export interface Resource<Data> extends ResourceState<Data> {
    refresh: () => Promise<void>;
}

export interface Collection<Name extends CollectionName> extends Resource<
    CollectionResponse<Name>
> {
    /** Empty until `data` is available. */
    items: ItemOf<Name>[];
}

const NO_ITEMS: never[] = [];

/** Gives the offline copy of a collection at once, and revalidates it if this launch has not. */
export function useCollection<Name extends CollectionName>(name: Name): Collection<Name> {
    const resource = useServices().content.getCollection(name);
    const resourceState: ResourceState<CollectionResponse<Name>> =
        useAppSelector((state) => state.content[name]) ?? PENDING_RESOURCE;
    useEffect(() => {
        void resource.load();
        if (resource.state.get().status !== 'fresh') {
            void resource.refresh();
        }
    }, [resource]);
    return {
        ...resourceState,
        items: resourceState.data?.items ?? NO_ITEMS,
        refresh: () => resource.refresh(),
    };
}
