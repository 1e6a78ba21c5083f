import { Button, Group, Title } from '@mantine/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { VersionedItem } from '../../api/editing.api';
import { formatValue } from '../../domain/editing/formatValue';
import type { RemoteChange } from '../../domain/editing/mergeChanges';
import { formatDateTime } from '../../domain/formatTime';
import { Notice, Panel, StatusBadge } from '../ui';
import classes from './style.module.css';

interface ChangeRowProps {
    change: RemoteChange;
    onTakeValue: (key: string, value: unknown) => void;
}

function ChangeRow({ change, onTakeValue }: ChangeRowProps): ReactElement {
    const { field, baseValue, remoteValue } = change;
    const [isTaken, setIsTaken] = useState(!change.isConflicting);

    function applyRemoteValue(): void {
        onTakeValue(field.key, remoteValue);
        setIsTaken(true);
    }

    return (
        <div role="group" aria-label={`Change to ${field.label}`}>
            <Group gap="xs">
                <Title order={3}>{field.label}</Title>
                <StatusBadge tone={isTaken ? 'success' : 'warning'}>
                    {isTaken ? 'Copied into your form' : 'Saving replaces it with yours'}
                </StatusBadge>
                {!isTaken && (
                    <Button variant="subtle" ml="auto" onClick={applyRemoteValue}>
                        Use theirs instead
                    </Button>
                )}
            </Group>
            <dl className={classes.comparison}>
                <div>
                    <dt>When you opened it</dt>
                    <dd>{formatValue(field, baseValue) || 'Empty'}</dd>
                </div>
                <div>
                    <dt>Their version</dt>
                    <dd>{formatValue(field, remoteValue) || 'Empty'}</dd>
                </div>
            </dl>
        </div>
    );
}

interface ConflictPanelProps extends Pick<ChangeRowProps, 'onTakeValue'> {
    latest: VersionedItem;
    changes: RemoteChange[];
}

export function ConflictPanel({ latest, changes, onTakeValue }: ConflictPanelProps): ReactElement {
    const panelRef = useRef<HTMLDivElement>(null);
    useEffect(() => {
        panelRef.current?.scrollIntoView();
    }, []);
    return (
        <div ref={panelRef} className={classes.conflict}>
            <Panel>
                <Notice tone="warning" title="Not saved yet: this changed while you were editing">
                    {latest.editedBy ?? 'An import'} changed it on{' '}
                    {formatDateTime(latest.updatedAt)}. What you typed is still in the form. Check
                    the changes, then try again.
                </Notice>
                {changes.map((change) => (
                    <ChangeRow key={change.field.key} change={change} onTakeValue={onTakeValue} />
                ))}
            </Panel>
        </div>
    );
}
