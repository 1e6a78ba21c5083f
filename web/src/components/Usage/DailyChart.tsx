import { Tooltip } from '@mantine/core';
import type { ReactElement } from 'react';

import { formatNumber } from '../../domain/formatText';
import { formatDate } from '../../domain/formatTime';
import { calculateAxisMaximum } from '../../domain/usage';
import classes from './style.module.css';

const TOOLTIP_EVENTS = { hover: true, focus: false, touch: true };

interface DailyChartProps {
    days: string[];
    counts: number[];
}

export function DailyChart({ days, counts }: DailyChartProps): ReactElement {
    const axisMaximum = calculateAxisMaximum(Math.max(...counts));
    return (
        <div className={classes.chart}>
            <div className={classes.countAxis} aria-hidden>
                {[axisMaximum, axisMaximum / 2, 0].map((tick) => (
                    <span key={tick}>{formatNumber(tick)}</span>
                ))}
            </div>
            <ol className={classes.bars} aria-label="Daily counts">
                {days.map((day, dayIndex) => {
                    const count = counts[dayIndex] ?? 0;
                    const label = `${formatDate(day)}: ${formatNumber(count)}`;
                    return (
                        <Tooltip key={day} label={label} events={TOOLTIP_EVENTS}>
                            <li className={classes.day} aria-label={label}>
                                <span style={{ height: `${(count / axisMaximum) * 100}%` }} />
                            </li>
                        </Tooltip>
                    );
                })}
            </ol>
            <div className={classes.dayAxis} aria-hidden>
                <span>{days[0] && formatDate(days[0])}</span>
                <span>Today</span>
            </div>
        </div>
    );
}
