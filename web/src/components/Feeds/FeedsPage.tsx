import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { feedHealthQuery } from '../../api/feeds.api';
import { PageHeader, QueryView } from '../ui';
import { FeedCard } from './FeedCard';
import classes from './style.module.css';

export function FeedsPage(): ReactElement {
    const query = useQuery(feedHealthQuery);
    return (
        <>
            <PageHeader
                title="Feeds"
                description="Official sources that Waypost checks by itself. If one fails, phones keep its last good data."
            />
            <QueryView query={query}>
                {({ items }) => (
                    <div className={classes.cards}>
                        {items.map((health) => (
                            <FeedCard key={health.name} health={health} />
                        ))}
                    </div>
                )}
            </QueryView>
        </>
    );
}
