import type { ReactElement } from 'react';

import markUrl from '../../theme/mark.svg';
import classes from './style.module.css';

/** Waypost's mark and name, for a teal background. */
export function Brand(): ReactElement {
    return (
        <div className={classes.brand}>
            <img src={markUrl} alt="" width={44} height={44} />
            <div>
                <div className={classes.brandName}>Waypost</div>
                <div className={classes.brandCaption}>Back office</div>
            </div>
        </div>
    );
}
