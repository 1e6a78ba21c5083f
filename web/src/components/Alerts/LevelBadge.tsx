import { mdiAlert, mdiAlertCircle, mdiAlertOctagon } from '@mdi/js';
import type { AlertLevel } from '@waypost/common';
import type { ReactElement } from 'react';

import { capitalizeText } from '../../domain/formatText';
import { Icon } from '../ui';
import classes from './style.module.css';

const LEVEL_ICONS = { amber: mdiAlertCircle, red: mdiAlert, black: mdiAlertOctagon };

export function LevelBadge({ level }: { level: AlertLevel }): ReactElement | null {
    if (level === 'none') {
        return null;
    }
    return (
        <span className={classes.levelBadge} data-level={level}>
            <Icon path={LEVEL_ICONS[level]} size={16} />
            {capitalizeText(level)}
        </span>
    );
}
