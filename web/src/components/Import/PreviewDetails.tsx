import { Button, Stack, Title } from '@mantine/core';
import { mdiAccountEditOutline, mdiMinus, mdiPencilOutline, mdiPlus } from '@mdi/js';
import type { ImportPreview, ItemReference } from '@waypost/common';
import { useState, type ReactElement } from 'react';

import { COLLECTION_INFO } from '../../domain/editing/collectionInfo';
import { getFieldWording } from '../../domain/editing/fieldWording';
import { capitalizeText, formatNumber } from '../../domain/formatText';
import { IconTile, Notice, Panel, Row, RowList, type Tone } from '../ui';
import classes from './style.module.css';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 100;

interface ChangeGroup {
    title: string;
    icon: string;
    tone: Tone;
    items: (ItemReference & { note?: string })[];
}

function listChangeGroups({ added, changed, removed, kept }: ImportPreview): ChangeGroup[] {
    const changedItems = changed.map((item) => ({
        ...item,
        note: item.fields.map((field) => getFieldWording(field).label).join(', '),
    }));
    const keptItems = kept.map((item) => ({
        ...item,
        note: `${capitalizeText(item.action)} by ${item.editedBy}`,
    }));
    return [
        { title: 'Added', icon: mdiPlus, tone: 'success', items: added },
        { title: 'Changed', icon: mdiPencilOutline, tone: 'neutral', items: changedItems },
        { title: 'Removed', icon: mdiMinus, tone: 'danger', items: removed },
        { title: 'Kept as edited', icon: mdiAccountEditOutline, tone: 'warning', items: keptItems },
    ];
}

function ChangeList({ group: { title, icon, tone, items } }: { group: ChangeGroup }): ReactElement {
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    return (
        <Stack gap="xs">
            <Title order={2}>{title}</Title>
            <RowList label={title}>
                {items.slice(0, rowCount).map(({ id, label, note }) => (
                    <Row
                        key={id}
                        leading={<IconTile path={icon} tone={tone} />}
                        title={label}
                        description={note}
                    />
                ))}
            </RowList>
            {items.length > rowCount && (
                <Button variant="subtle" onClick={() => setRowCount(rowCount + ROW_COUNT_STEP)}>
                    Show more ({formatNumber(items.length - rowCount)} left)
                </Button>
            )}
        </Stack>
    );
}

interface PreviewDetailsProps {
    preview: ImportPreview;
    files: File[];
}

export function PreviewDetails({ preview, files }: PreviewDetailsProps): ReactElement {
    const groups = listChangeGroups(preview);
    const counts = [
        ...groups.map(({ title, items }) => ({ title, count: items.length })),
        { title: 'Unchanged', count: preview.unchangedCount },
    ];
    const source = files.length === 1 ? files[0]?.name : `${files.length} files`;
    const credit = preview.attribution ? `Credit: ${preview.attribution}` : 'No source credit';
    return (
        <>
            <Panel
                title={`Preview for ${COLLECTION_INFO[preview.collection].title}`}
                description={`${source} · ${credit}`}
            >
                <dl className={classes.counts}>
                    {counts.map(({ title, count }) => (
                        <div key={title}>
                            <dt>{title}</dt>
                            <dd>{formatNumber(count)}</dd>
                        </div>
                    ))}
                </dl>
                {preview.ignoredColumns.length > 0 && (
                    <Notice tone="neutral" title="These columns are ignored">
                        {preview.ignoredColumns.join(', ')}
                    </Notice>
                )}
            </Panel>
            {groups
                .filter(({ items }) => items.length > 0)
                .map((group) => (
                    <ChangeList key={group.title} group={group} />
                ))}
        </>
    );
}
