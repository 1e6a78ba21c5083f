import type { FieldModel } from '../../domain/editing/fieldModel';
import type { FieldErrors } from '../../domain/validateForm';

export interface InputProps<Model extends FieldModel = FieldModel, Value = unknown> {
    field: Model;
    /** The dotted path of the field in the item, which is its key in `errors`. */
    path: string;
    value: Value;
    errors: FieldErrors;
    onChange: (value: unknown) => void;
    /** Changes any field of the item, such as one inside this field. */
    onChangeAt: (path: string, value: unknown) => void;
}

export interface FieldInputProps extends Omit<InputProps, 'onChange'> {
    /** Replaces the label of `field`. */
    label?: string;
}

export interface WrapperProps {
    label: string;
    description?: string;
    error?: string;
    withAsterisk: boolean;
}

/** The label, hint and error of an input that has no fields inside it. */
export function getWrapperProps({ field, path, errors }: InputProps): WrapperProps {
    const [, error] =
        Object.entries(errors).find(([errorPath]) => `${errorPath}.`.startsWith(`${path}.`)) ?? [];
    return { label: field.label, description: field.hint, error, withAsterisk: field.isRequired };
}
