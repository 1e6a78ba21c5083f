import { Button, FileButton, Group } from '@mantine/core';
import { mdiImagePlusOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import {
    EDITING_PATHS,
    MAX_PHOTO_BYTES,
    uploadedPhotoSchema,
    type UploadedPhoto,
} from '@waypost/common';
import { useRef, type ReactElement } from 'react';

import { uploadFiles } from '../../api/uploadFiles';
import type { FieldModel } from '../../domain/editing/fieldModel';
import { Icon } from '../ui';
import { FieldGroup } from './FieldGroup';
import type { InputProps } from './inputProps';
import classes from './style.module.css';

/** The form does not save while a mutation with this key is pending. */
export const PHOTO_MUTATION_KEY = ['photo'];

function uploadPhoto(file: File): Promise<UploadedPhoto> {
    return uploadFiles(EDITING_PATHS.photos, uploadedPhotoSchema, {
        files: [file],
        maxBytes: MAX_PHOTO_BYTES,
    });
}

export function PhotoInput({
    field,
    path,
    value,
    errors,
    onChange,
}: InputProps<FieldModel, string | null>): ReactElement {
    const resetFileRef = useRef<() => void>(null);
    const upload = useMutation({
        mutationKey: PHOTO_MUTATION_KEY,
        mutationFn: uploadPhoto,
        onSuccess: ({ photoUrl }) => onChange(photoUrl),
        onSettled: () => resetFileRef.current?.(),
    });
    return (
        <FieldGroup
            label={field.label}
            hint={field.hint}
            error={upload.error?.message ?? errors[path]}
        >
            {value && <img className={classes.photo} src={value} alt="Uploaded photograph" />}
            <Group gap="xs">
                <FileButton
                    accept="image/jpeg,image/png,image/webp"
                    resetRef={resetFileRef}
                    onChange={(file) => file && upload.mutate(file)}
                >
                    {(buttonProps) => (
                        <Button
                            {...buttonProps}
                            variant="light"
                            leftSection={<Icon path={mdiImagePlusOutline} />}
                            loading={upload.isPending}
                        >
                            {value ? 'Replace photograph' : 'Upload photograph'}
                        </Button>
                    )}
                </FileButton>
                {value && (
                    <Button variant="subtle" color="red" onClick={() => onChange(null)}>
                        Remove photograph
                    </Button>
                )}
            </Group>
        </FieldGroup>
    );
}
