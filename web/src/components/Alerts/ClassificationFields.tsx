import { Radio, Text } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { ALERT_LEVELS, ALERT_TYPES, type AlertLevel, type AlertType } from '@waypost/common';
import type { ReactElement } from 'react';

import { changeClassification, type AlertFormValues } from '../../domain/alerts/alertForm';
import { IconTile } from '../ui';
import { ALERT_TYPE_STYLES } from './alertTypes';
import { LevelBadge } from './LevelBadge';
import classes from './style.module.css';

export interface AlertFieldProps {
    form: UseFormReturnType<AlertFormValues>;
}

export function TypeField({ form }: AlertFieldProps): ReactElement {
    return (
        <Radio.Group
            size="md"
            label="Type"
            value={form.values.type}
            onChange={(type) =>
                form.setValues(changeClassification(form.values, { type: type as AlertType }))
            }
        >
            <div className={classes.typeOptions}>
                {ALERT_TYPES.map((type) => {
                    const { name, hint, icon, tone } = ALERT_TYPE_STYLES[type];
                    return (
                        <Radio.Card key={type} value={type} className={classes.option}>
                            <IconTile path={icon} tone={tone} />
                            <div>
                                <Text fw={700}>{name}</Text>
                                <Text c="dimmed" size="sm">
                                    {hint}
                                </Text>
                            </div>
                        </Radio.Card>
                    );
                })}
            </div>
        </Radio.Group>
    );
}

export function LevelField({ form }: AlertFieldProps): ReactElement {
    const isTravel = form.values.type === 'travel';
    const levels = ALERT_LEVELS.filter((level) => !isTravel || level !== 'none');
    return (
        <Radio.Group
            size="md"
            label="Level"
            withAsterisk={isTravel}
            description={isTravel && 'A level fills in the official title and advice.'}
            error={form.errors.level}
            value={form.values.level}
            onChange={(level) =>
                form.setValues(changeClassification(form.values, { level: level as AlertLevel }))
            }
        >
            <div className={classes.levelOptions}>
                {levels.map((level) => (
                    <Radio.Card key={level} value={level} className={classes.option}>
                        <Radio.Indicator iconColor="var(--wp-on-primary)" />
                        {level === 'none' ? 'No level' : <LevelBadge level={level} />}
                    </Radio.Card>
                ))}
            </div>
        </Radio.Group>
    );
}
