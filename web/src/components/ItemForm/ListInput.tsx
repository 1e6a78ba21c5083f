import { ActionIcon, Button, Group } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import type { ComponentType, ReactElement } from 'react';

import type { FieldModelOf } from '../../domain/editing/fieldModel';
import { formatValue } from '../../domain/editing/formatValue';
import { createFormValue } from '../../domain/editing/formValues';
import { confirmAction, Icon } from '../ui';
import { FieldGroup } from './FieldGroup';
import type { FieldInputProps, InputProps } from './inputProps';
import classes from './style.module.css';

interface ListInputProps extends InputProps<FieldModelOf<'list'>, unknown[]> {
    EntryInput: ComponentType<FieldInputProps>;
}

export function ListInput({
    field,
    path,
    value: entries,
    errors,
    onChange,
    onChangeAt,
    EntryInput,
}: ListInputProps): ReactElement {
    const entryName = field.entry.label.toLowerCase();

    function swapWithNext(index: number): void {
        onChange(entries.toSpliced(index, 2, entries[index + 1], entries[index]));
    }

    async function removeEntry(index: number): Promise<void> {
        const isConfirmed =
            formatValue(field.entry, entries[index]) === '' ||
            (await confirmAction({
                title: `Remove ${entryName} ${index + 1}?`,
                message: 'What it contains is discarded.',
                confirmLabel: 'Remove',
                isDestructive: true,
            }));
        if (isConfirmed) {
            onChange(entries.toSpliced(index, 1));
        }
    }

    return (
        <FieldGroup label={field.label} hint={field.hint} error={errors[path]}>
            {entries.map((entry, index) => (
                <div key={index} className={classes.entry}>
                    <EntryInput
                        field={field.entry}
                        label={`${field.entry.label} ${index + 1}`}
                        path={`${path}.${index}`}
                        value={entry}
                        errors={errors}
                        onChangeAt={onChangeAt}
                    />
                    <div className={classes.entryActions}>
                        <ActionIcon
                            aria-label={`Move ${entryName} ${index + 1} up`}
                            disabled={index === 0}
                            onClick={() => swapWithNext(index - 1)}
                        >
                            <Icon path={mdiArrowUp} />
                        </ActionIcon>
                        <ActionIcon
                            aria-label={`Move ${entryName} ${index + 1} down`}
                            disabled={index === entries.length - 1}
                            onClick={() => swapWithNext(index)}
                        >
                            <Icon path={mdiArrowDown} />
                        </ActionIcon>
                        <ActionIcon
                            aria-label={`Remove ${entryName} ${index + 1}`}
                            color="red"
                            onClick={() => removeEntry(index)}
                        >
                            <Icon path={mdiTrashCanOutline} />
                        </ActionIcon>
                    </div>
                </div>
            ))}
            <Group>
                <Button
                    variant="light"
                    leftSection={<Icon path={mdiPlus} />}
                    onClick={() => onChange([...entries, createFormValue(field.entry)])}
                >
                    Add {entryName}
                </Button>
            </Group>
        </FieldGroup>
    );
}
