import { mdiChevronRight } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'react-router';

import { Icon } from './Icon';
import classes from './style.module.css';

/** A card of `Row`s with dividers. Unlike a table, it reflows on a narrow screen. */
export function RowList({ label, children }: { label: string; children: ReactNode }): ReactElement {
    return (
        <ul className={classes.rowList} aria-label={label}>
            {children}
        </ul>
    );
}

interface RowProps {
    title: ReactNode;
    description?: ReactNode;
    leading?: ReactNode;
    trailing?: ReactNode;
    /** Makes the whole row a link; `trailing` must then hold no control. */
    to?: string;
}

export function Row({ title, description, leading, trailing, to }: RowProps): ReactElement {
    const content = (
        <>
            {leading}
            <div className={classes.rowBody}>
                <div className={classes.rowText}>
                    <div className={classes.rowTitle}>{title}</div>
                    {description && <div className={classes.rowDescription}>{description}</div>}
                </div>
                {trailing && <div className={classes.rowTrailing}>{trailing}</div>}
            </div>
        </>
    );
    return (
        <li>
            {to ? (
                <Link to={to} className={classes.row}>
                    {content}
                    <Icon path={mdiChevronRight} />
                </Link>
            ) : (
                <div className={classes.row}>{content}</div>
            )}
        </li>
    );
}
