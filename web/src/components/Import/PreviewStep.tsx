import { Button, Checkbox } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ImportPreview } from '@waypost/common';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';

import { hasStatus } from '../../api/apiClient';
import { invalidateContent } from '../../api/editing.api';
import { COLLECTION_INFO } from '../../domain/editing/collectionInfo';
import { formatCount } from '../../domain/formatText';
import { ActionBar, ErrorNotice, Notice, showSuccessToast } from '../ui';
import { commitImport, previewImport, type ImportRequest } from './import.api';
import { PreviewDetails } from './PreviewDetails';

interface PreviewStepProps {
    initialRequest: ImportRequest;
    initialPreview: ImportPreview;
    onBack: () => void;
}

function countChanges({ added, changed, removed }: ImportPreview): number {
    return added.length + changed.length + removed.length;
}

export function PreviewStep({
    initialRequest,
    initialPreview,
    onBack,
}: PreviewStepProps): ReactElement {
    const navigate = useNavigate();
    // Set together, so that what is imported is always what is shown.
    const [{ request, preview }, setShown] = useState({
        request: initialRequest,
        preview: initialPreview,
    });
    const [isLargeRemovalConfirmed, setIsLargeRemovalConfirmed] = useState(false);
    const { shouldOverwriteEdits = false } = request.options;

    const refresh = useMutation({
        mutationFn: previewImport,
        onSuccess: (newPreview, newRequest) => {
            setShown({ request: newRequest, preview: newPreview });
            setIsLargeRemovalConfirmed(false);
        },
    });
    const commit = useMutation({
        mutationFn: () => commitImport(addOptions({ isLargeRemovalConfirmed }), preview.digest),
        onSuccess: (result) => {
            showSuccessToast(`Imported ${formatCount(countChanges(result), 'change')}`);
            void invalidateContent();
            void navigate(`/content/${request.name}`);
        },
        onError: (error) => hasStatus(error, 409) && refresh.mutate(request),
    });

    function addOptions(options: ImportRequest['options']): ImportRequest {
        return { ...request, options: { ...request.options, ...options } };
    }

    const changeCount = countChanges(preview);
    const hasEffect = changeCount > 0 || Boolean(request.options.attribution);
    const isBlocked = preview.isLargeRemoval && !isLargeRemovalConfirmed;
    return (
        <>
            {preview.isLargeRemoval && (
                <Notice
                    tone="danger"
                    title={`This removes ${formatCount(preview.removed.length, 'item')}`}
                >
                    That is a large part of the list. Check that no rows or files are missing.
                    <Checkbox
                        mt="xs"
                        label="The files are complete. Remove these items."
                        checked={isLargeRemovalConfirmed}
                        onChange={(event) =>
                            setIsLargeRemovalConfirmed(event.currentTarget.checked)
                        }
                    />
                </Notice>
            )}
            {(preview.kept.length > 0 || shouldOverwriteEdits) && (
                <Notice tone="warning" title="The files differ from what editors entered">
                    <Checkbox
                        mt="xs"
                        label="Overwrite the editors’ changes"
                        disabled={refresh.isPending}
                        checked={shouldOverwriteEdits}
                        onChange={() =>
                            refresh.mutate(
                                addOptions({ shouldOverwriteEdits: !shouldOverwriteEdits }),
                            )
                        }
                    />
                </Notice>
            )}
            <PreviewDetails preview={preview} files={request.files} />
            <ActionBar
                status={
                    hasEffect
                        ? `${formatCount(changeCount, 'change')} to ${COLLECTION_INFO[request.name].title}`
                        : 'There is nothing to change'
                }
                error={isBlocked && 'Confirm the removal first'}
                notice={
                    <ErrorNotice
                        title="Nothing was imported"
                        error={refresh.error ?? commit.error}
                    />
                }
            >
                <Button variant="default" onClick={onBack}>
                    Back
                </Button>
                <Button
                    disabled={!hasEffect || isBlocked}
                    loading={commit.isPending || refresh.isPending}
                    onClick={() => commit.mutate()}
                >
                    Import
                </Button>
            </ActionBar>
        </>
    );
}
