import { Button, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import {
    borderMinutesUpdateSchema,
    EDITING_PATHS,
    localizeText,
    type StoredControlPoint,
    type WaitBand,
} from '@waypost/common';
import { useState, type FormEvent, type ReactElement } from 'react';

import { hasStatus, sendRequest } from '../../api/apiClient';
import { invalidateContent } from '../../api/editing.api';
import { getOptionLabel } from '../../domain/editing/fieldWording';
import { parseNumberInput } from '../../domain/editing/formValues';
import { formatCount } from '../../domain/formatText';
import { formatDateTime } from '../../domain/formatTime';
import { validateForm } from '../../domain/validateForm';
import { ActionBar, Notice, Row, RowList, showSuccessToast, useUnsavedChangesGuard } from '../ui';
import classes from './style.module.css';

const DIRECTIONS = [
    { key: 'arrivalMinutes', label: 'Arrival' },
    { key: 'departureMinutes', label: 'Departure' },
] as const;

/** The text of the inputs by control point id. */
type TypedMinutes = Record<string, Partial<Record<(typeof DIRECTIONS)[number]['key'], string>>>;

function formatWait(minutes: number | null, band: WaitBand | null): string {
    if (minutes !== null) {
        return `${minutes} min`;
    }
    return band ? getOptionLabel(band).toLowerCase() : 'unknown';
}

function describeLastReport(point: StoredControlPoint): string {
    if (point.updatedAt === null) {
        return 'Never reported';
    }
    const arrival = formatWait(point.arrivalMinutes, point.arrivalBand);
    const departure = formatWait(point.departureMinutes, point.departureBand);
    return `Arrival ${arrival} · Departure ${departure} · ${formatDateTime(point.updatedAt)}`;
}

interface BorderWaitsFormProps {
    controlPoints: StoredControlPoint[];
}

export function BorderWaitsForm({ controlPoints }: BorderWaitsFormProps): ReactElement {
    const [typed, setTyped] = useState<TypedMinutes>({});
    const reports = controlPoints
        .map(({ id, updatedAt }) => ({
            id,
            arrivalMinutes: parseNumberInput(typed[id]?.arrivalMinutes),
            departureMinutes: parseNumberInput(typed[id]?.departureMinutes),
            previousUpdatedAt: updatedAt,
        }))
        .filter((report) => report.arrivalMinutes !== null || report.departureMinutes !== null);
    const body = { controlPoints: reports };
    const errors = validateForm(borderMinutesUpdateSchema, body);
    const isValid = Object.keys(errors).length === 0;
    useUnsavedChangesGuard(reports.length > 0);

    const publish = useMutation({
        mutationFn: () => sendRequest(EDITING_PATHS.borderMinutes, { method: 'PUT', body }),
        onSuccess: () => {
            setTyped({});
            showSuccessToast('Waiting times published');
        },
        onSettled: invalidateContent,
    });

    function submitForm(event: FormEvent): void {
        event.preventDefault();
        publish.mutate();
    }

    function renderInputs({ id, name }: StoredControlPoint): ReactElement[] {
        const reportIndex = reports.findIndex((report) => report.id === id);
        return DIRECTIONS.map(({ key, label }) => (
            <TextInput
                key={key}
                className={classes.minutes}
                label={label}
                aria-label={`${label} minutes at ${localizeText(name, 'en')}`}
                inputMode="numeric"
                rightSection="min"
                rightSectionPointerEvents="none"
                readOnly={publish.isPending}
                error={errors[`controlPoints.${reportIndex}.${key}`]}
                value={typed[id]?.[key] ?? ''}
                onChange={({ currentTarget }) =>
                    setTyped({ ...typed, [id]: { ...typed[id], [key]: currentTarget.value } })
                }
            />
        ));
    }

    const failureNotice = publish.error && (
        <Notice tone="danger" title="Nothing was published">
            {publish.error.message}
            {hasStatus(publish.error, 409) &&
                '. The list now shows that report. Publish again to replace it.'}
        </Notice>
    );
    return (
        <form className={classes.form} noValidate autoComplete="off" onSubmit={submitForm}>
            <RowList label="Control points">
                {controlPoints.map((point) => (
                    <Row
                        key={point.id}
                        title={localizeText(point.name, 'en')}
                        description={describeLastReport(point)}
                        trailing={<div className={classes.inputs}>{renderInputs(point)}</div>}
                    />
                ))}
            </RowList>
            <ActionBar
                status={`${formatCount(reports.length, 'control point')} filled in`}
                error={reports.length > 0 && !isValid && 'Correct the marked minutes'}
                notice={failureNotice}
            >
                <Button type="submit" disabled={!isValid} loading={publish.isPending}>
                    Publish
                </Button>
            </ActionBar>
        </form>
    );
}
