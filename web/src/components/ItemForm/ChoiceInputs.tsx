import { Checkbox, Group, MultiSelect, NativeSelect } from '@mantine/core';
import { MAX_ITEM_PAGE_SIZE, type CollectionName } from '@waypost/common';
import type { ReactElement } from 'react';

import { useItemPage } from '../../api/editing.api';
import { getOptionLabel } from '../../domain/editing/fieldWording';
import { getItemTitle } from '../../domain/editing/formatValue';
import { getWrapperProps, type InputProps } from './inputProps';
import classes from './style.module.css';

const BOOLEAN_OPTIONS = [
    { value: '', label: 'Not known' },
    { value: 'true', label: 'Yes' },
    { value: 'false', label: 'No' },
];

/** A checkbox, or three options where the value may be unknown. */
export function BooleanInput(props: InputProps): ReactElement {
    const { field, value, onChange } = props;
    const { withAsterisk, ...wrapperProps } = getWrapperProps(props);
    if (field.isRequired) {
        return (
            <Checkbox
                {...wrapperProps}
                checked={value === true}
                onChange={(event) => onChange(event.currentTarget.checked)}
            />
        );
    }
    return (
        <NativeSelect
            {...wrapperProps}
            classNames={{ wrapper: classes.shortInput }}
            data={BOOLEAN_OPTIONS}
            value={String(value ?? '')}
            onChange={({ currentTarget }) =>
                onChange(currentTarget.value === '' ? null : currentTarget.value === 'true')
            }
        />
    );
}

export function EnumInput({ options, ...props }: InputProps & { options: string[] }): ReactElement {
    return (
        <NativeSelect
            {...getWrapperProps(props)}
            classNames={{ wrapper: classes.shortInput }}
            data={[
                { value: '', label: props.field.isRequired ? 'Choose…' : 'None' },
                ...options.map((option) => ({ value: option, label: getOptionLabel(option) })),
            ]}
            value={String(props.value ?? '')}
            onChange={(event) => props.onChange(event.currentTarget.value)}
        />
    );
}

export function EnumListInput({
    options,
    ...props
}: InputProps & { options: string[] }): ReactElement {
    return (
        <Checkbox.Group
            {...getWrapperProps(props)}
            withAsterisk={false}
            size="md"
            value={props.value as string[]}
            onChange={props.onChange}
        >
            <Group my="xs" gap="lg">
                {options.map((option) => (
                    <Checkbox key={option} value={option} label={getOptionLabel(option)} />
                ))}
            </Group>
        </Checkbox.Group>
    );
}

/** Chooses items of a collection by name, and stores their ids. */
export function ReferencesInput({
    collection,
    ...props
}: InputProps & { collection: CollectionName }): ReactElement {
    const query = useItemPage(collection, { limit: MAX_ITEM_PAGE_SIZE });
    return (
        <MultiSelect
            {...getWrapperProps(props)}
            withAsterisk={false}
            searchable
            hidePickedOptions
            placeholder="Search"
            nothingFoundMessage={query.error?.message ?? 'Nothing found'}
            data={query.data?.items.map(({ item }) => ({
                value: item.id,
                label: getItemTitle(collection, item),
            }))}
            value={props.value as string[]}
            onChange={props.onChange}
        />
    );
}
