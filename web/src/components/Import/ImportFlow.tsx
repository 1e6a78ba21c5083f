import { Button, NativeSelect, Radio, Stack, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import {
    CYCLE_ROUTE_KINDS,
    type CollectionName,
    type CycleRouteKind,
    type ImportMode,
} from '@waypost/common';
import { useState, type ReactElement, type ReactNode } from 'react';

import { getOptionLabel } from '../../domain/editing/fieldWording';
import { Panel } from '../ui';
import { FileChooser } from './FileChooser';
import { FormatGuide } from './FormatGuide';
import { previewImport, type ImportRequest } from './import.api';
import { ImportErrors } from './ImportErrors';
import { PreviewStep } from './PreviewStep';
import classes from './style.module.css';

const ROUTE_KIND_OPTIONS = [
    { value: '', label: 'As the files state' },
    ...CYCLE_ROUTE_KINDS.map((kind) => ({ value: kind, label: getOptionLabel(kind) })),
];

interface ImportFlowProps {
    name: CollectionName;
    collectionSelect: ReactNode;
}

/** Shows the choice of files and options, and then the preview in its place. */
export function ImportFlow({ name, collectionSelect }: ImportFlowProps): ReactElement {
    const [files, setFiles] = useState<File[]>([]);
    const [mode, setMode] = useState<ImportMode>('merge');
    const [routeKind, setRouteKind] = useState<CycleRouteKind | ''>('');
    const [attribution, setAttribution] = useState('');
    const preview = useMutation({ mutationFn: previewImport });

    function createRequest(): ImportRequest {
        const options = {
            mode,
            routeKind: routeKind || undefined,
            attribution: attribution.trim(),
        };
        return { name, files, options };
    }

    function changeFiles(newFiles: File[]): void {
        setFiles(newFiles);
        preview.reset();
    }

    if (preview.isSuccess) {
        return (
            <PreviewStep
                initialRequest={preview.variables}
                initialPreview={preview.data}
                onBack={preview.reset}
            />
        );
    }
    return (
        <>
            {preview.error && <ImportErrors error={preview.error} />}
            <div className={classes.columns}>
                <Panel>
                    {collectionSelect}
                    <FileChooser files={files} onChange={changeFiles} />
                    {name === 'cycle-routes' && (
                        <NativeSelect
                            label="Kind of route"
                            data={ROUTE_KIND_OPTIONS}
                            value={routeKind}
                            onChange={({ currentTarget }) =>
                                setRouteKind(currentTarget.value as CycleRouteKind | '')
                            }
                        />
                    )}
                    <Radio.Group
                        label="Items that the files do not contain"
                        size="md"
                        value={mode}
                        onChange={(value) => setMode(value as ImportMode)}
                    >
                        <Stack gap="sm" mt={4}>
                            <Radio value="merge" label="Keep them" />
                            <Radio
                                value="replace"
                                label="Remove them"
                                description="For files that are the complete list."
                            />
                        </Stack>
                    </Radio.Group>
                    <TextInput
                        label="Source credit"
                        description="Who published the data. Leave it empty when you update the list from the same source."
                        value={attribution}
                        onChange={(event) => setAttribution(event.currentTarget.value)}
                    />
                    <Button
                        disabled={files.length === 0}
                        loading={preview.isPending}
                        onClick={() => preview.mutate(createRequest())}
                    >
                        Preview changes
                    </Button>
                </Panel>
                <FormatGuide name={name} />
            </div>
        </>
    );
}
