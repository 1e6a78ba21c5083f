import { mdiAlert, mdiAlertCircle, mdiCheckCircle, mdiInformation } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';

import { Icon, type Tone } from './Icon';
import classes from './style.module.css';

const TONE_ICONS: Record<Tone, string> = {
    neutral: mdiInformation,
    success: mdiCheckCircle,
    warning: mdiAlert,
    danger: mdiAlertCircle,
};

interface NoticeProps {
    tone: Tone;
    title?: string;
    action?: ReactNode;
    children?: ReactNode;
}

export function Notice({ tone, title, action, children }: NoticeProps): ReactElement {
    const isUrgent = tone === 'warning' || tone === 'danger';
    return (
        <div className={classes.notice} data-tone={tone} role={isUrgent ? 'alert' : 'status'}>
            <Icon path={TONE_ICONS[tone]} size={22} />
            <div className={classes.rowBody}>
                <div className={classes.rowText}>
                    {title && <div className={classes.noticeTitle}>{title}</div>}
                    {children && <div className={classes.noticeText}>{children}</div>}
                </div>
                {action}
            </div>
        </div>
    );
}

/** Shows a failed mutation's error, and nothing when `error` is null. */
export function ErrorNotice({
    title,
    error,
}: {
    title?: string;
    error: Error | null;
}): ReactElement | null {
    return (
        error && (
            <Notice tone="danger" title={title}>
                {error.message}
            </Notice>
        )
    );
}
