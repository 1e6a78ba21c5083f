import { Button, Group, Text, Title } from '@mantine/core';
import { mdiDownload, mdiHelpCircleOutline, mdiMapOutline, mdiTimerOffOutline } from '@mdi/js';
import { serializeGpx, type RescueSession } from '@waypost/common';
import { useState, type ReactElement } from 'react';

import { formatCount } from '../../domain/formatText';
import { formatDateTime, formatDateTimeInput } from '../../domain/formatTime';
import { calculateSessionAges, splitRouteAtGaps } from '../../domain/rescue';
import { downloadFile, Icon, StatusBadge } from '../ui';
import { LastPosition } from './LastPosition';
import { SessionFacts } from './SessionFacts';
import { SessionMap } from './SessionMap';
import { SessionWarnings } from './SessionWarnings';
import classes from './style.module.css';
import { usePlannedPath } from './usePlannedPath';

/** A map is costly to draw, so those of further sessions open on request. */
const OPEN_MAP_COUNT = 3;

/** Neither the file nor its name holds the phone number. */
function downloadGpx({ points, startedAt }: RescueSession): void {
    const trackName = `Waypost tracking from ${formatDateTime(startedAt)}`;
    const fileName = `waypost-route-${formatDateTimeInput(startedAt).replace(/[T:]/g, '-')}.gpx`;
    const gpx = serializeGpx(trackName, splitRouteAtGaps(points));
    downloadFile(new File([gpx], fileName, { type: 'application/gpx+xml' }));
}

interface SessionCardProps {
    session: RescueSession;
    index: number;
    serverNowMs: number;
    isOutdated: boolean;
}

export function SessionCard({
    session,
    index,
    serverNowMs,
    isOutdated,
}: SessionCardProps): ReactElement {
    const [isMapOpen, setIsMapOpen] = useState(index < OPEN_MAP_COUNT);
    const plannedPath = usePlannedPath(session.tripPlan?.trailId);
    const ages = calculateSessionAges(session, serverNowMs);
    const title = `Session ${index + 1}`;
    const isExpired = session.state === 'expired';
    return (
        <article className={classes.session} aria-label={title}>
            <Group justify="space-between" gap="xs">
                <div>
                    <Group gap="xs">
                        <Title order={2}>{title}</Title>
                        <StatusBadge icon={mdiHelpCircleOutline}>Unverified number</StatusBadge>
                        {isExpired && (
                            <StatusBadge tone="warning" icon={mdiTimerOffOutline}>
                                Expired
                            </StatusBadge>
                        )}
                    </Group>
                    <Text c="dimmed" size="sm">
                        Started {formatDateTime(session.startedAt)} ·{' '}
                        {formatCount(session.points.length, 'position')} · Kept until{' '}
                        {formatDateTime(session.retainedUntil)}
                    </Text>
                </div>
                <Button
                    variant="light"
                    leftSection={<Icon path={mdiDownload} />}
                    disabled={session.points.length === 0}
                    onClick={() => downloadGpx(session)}
                >
                    Download GPX
                </Button>
            </Group>
            <SessionWarnings session={session} ages={ages} isOutdated={isOutdated} />
            <div className={classes.sessionBody}>
                <LastPosition point={session.points.at(-1)} ages={ages} />
                <div className={classes.mapColumn}>
                    {isMapOpen ? (
                        <SessionMap points={session.points} plannedPath={plannedPath} />
                    ) : (
                        <Button
                            variant="default"
                            leftSection={<Icon path={mdiMapOutline} />}
                            onClick={() => setIsMapOpen(true)}
                        >
                            Show map
                        </Button>
                    )}
                </div>
                <SessionFacts session={session} ages={ages} plannedPath={plannedPath} />
            </div>
        </article>
    );
}
