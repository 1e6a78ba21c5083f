import { mdiClipboardTextSearchOutline } from '@mdi/js';
import { useQuery } from '@tanstack/react-query';
import { auditPageSchema, type AuditSearchRequest } from '@waypost/common';
import { useState, type ReactElement } from 'react';

import { requestJson } from '../../api/apiClient';
import { EmptyState, PageHeader, Pager, QueryView, RowList } from '../ui';
import { AuditFilters } from './AuditFilters';
import { AuditRow } from './AuditRow';

export function AuditPage(): ReactElement {
    const [filters, setFilters] = useState<AuditSearchRequest>({});
    // The cursor of each page after the first, up to the current page.
    const [cursors, setCursors] = useState<number[]>([]);
    const body = { ...filters, cursor: cursors.at(-1) };
    const query = useQuery({
        queryKey: ['audit', body],
        queryFn: () =>
            requestJson('/staff/audit/searches', auditPageSchema, { method: 'POST', body }),
    });

    function applyFilters(newFilters: AuditSearchRequest): void {
        setFilters(newFilters);
        setCursors([]);
    }

    return (
        <>
            <PageHeader
                title="Audit log"
                description="Who did what, newest first, in Hong Kong time."
            />
            <AuditFilters onApply={applyFilters} />
            <QueryView query={query}>
                {({ items, nextCursor }) =>
                    items.length === 0 ? (
                        <EmptyState icon={mdiClipboardTextSearchOutline} title="No entries match">
                            Widen the dates or clear a filter.
                        </EmptyState>
                    ) : (
                        <>
                            <RowList label="Audit entries">
                                {items.map((entry) => (
                                    <AuditRow key={entry.id} entry={entry} />
                                ))}
                            </RowList>
                            <Pager
                                summary={`Page ${cursors.length + 1}`}
                                hasPrevious={cursors.length > 0}
                                hasNext={nextCursor !== null}
                                onPrevious={() => setCursors(cursors.slice(0, -1))}
                                onNext={() => setCursors(cursors.concat(nextCursor ?? []))}
                            />
                        </>
                    )
                }
            </QueryView>
        </>
    );
}
