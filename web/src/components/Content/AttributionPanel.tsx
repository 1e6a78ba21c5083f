import { Button, Group, Stack, Text, Textarea } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { attributionSchema, EDITING_PATHS, type CollectionName } from '@waypost/common';
import { useState, type ReactElement } from 'react';

import { sendRequest } from '../../api/apiClient';
import { invalidateContent, overviewQuery } from '../../api/editing.api';
import { validateForm } from '../../domain/validateForm';
import { Panel, showSuccessToast, useUnsavedChangesGuard } from '../ui';

interface AttributionFormProps {
    name: CollectionName;
    savedAttribution: string | null;
    onClose: () => void;
}

function AttributionForm({ name, savedAttribution, onClose }: AttributionFormProps): ReactElement {
    const [text, setText] = useState(savedAttribution ?? '');
    const attribution = text.trim() || null;
    const validationError = validateForm(attributionSchema.nullable(), attribution)[''];
    useUnsavedChangesGuard(attribution !== savedAttribution);
    const save = useMutation({
        mutationFn: () =>
            sendRequest(EDITING_PATHS.getAttributionPath(name), {
                method: 'PUT',
                body: { attribution, previousAttribution: savedAttribution },
            }),
        onSuccess: () => {
            showSuccessToast('Credit saved');
            onClose();
        },
        // After a conflict, this shows the other editor's credit above the form.
        onSettled: invalidateContent,
    });
    return (
        <Stack>
            <Textarea
                label="New credit"
                autosize
                autoFocus
                error={validationError ?? save.error?.message}
                value={text}
                onChange={(event) => setText(event.currentTarget.value)}
            />
            <Group gap="xs">
                <Button
                    disabled={validationError !== undefined}
                    loading={save.isPending}
                    onClick={() => save.mutate()}
                >
                    Save credit
                </Button>
                <Button variant="default" onClick={onClose}>
                    Discard
                </Button>
            </Group>
        </Stack>
    );
}

export function AttributionPanel({ name }: { name: CollectionName }): ReactElement | null {
    const [isEditing, setIsEditing] = useState(false);
    const summary = useQuery(overviewQuery).data?.collections.find((entry) => entry.name === name);
    if (!summary) {
        return null;
    }
    return (
        <Panel
            title="Source credit"
            description="Shown on the app’s About screen and maps. Public data usually requires it."
            actions={
                !isEditing && (
                    <Button variant="light" onClick={() => setIsEditing(true)}>
                        Edit credit
                    </Button>
                )
            }
        >
            <Text>{summary.attribution ?? 'None'}</Text>
            {isEditing && (
                <AttributionForm
                    name={name}
                    savedAttribution={summary.attribution}
                    onClose={() => setIsEditing(false)}
                />
            )}
        </Panel>
    );
}
