import { Button, Text, Title } from '@mantine/core';
import {
    mdiAlertCircle,
    mdiCheckCircle,
    mdiClockAlertOutline,
    mdiClockOutline,
    mdiPowerPlugOffOutline,
    mdiRefresh,
} from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { FEED_POLL_INTERVAL_MINUTES, type FeedHealth } from '@waypost/common';
import type { ReactElement } from 'react';

import { pollFeed } from '../../api/feeds.api';
import { formatCount } from '../../domain/formatText';
import { formatDuration } from '../../domain/formatTime';
import { Icon, IconTile, Notice, showErrorToast, StatusBadge, useNow, type Tone } from '../ui';
import { FEED_DESCRIPTIONS } from './feedDescriptions';
import classes from './style.module.css';

const STATUSES: Record<FeedHealth['status'], { label: string; tone: Tone; icon: string }> = {
    off: { label: 'Off', tone: 'neutral', icon: mdiPowerPlugOffOutline },
    waiting: { label: 'Not checked yet', tone: 'neutral', icon: mdiClockOutline },
    healthy: { label: 'Working', tone: 'success', icon: mdiCheckCircle },
    failing: { label: 'Failing', tone: 'danger', icon: mdiAlertCircle },
    overdue: { label: 'Overdue', tone: 'warning', icon: mdiClockAlertOutline },
};

function FeedProblem({ health }: { health: FeedHealth }): ReactElement | null {
    const { fallback } = FEED_DESCRIPTIONS[health.name];
    if (health.status === 'overdue') {
        return (
            <Notice tone="warning" title="The automatic checks have stopped">
                Tell the person who runs the server. {fallback}
            </Notice>
        );
    }
    if (health.status === 'failing') {
        const failures = formatCount(health.consecutiveFailureCount, 'check');
        return (
            <Notice tone="danger" title={`${failures} failed since the last good update`}>
                {fallback}
                <code className={classes.error}>{health.lastError}</code>
            </Notice>
        );
    }
    return null;
}

function FeedFacts({ health }: { health: FeedHealth }): ReactElement {
    const nowMs = useNow();
    const { lastSuccessAt, itemCount, name } = health;
    const facts = {
        'Last good update': lastSuccessAt
            ? `${formatDuration(nowMs - Date.parse(lastSuccessAt))} ago`
            : 'Never',
        'It listed':
            itemCount === null ? '—' : formatCount(itemCount, FEED_DESCRIPTIONS[name].itemName),
        Checked: `Every ${FEED_POLL_INTERVAL_MINUTES[name]} min`,
    };
    return (
        <dl className={classes.facts}>
            {Object.entries(facts).map(([label, value]) => (
                <div key={label}>
                    <dt>{label}</dt>
                    <dd>{value}</dd>
                </div>
            ))}
        </dl>
    );
}

export function FeedCard({ health }: { health: FeedHealth }): ReactElement {
    const { title, publisher, icon, fallback } = FEED_DESCRIPTIONS[health.name];
    const status = STATUSES[health.status];
    const poll = useMutation({ mutationFn: () => pollFeed(health.name), onError: showErrorToast });
    return (
        <section className={classes.card} aria-label={title}>
            <div className={classes.heading}>
                <IconTile path={icon} />
                <div className={classes.title}>
                    <Title order={2}>{title}</Title>
                    <Text c="dimmed" size="sm">
                        {publisher}
                    </Text>
                </div>
                <StatusBadge tone={status.tone} icon={status.icon}>
                    {status.label}
                </StatusBadge>
            </div>
            {health.status === 'off' ? (
                <Text c="dimmed">
                    The person who runs the server can switch this on by setting its address.{' '}
                    {fallback}
                </Text>
            ) : (
                <>
                    <FeedFacts health={health} />
                    <FeedProblem health={health} />
                    <Button
                        className={classes.pollButton}
                        variant="default"
                        leftSection={<Icon path={mdiRefresh} />}
                        loading={poll.isPending}
                        onClick={() => poll.mutate()}
                    >
                        Check now
                    </Button>
                </>
            )}
        </section>
    );
}
