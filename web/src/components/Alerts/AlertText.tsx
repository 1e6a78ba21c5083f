import { LANGUAGES, type ManagedAlert } from '@waypost/common';
import type { ReactElement } from 'react';

import { LANGUAGE_NAMES } from '../ui';
import classes from './style.module.css';

/** The title and the message in each language. */
export function AlertText({ alert }: { alert: ManagedAlert }): ReactElement {
    return (
        <dl className={classes.translations}>
            {LANGUAGES.map((language) => (
                <div key={language}>
                    <dt>{LANGUAGE_NAMES[language]}</dt>
                    {alert.title[language] || alert.body[language] ? (
                        <dd lang={language}>
                            <strong>{alert.title[language]}</strong>
                            {alert.body[language]}
                        </dd>
                    ) : (
                        <dd>Not written. These phones show the closest language.</dd>
                    )}
                </div>
            ))}
        </dl>
    );
}
