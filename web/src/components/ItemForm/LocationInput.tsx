import { Button, Group, TextInput } from '@mantine/core';
import { latitudeSchema, longitudeSchema } from '@waypost/common';
import type { ReactElement } from 'react';
import { z } from 'zod';

import type { FieldModel } from '../../domain/editing/fieldModel';
import { getFieldWording } from '../../domain/editing/fieldWording';
import { parseNumberInput, type LocationValue } from '../../domain/editing/formValues';
import { PointPicker } from '../Map/PointPicker';
import { FieldGrid } from '../ui';
import { FieldGroup } from './FieldGroup';
import type { InputProps } from './inputProps';

const coordinateSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
const AXES = ['lat', 'lng'] as const;

export function LocationInput({
    field,
    path,
    value,
    errors,
    onChange,
}: InputProps<FieldModel, LocationValue>): ReactElement {
    const pathPrefix = path.slice(0, -field.key.length);
    const { data: coordinate = null } = coordinateSchema.safeParse({
        lat: parseNumberInput(value.lat),
        lng: parseNumberInput(value.lng),
    });
    return (
        <FieldGroup label={field.label} hint="Click the map, drag the pin, or type the degrees.">
            <PointPicker value={coordinate} onChange={onChange} />
            <FieldGrid>
                {AXES.map((axis) => (
                    <TextInput
                        key={axis}
                        label={getFieldWording(axis).label}
                        withAsterisk={field.isRequired}
                        error={errors[pathPrefix + axis]}
                        value={String(value[axis] ?? '')}
                        onChange={(event) =>
                            onChange({ ...value, [axis]: event.currentTarget.value })
                        }
                    />
                ))}
            </FieldGrid>
            {!field.isRequired && coordinate && (
                <Group>
                    <Button variant="subtle" onClick={() => onChange({ lat: null, lng: null })}>
                        Clear the location
                    </Button>
                </Group>
            )}
        </FieldGroup>
    );
}
