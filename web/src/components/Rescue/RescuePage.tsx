import { mdiMapMarkerQuestionOutline } from '@mdi/js';
import type { RescueSearchRequest } from '@waypost/common';
import { useState, type ReactElement } from 'react';

import { EmptyState, PageHeader } from '../ui';
import { SearchForm } from './SearchForm';
import { SearchResults } from './SearchResults';
import type { RescueSearch } from './useRescueSearch';

/** The number lives only in this component's state: never in the URL or in browser storage. */
export function RescuePage(): ReactElement {
    const [search, setSearch] = useState<RescueSearch | null>(null);
    const [isShowingResults, setIsShowingResults] = useState(false);

    function startSearch(request: RescueSearchRequest): void {
        setSearch({ request, submittedAtMs: Date.now() });
        setIsShowingResults(true);
    }

    if (search && isShowingResults) {
        return <SearchResults search={search} onClose={() => setIsShowingResults(false)} />;
    }
    return (
        <>
            <PageHeader
                title="Find a hiker"
                description="Look up a person who switched on hiker tracking in the Waypost app."
            />
            <SearchForm initialReason={search?.request.reason ?? ''} onSubmit={startSearch} />
            <EmptyState icon={mdiMapMarkerQuestionOutline} title="Start with the hiker’s number">
                You will see the last position with its grid reference, the nearest distance post
                and the route so far.
            </EmptyState>
        </>
    );
}
