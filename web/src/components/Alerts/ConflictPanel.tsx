import { Button, Group } from '@mantine/core';
import type { ManagedAlert } from '@waypost/common';
import type { ReactElement } from 'react';

import { describeValidity, getAlertHeading } from '../../domain/alerts/describeAlert';
import { Notice, Panel, useNow } from '../ui';
import { AlertText } from './AlertText';
import { LevelBadge } from './LevelBadge';

interface ConflictPanelProps {
    currentAlert: ManagedAlert;
    onKeepDraft: () => void;
    onDiscardDraft: () => void;
}

/** Shows the version that another editor or a feed saved while the composer was open. */
export function ConflictPanel({
    currentAlert,
    onKeepDraft,
    onDiscardDraft,
}: ConflictPanelProps): ReactElement {
    const nowMs = useNow();
    return (
        <Panel
            title="The newer version"
            description={`${getAlertHeading(currentAlert)} · ${describeValidity(currentAlert, nowMs)}`}
            actions={<LevelBadge level={currentAlert.level} />}
        >
            <Notice tone="warning" title="This alert changed while you were editing">
                Your text is still in the form and has not been saved. Choose which to continue
                with.
            </Notice>
            <AlertText alert={currentAlert} />
            <Group gap="xs">
                <Button onClick={onDiscardDraft}>Use the newer version</Button>
                <Button variant="default" onClick={onKeepDraft}>
                    Keep mine
                </Button>
            </Group>
        </Panel>
    );
}
