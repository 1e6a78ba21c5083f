import { rem } from '@mantine/core';
import type { ReactElement } from 'react';

import classes from './style.module.css';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

interface IconProps {
    /** A path from `@mdi/js`. */
    path: string;
    size?: number;
}

/** A decorative icon. The control that contains it carries the label. */
export function Icon({ path, size = 20 }: IconProps): ReactElement {
    return (
        <svg
            className={classes.icon}
            style={{ width: rem(size), height: rem(size) }}
            viewBox="0 0 24 24"
            aria-hidden
        >
            <path d={path} />
        </svg>
    );
}

export function IconTile({ path, tone = 'success' }: { path: string; tone?: Tone }): ReactElement {
    return (
        <span className={classes.iconTile} data-tone={tone}>
            <Icon path={path} size={24} />
        </span>
    );
}
