import { Button, FileButton, Text } from '@mantine/core';
import { mdiFileCheckOutline, mdiTrayArrowUp } from '@mdi/js';
import { IMPORT_FILE_EXTENSIONS, MAX_IMPORT_BYTES } from '@waypost/common';
import { useRef, type DragEvent, type ReactElement } from 'react';

import { formatCount, formatMegabytes } from '../../domain/formatText';
import { IconTile } from '../ui';
import classes from './style.module.css';

interface FileChooserProps {
    files: File[];
    onChange: (files: File[]) => void;
}

export function FileChooser({ files, onChange }: FileChooserProps): ReactElement {
    const resetInputRef = useRef<() => void>(null);
    const hasFiles = files.length > 0;

    function chooseFiles(chosenFiles: File[]): void {
        onChange(chosenFiles);
        // Without this, choosing a corrected file of the same name fires no event.
        resetInputRef.current?.();
    }

    function dropFiles(event: DragEvent): void {
        event.preventDefault();
        onChange([...event.dataTransfer.files]);
    }

    return (
        <div
            className={classes.dropArea}
            onDragOver={(event) => event.preventDefault()}
            onDrop={dropFiles}
        >
            <IconTile path={hasFiles ? mdiFileCheckOutline : mdiTrayArrowUp} />
            <div role="status">
                <Text fw={700}>
                    {hasFiles ? `${formatCount(files.length, 'file')} chosen` : 'Drop files here'}
                </Text>
                <Text c="dimmed" size="sm" lineClamp={3}>
                    {hasFiles
                        ? files.map((file) => file.name).join(', ')
                        : `CSV, GeoJSON or GPX, up to ${formatMegabytes(MAX_IMPORT_BYTES)} in total`}
                </Text>
            </div>
            <FileButton
                multiple
                accept={IMPORT_FILE_EXTENSIONS.join(',')}
                resetRef={resetInputRef}
                onChange={chooseFiles}
            >
                {(buttonProps) => (
                    <Button {...buttonProps} variant="light">
                        {hasFiles ? 'Choose other files' : 'Choose files'}
                    </Button>
                )}
            </FileButton>
        </div>
    );
}
