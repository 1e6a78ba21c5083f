import { Textarea, TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement } from 'react';

import type { FieldModel } from '../../domain/editing/fieldModel';
import { formatDateTimeInput, parseDateTimeInput } from '../../domain/formatTime';
import { getWrapperProps, type InputProps } from './inputProps';
import classes from './style.module.css';

const SHORT_INPUT_PROPS: Partial<Record<FieldModel['kind'], TextInputProps>> = {
    number: { inputMode: 'decimal' },
    phone: { type: 'tel' },
    countryCode: { autoCapitalize: 'characters' },
};

/** A string, a number, a datetime or JSON. */
export function ScalarInput(props: InputProps): ReactElement {
    const { field, value, onChange } = props;
    const text = String(value ?? '');
    const wrapperProps = getWrapperProps(props);
    const shortInputProps = SHORT_INPUT_PROPS[field.kind];

    if (field.kind === 'dateTime') {
        return (
            <TextInput
                {...wrapperProps}
                type="datetime-local"
                description={field.hint ?? 'Hong Kong time.'}
                classNames={{ wrapper: classes.shortInput }}
                value={text && formatDateTimeInput(text)}
                onChange={(event) => onChange(parseDateTimeInput(event.currentTarget.value))}
            />
        );
    }
    if (field.kind === 'json' || field.isMultiline) {
        return (
            <Textarea
                {...wrapperProps}
                autosize
                minRows={3}
                maxRows={12}
                value={text}
                onChange={(event) => onChange(event.currentTarget.value)}
            />
        );
    }
    return (
        <TextInput
            {...wrapperProps}
            {...shortInputProps}
            classNames={{ wrapper: shortInputProps && classes.shortInput }}
            value={text}
            onChange={(event) => onChange(event.currentTarget.value)}
        />
    );
}
