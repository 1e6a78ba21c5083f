import { Button, Group, Text } from '@mantine/core';
import { mdiDownload } from '@mdi/js';
import type { CollectionName } from '@waypost/common';
import type { ReactElement } from 'react';

import { hasGeometry, listImportColumns } from '../../domain/editing/importColumns';
import { downloadFile, Icon, Panel, StatusBadge } from '../ui';
import classes from './style.module.css';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

const DEFAULT_FORMAT = 'A CSV file in UTF-8 with a header row, or JSON with these names.';
const FORMATS: Partial<Record<CollectionName, string>> = {
    trails: 'The Agriculture, Fisheries and Conservation Department’s GeoJSON as published, GPX tracks or routes, or GeoJSON lines with these properties. Length, ascent, walking time, facilities and distance posts are worked out.',
    'cycle-routes':
        'GPX tracks or routes, or GeoJSON lines with these properties. Length and ascent are worked out.',
    parking: 'The Transport Department’s GeoJSON as published, or a CSV file with these columns.',
    terrain: 'GeoJSON polygons and points with these properties, in drawing order.',
};

export function FormatGuide({ name }: { name: CollectionName }): ReactElement {
    const columns = listImportColumns(name);

    function downloadTemplate(): void {
        const header = columns.flatMap(({ names }) => names).join(',');
        downloadFile(new File([BYTE_ORDER_MARK, header, '\r\n'], `${name}.csv`));
    }

    return (
        <Panel title="Expected format" description={FORMATS[name] ?? DEFAULT_FORMAT}>
            <ul className={classes.columnList}>
                {columns.map(({ names, description, isRequired }) => (
                    <li key={names[0]}>
                        <Group gap={6}>
                            {names.map((columnName) => (
                                <code key={columnName}>{columnName}</code>
                            ))}
                            {isRequired && <StatusBadge tone="success">Required</StatusBadge>}
                        </Group>
                        <Text c="dimmed" size="sm" mt={2}>
                            {description}
                        </Text>
                    </li>
                ))}
            </ul>
            {!hasGeometry(name) && (
                <Button
                    variant="light"
                    leftSection={<Icon path={mdiDownload} />}
                    onClick={downloadTemplate}
                >
                    Download an empty CSV file
                </Button>
            )}
        </Panel>
    );
}
