import { Text, Title } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { CollectionSummary } from '@waypost/common';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { overviewQuery } from '../../api/editing.api';
import { COLLECTION_GROUPS, COLLECTION_INFO } from '../../domain/editing/collectionInfo';
import { formatCount } from '../../domain/formatText';
import { formatDate } from '../../domain/formatTime';
import { IconTile, PageHeader, QueryView, StatusBadge } from '../ui';
import classes from './style.module.css';

function CollectionTile({ summary }: { summary: CollectionSummary }): ReactElement {
    const { name, itemCount, updatedAt, isSample } = summary;
    const { title, icon } = COLLECTION_INFO[name];
    return (
        <Link to={`/content/${name}`} className={classes.tile}>
            <IconTile path={icon} />
            <div>
                <div className={classes.tileTitle}>
                    {title}
                    {isSample && <StatusBadge tone="warning">Sample</StatusBadge>}
                </div>
                <Text c="dimmed" size="sm">
                    {itemCount === 0
                        ? 'Empty'
                        : `${formatCount(itemCount, 'item')} · ${formatDate(updatedAt)}`}
                </Text>
            </div>
        </Link>
    );
}

export function OverviewPage(): ReactElement {
    const query = useQuery(overviewQuery);
    return (
        <>
            <PageHeader
                title="Content"
                description="Every list in the app, with its size and the date of its last change."
            />
            <QueryView query={query}>
                {({ collections }) =>
                    COLLECTION_GROUPS.map((group) => (
                        <section key={group} aria-label={group}>
                            <Title order={2} mb="xs">
                                {group}
                            </Title>
                            <div className={classes.tiles}>
                                {collections
                                    .filter(({ name }) => COLLECTION_INFO[name].group === group)
                                    .map((summary) => (
                                        <CollectionTile key={summary.name} summary={summary} />
                                    ))}
                            </div>
                        </section>
                    ))
                }
            </QueryView>
        </>
    );
}
