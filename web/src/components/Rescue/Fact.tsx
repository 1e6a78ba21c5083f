import type { ReactElement, ReactNode } from 'react';

import { IconTile, type Tone } from '../ui';
import classes from './style.module.css';

interface FactProps {
    icon: string;
    label: string;
    value: ReactNode;
    note?: ReactNode;
    tone?: Tone;
}

export function Fact({ icon, label, value, note, tone }: FactProps): ReactElement {
    return (
        <li className={classes.fact} data-tone={tone}>
            <IconTile path={icon} tone={tone} />
            <div>
                <div className={classes.factLabel}>{label}</div>
                <span className={classes.factValue}>{value}</span>{' '}
                {note && <span className={classes.factNote}>{note}</span>}
            </div>
        </li>
    );
}
