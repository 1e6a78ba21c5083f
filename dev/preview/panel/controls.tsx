import type { ReactElement } from 'react';

import type { PreviewPhone } from '../previewPhone';

export interface ControlsProps {
    phone: PreviewPhone;
}

interface SelectProps<Value> {
    label: string;
    value: Value;
    options: readonly Value[];
    onChange: (value: Value) => void;
}

export function Select<Value extends string | number>({
    label,
    value,
    options,
    onChange,
}: SelectProps<Value>): ReactElement {
    return (
        <label>
            {label}
            <select
                value={value}
                onChange={({ target }) => onChange(options[target.selectedIndex] ?? value)}
            >
                {options.map((option) => (
                    <option key={option}>{option}</option>
                ))}
            </select>
        </label>
    );
}

interface CheckboxProps {
    label: string;
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactElement {
    return (
        <label>
            {label}
            <input
                type="checkbox"
                checked={isChecked}
                onChange={({ target }) => onChange(target.checked)}
            />
        </label>
    );
}
