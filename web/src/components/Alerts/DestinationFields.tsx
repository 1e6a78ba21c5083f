import { Select } from '@mantine/core';
import { useMemo, type ReactElement } from 'react';

import { getCountryName, listCountryOptions } from '../../domain/alerts/countries';
import { LocalizedTextInput } from '../ui';
import type { AlertFieldProps } from './ClassificationFields';

export function DestinationFields({ form }: AlertFieldProps): ReactElement {
    const countryOptions = useMemo(() => listCountryOptions(), []);
    const { countryCode, destination } = form.values;
    const hasDestination = countryCode !== null || Object.keys(destination).length > 0;

    function changeCountry(code: string | null): void {
        form.setValues({ countryCode: code, destination: code ? getCountryName(code) : {} });
    }

    return (
        <>
            <Select
                label="Country or territory"
                placeholder="Type to search"
                nothingFoundMessage="No country has that name"
                withAsterisk
                searchable
                allowDeselect={false}
                data={countryOptions}
                value={countryCode}
                error={!hasDestination && form.errors.destination}
                onChange={changeCountry}
            />
            {hasDestination && (
                <>
                    <LocalizedTextInput
                        label="Name shown in the app"
                        isRequired
                        {...form.getInputProps('destination')}
                    />
                    <LocalizedTextInput
                        label="Area"
                        description="Leave empty if the alert covers the whole destination."
                        {...form.getInputProps('scope')}
                    />
                </>
            )}
        </>
    );
}
