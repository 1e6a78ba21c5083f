import { mdiChartBar } from '@mdi/js';
import type { EventName, Usage } from '@waypost/common';
import { useRef, useState, type ReactElement } from 'react';

import { formatNumber } from '../../domain/formatText';
import { sumCounts } from '../../domain/usage';
import { EmptyState, Panel } from '../ui';
import { DailyChart } from './DailyChart';
import { EVENT_GROUPS, getEventLabel } from './eventLabels';
import { EventTable } from './EventTable';
import classes from './style.module.css';

export function UsageReport({ usage: { days, events } }: { usage: Usage }): ReactElement {
    const [selectedName, setSelectedName] = useState<EventName>('app.open');
    const chartRef = useRef<HTMLDivElement>(null);
    const counts = events.find(({ name }) => name === selectedName)?.counts ?? [];

    function selectEvent(name: EventName): void {
        setSelectedName(name);
        chartRef.current?.scrollIntoView({ block: 'center' });
    }

    if (events.every((event) => sumCounts(event.counts) === 0)) {
        return (
            <EmptyState icon={mdiChartBar} title="No counts for this selection">
                Phones report when Waypost opens. Try a longer period or another version.
            </EmptyState>
        );
    }
    return (
        <>
            <div ref={chartRef}>
                <Panel
                    title={getEventLabel(selectedName)}
                    description={`${formatNumber(sumCounts(counts))} in ${days.length} days. Choose an event below to chart it.`}
                >
                    <DailyChart days={days} counts={counts} />
                </Panel>
            </div>
            <div className={classes.tables}>
                {EVENT_GROUPS.map(({ title, names }) => (
                    <EventTable
                        key={title}
                        title={title}
                        events={events.filter(({ name }) => names.includes(name))}
                        selectedName={selectedName}
                        onSelect={selectEvent}
                    />
                ))}
            </div>
        </>
    );
}
