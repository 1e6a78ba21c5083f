import { Button, Stack } from '@mantine/core';
import { mdiContentSaveOutline, mdiSend } from '@mdi/js';
import type { ManagedAlert } from '@waypost/common';
import type { ReactElement } from 'react';

import { getAlertHeading } from '../../domain/alerts/describeAlert';
import { ErrorNotice, Icon, LocalizedTextInput, Notice, PageHeader, Panel } from '../ui';
import { getAlertRoute } from './alertTypes';
import { LevelField, TypeField } from './ClassificationFields';
import { ConflictPanel } from './ConflictPanel';
import { DestinationFields } from './DestinationFields';
import { ExpiryField } from './ExpiryField';
import { FeedNotice } from './FeedNotice';
import { NotificationPreview } from './NotificationPreview';
import { RecipientSummary } from './RecipientSummary';
import classes from './style.module.css';
import { useComposer, type Composer } from './useComposer';

function PublishPanel({ composer }: { composer: Composer }): ReactElement {
    const { form, draft, shouldNotify, conflictingAlert, save } = composer;
    return (
        <Panel title="Preview">
            <NotificationPreview draft={draft} />
            <RecipientSummary type={draft.type} shouldNotify={shouldNotify} />
            {Object.keys(form.errors).length > 0 && (
                <Notice tone="danger">Check the fields marked in red.</Notice>
            )}
            {conflictingAlert ? (
                <Notice tone="warning">
                    This alert changed. Choose a version at the top of the page.
                </Notice>
            ) : (
                <ErrorNotice title="Not saved" error={save.error} />
            )}
            <Button
                color={draft.type === 'emergency' && shouldNotify ? 'red' : undefined}
                leftSection={<Icon path={shouldNotify ? mdiSend : mdiContentSaveOutline} />}
                loading={save.isPending}
                disabled={conflictingAlert !== null}
                onClick={composer.submitForm}
            >
                {shouldNotify ? 'Publish' : 'Save changes'}
            </Button>
        </Panel>
    );
}

/** Writes a new alert, or edits `alert`. */
export function ComposerPage({ alert }: { alert: ManagedAlert | null }): ReactElement {
    const composer = useComposer(alert);
    const { form, conflictingAlert, resolveConflict } = composer;
    const isTravel = form.values.type === 'travel';
    return (
        <>
            <PageHeader
                title={alert ? 'Edit alert' : 'New alert'}
                back={
                    alert
                        ? { to: getAlertRoute(alert), label: getAlertHeading(alert) }
                        : { to: '/alerts', label: 'Alerts' }
                }
            />
            {alert && <FeedNotice alert={alert} />}
            {conflictingAlert && (
                <ConflictPanel
                    currentAlert={conflictingAlert}
                    onKeepDraft={() => resolveConflict('keepDraft')}
                    onDiscardDraft={() => resolveConflict('discardDraft')}
                />
            )}
            {/* Not a form element: Enter in a field would publish the alert. */}
            <div className={classes.columns}>
                <Stack>
                    <Panel>
                        {alert === null && <TypeField form={form} />}
                        <LevelField form={form} />
                        {isTravel && <DestinationFields form={form} />}
                    </Panel>
                    <Panel
                        title="Text"
                        description="One language is enough to publish. You can add the others later."
                    >
                        <LocalizedTextInput
                            label="Title"
                            isRequired
                            {...form.getInputProps('title')}
                        />
                        <LocalizedTextInput
                            label="Message"
                            description={
                                isTravel
                                    ? 'Write one piece of advice on each line.'
                                    : 'Say what happened, where, and what people should do.'
                            }
                            isRequired
                            isMultiline
                            {...form.getInputProps('body')}
                        />
                    </Panel>
                    <Panel>
                        <ExpiryField form={form} />
                    </Panel>
                </Stack>
                <div className={classes.sidePanel}>
                    <PublishPanel composer={composer} />
                </div>
            </div>
        </>
    );
}
