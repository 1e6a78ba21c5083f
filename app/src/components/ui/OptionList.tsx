import type { ReactElement, ReactNode } from 'react';

import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface Option<Value> {
    value: Value;
    label: string;
    description?: string;
    leading?: ReactNode;
}

export interface OptionListProps<Value> {
    options: readonly Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
}

function OptionList<Value>({ options, value, onChange }: OptionListProps<Value>): ReactElement {
    return (
        <RowGroup>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <ListRow
                        key={option.label}
                        title={option.label}
                        subtitle={option.description}
                        leading={option.leading}
                        trailing={
                            <Icon
                                name={isSelected ? 'check-circle' : 'circle-outline'}
                                color={isSelected ? 'link' : 'inputBorder'}
                            />
                        }
                        onPress={() => onChange(option.value)}
                        accessibilityProps={{ role: 'radio', 'aria-checked': isSelected }}
                    />
                );
            })}
        </RowGroup>
    );
}

/** A single-choice picker that closes when an option is chosen. */
export function OptionSheet<Value>({
    options,
    value,
    onChange,
    ...sheetProps
}: OptionListProps<Value> & SheetProps): ReactElement {
    function handleChange(chosenValue: Value): void {
        onChange(chosenValue);
        sheetProps.onClose();
    }

    return (
        <Sheet {...sheetProps}>
            <OptionList options={options} value={value} onChange={handleChange} />
        </Sheet>
    );
}
