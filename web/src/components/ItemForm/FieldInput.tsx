import { Button, Group, Stack } from '@mantine/core';
import type { LocalizedText, Path } from '@waypost/common';
import { memo, type ReactElement } from 'react';

import type { FieldModel, FieldModelOf } from '../../domain/editing/fieldModel';
import {
    createFormValues,
    type FormValues,
    type LocationValue,
} from '../../domain/editing/formValues';
import type { FieldErrors } from '../../domain/validateForm';
import { LocalizedTextInput } from '../ui';
import { BooleanInput, EnumInput, EnumListInput, ReferencesInput } from './ChoiceInputs';
import { FieldGroup } from './FieldGroup';
import { GeometryInput, PathInput, type TerrainGeometry } from './GeometryInputs';
import { getWrapperProps, type FieldInputProps, type InputProps } from './inputProps';
import { ListInput } from './ListInput';
import { LocationInput } from './LocationInput';
import { PhotoInput } from './PhotoInput';
import { ScalarInput } from './ScalarInput';

interface FieldListProps {
    fields: FieldModel[];
    /** Empty at the top level of an item; otherwise it ends with a dot. */
    pathPrefix?: string;
    values: FormValues;
    errors: FieldErrors;
    onChangeAt: FieldInputProps['onChangeAt'];
}

export function FieldList({
    fields,
    pathPrefix = '',
    values,
    errors,
    onChangeAt,
}: FieldListProps): ReactElement {
    return (
        <Stack gap="lg">
            {fields.map((field) => (
                <FieldInput
                    key={field.key}
                    field={field}
                    path={pathPrefix + field.key}
                    value={values[field.key]}
                    errors={errors}
                    onChangeAt={onChangeAt}
                />
            ))}
        </Stack>
    );
}

function ObjectInput(props: InputProps<FieldModelOf<'object'>, FormValues | null>): ReactElement {
    const { field, path, value, errors, onChange, onChangeAt } = props;
    const name = field.label.toLowerCase();
    return (
        <FieldGroup label={field.label} hint={field.hint} error={errors[path]}>
            {value && (
                <FieldList
                    fields={field.fields}
                    pathPrefix={`${path}.`}
                    values={value}
                    errors={errors}
                    onChangeAt={onChangeAt}
                />
            )}
            {!field.isRequired && (
                <Group>
                    <Button
                        variant="light"
                        onClick={() => onChange(value ? null : createFormValues(field.fields, {}))}
                    >
                        {value ? `Remove ${name}` : `Add ${name}`}
                    </Button>
                </Group>
            )}
        </FieldGroup>
    );
}

/** The input that suits a field's kind. `createFormValue` guarantees the type of each value. */
function InputOfKind(props: InputProps): ReactElement {
    const { field, value, onChange } = props;
    switch (field.kind) {
        case 'text': {
            const { withAsterisk, ...wrapperProps } = getWrapperProps(props);
            return (
                <LocalizedTextInput
                    {...wrapperProps}
                    isRequired={withAsterisk}
                    isMultiline={field.isMultiline}
                    value={value as LocalizedText | null}
                    onChange={onChange}
                />
            );
        }
        case 'boolean':
            return <BooleanInput {...props} />;
        case 'enum':
            return <EnumInput {...props} options={field.options} />;
        case 'enumList':
            return <EnumListInput {...props} options={field.options} />;
        case 'references':
            return <ReferencesInput {...props} collection={field.collection} />;
        case 'photo':
            return <PhotoInput {...props} value={value as string | null} />;
        case 'location':
            return <LocationInput {...props} value={value as LocationValue} />;
        case 'path':
            return <PathInput {...props} value={value as Path | null} />;
        case 'geometry':
            return <GeometryInput {...props} value={value as TerrainGeometry | null} />;
        case 'object':
            return <ObjectInput {...props} field={field} value={value as FormValues | null} />;
        case 'list':
            return (
                <ListInput
                    {...props}
                    field={field}
                    value={value as unknown[]}
                    EntryInput={FieldInput}
                />
            );
        default:
            return <ScalarInput {...props} />;
    }
}

/** Memoized, because a long form has hundreds of inputs and a key press changes one. */
const FieldInput = memo(function FieldInput({
    label,
    field,
    ...props
}: FieldInputProps): ReactElement {
    return (
        <InputOfKind
            {...props}
            field={label ? { ...field, label } : field}
            onChange={(value) => props.onChangeAt(props.path, value)}
        />
    );
});
