import { Table, UnstyledButton } from '@mantine/core';
import type { EventName, Usage } from '@waypost/common';
import type { ReactElement } from 'react';

import { formatNumber } from '../../domain/formatText';
import { sumCounts } from '../../domain/usage';
import { Panel } from '../ui';
import { getEventLabel } from './eventLabels';
import classes from './style.module.css';

interface EventTableProps {
    title: string;
    events: Usage['events'];
    selectedName: EventName;
    onSelect: (name: EventName) => void;
}

/** The most frequent event first. */
export function EventTable({
    title,
    events,
    selectedName,
    onSelect,
}: EventTableProps): ReactElement {
    const rows = events
        .map(({ name, counts }) => ({ name, today: counts.at(-1) ?? 0, total: sumCounts(counts) }))
        .sort((first, second) => second.total - first.total);
    return (
        <Panel title={title}>
            <Table className={classes.table} verticalSpacing={0} horizontalSpacing={6}>
                <Table.Thead>
                    <Table.Tr>
                        <Table.Th>Event</Table.Th>
                        <Table.Th>Today</Table.Th>
                        <Table.Th>Total</Table.Th>
                    </Table.Tr>
                </Table.Thead>
                <Table.Tbody>
                    {rows.map(({ name, today, total }) => (
                        <Table.Tr key={name}>
                            <Table.Td>
                                <UnstyledButton
                                    className={classes.eventButton}
                                    aria-pressed={name === selectedName}
                                    onClick={() => onSelect(name)}
                                >
                                    {getEventLabel(name)}
                                </UnstyledButton>
                            </Table.Td>
                            <Table.Td>{formatNumber(today)}</Table.Td>
                            <Table.Td>{formatNumber(total)}</Table.Td>
                        </Table.Tr>
                    ))}
                </Table.Tbody>
            </Table>
        </Panel>
    );
}
