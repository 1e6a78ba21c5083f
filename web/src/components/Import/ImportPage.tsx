import { NativeSelect } from '@mantine/core';
import { COLLECTION_NAMES, collectionNameSchema } from '@waypost/common';
import type { ReactElement } from 'react';
import { useSearchParams } from 'react-router';

import { COLLECTION_GROUPS, COLLECTION_INFO } from '../../domain/editing/collectionInfo';
import { PageHeader } from '../ui';
import { ImportFlow } from './ImportFlow';

export function ImportPage(): ReactElement {
    const [searchParams, setSearchParams] = useSearchParams();
    const name = collectionNameSchema.catch('trails').parse(searchParams.get('collection'));
    const collectionSelect = (
        <NativeSelect
            label="List"
            value={name}
            onChange={({ currentTarget }) =>
                setSearchParams({ collection: currentTarget.value }, { replace: true })
            }
        >
            {COLLECTION_GROUPS.map((group) => (
                <optgroup key={group} label={group}>
                    {COLLECTION_NAMES.filter(
                        (collectionName) => COLLECTION_INFO[collectionName].group === group,
                    ).map((option) => (
                        <option key={option} value={option}>
                            {COLLECTION_INFO[option].title}
                        </option>
                    ))}
                </optgroup>
            ))}
        </NativeSelect>
    );
    return (
        <>
            <PageHeader
                title="Import"
                description="You see what a file would change before anything is saved."
            />
            <ImportFlow name={name} collectionSelect={collectionSelect} />
        </>
    );
}
