import { NativeSelect, Text } from '@mantine/core';
import {
    convertToCoordinate,
    getPathLines,
    type Path,
    type StoredTerrainFeature,
} from '@waypost/common';
import { useState, type ReactElement } from 'react';

import { createPath, createPosition, type Lines } from '../../domain/editing/editLines';
import type { FieldModel } from '../../domain/editing/fieldModel';
import { formatPath } from '../../domain/editing/formatValue';
import { LineEditor } from '../Map/LineEditor';
import { PointPicker } from '../Map/PointPicker';
import { FieldGroup } from './FieldGroup';
import { getWrapperProps, type InputProps } from './inputProps';

export type TerrainGeometry = StoredTerrainFeature['geometry'];

const SHAPE_OPTIONS = [
    { value: 'Polygon', label: 'Area' },
    { value: 'Point', label: 'Point, for a peak' },
];

export function PathInput(props: InputProps<FieldModel, Path | null>): ReactElement {
    const { field, value, onChange } = props;
    const lines = value ? getPathLines(value) : [];
    const { error } = getWrapperProps(props);
    const isIncomplete = lines.length === 0 || lines.some(({ length }) => length < 2);
    return (
        <FieldGroup
            label={field.label}
            error={error && isIncomplete ? 'Give each section at least two points' : error}
        >
            <LineEditor lines={lines} onChange={(newLines) => onChange(createPath(newLines))} />
            {value && <Text fw={700}>{formatPath(value)}</Text>}
        </FieldGroup>
    );
}

/** A GeoJSON ring repeats its first position at its end. */
function createPolygon(openRings: Lines): TerrainGeometry | null {
    const coordinates = openRings.map((ring) => [...ring, ...ring.slice(0, 1)]);
    return coordinates.length > 0 ? { type: 'Polygon', coordinates } : null;
}

export function GeometryInput(props: InputProps<FieldModel, TerrainGeometry | null>): ReactElement {
    const { field, value, onChange } = props;
    const [shapeType, setShapeType] = useState<string>(value?.type ?? 'Polygon');
    const rings = value?.type === 'Polygon' ? value.coordinates : [];
    return (
        <FieldGroup label={field.label} error={getWrapperProps(props).error}>
            <NativeSelect
                aria-label="Kind of shape"
                data={SHAPE_OPTIONS}
                value={shapeType}
                onChange={(event) => setShapeType(event.currentTarget.value)}
            />
            {shapeType === 'Point' ? (
                <PointPicker
                    value={value?.type === 'Point' ? convertToCoordinate(value.coordinates) : null}
                    onChange={(point) =>
                        onChange({ type: 'Point', coordinates: createPosition(point) })
                    }
                />
            ) : (
                <LineEditor
                    lines={rings.map((ring) => ring.slice(0, -1))}
                    isClosed
                    onChange={(openRings) => onChange(createPolygon(openRings))}
                />
            )}
        </FieldGroup>
    );
}
