import type { CollectionName } from '@waypost/common';
import type { ReactElement } from 'react';

import { listReadOnlyFields } from '../../domain/editing/fieldModel';
import { formatValue } from '../../domain/editing/formatValue';
import type { FormValues } from '../../domain/editing/formValues';
import { Panel } from '../ui';
import classes from './style.module.css';

interface ReadOnlyPanelProps {
    name: CollectionName;
    item: FormValues;
}

export function ReadOnlyPanel({ name, item }: ReadOnlyPanelProps): ReactElement | null {
    const fields = listReadOnlyFields(name);
    if (fields.length === 0) {
        return null;
    }
    const description =
        name === 'control-points'
            ? 'Report waiting times on the Border waits page.'
            : 'Worked out from the line when you save.';
    return (
        <Panel title="Figures" description={description}>
            <dl className={classes.figures}>
                {fields.map((field) => (
                    <div key={field.key}>
                        <dt>{field.label}</dt>
                        <dd>{formatValue(field, item[field.key]) || '—'}</dd>
                    </div>
                ))}
            </dl>
        </Panel>
    );
}
