import type { ReactElement, ReactNode } from 'react';

import classes from './style.module.css';

/** Puts inputs side by side, in as many columns as fit. */
export function FieldGrid({ children }: { children: ReactNode }): ReactElement {
    return <div className={classes.fieldGrid}>{children}</div>;
}
