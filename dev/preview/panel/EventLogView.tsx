import type { ReactElement } from 'react';

import type { ControlsProps } from './controls';

const VISIBLE_EVENT_COUNT = 50;

export function EventLogView({ phone }: ControlsProps): ReactElement {
    const events = [...phone.environment.eventLog.events.get().entries()]
        .slice(-VISIBLE_EVENT_COUNT)
        .reverse();
    return (
        <section className="log">
            <h2>What the phone would have done</h2>
            {events.length === 0 && (
                <p>Notifications, vibration, calls, SMS and speech appear here.</p>
            )}
            <ol>
                {events.map(([eventIndex, { kind, description, imageUri }]) => (
                    <li key={eventIndex}>
                        <b>{kind}</b> {description}
                        {imageUri && <img src={imageUri} alt={description} />}
                    </li>
                ))}
            </ol>
        </section>
    );
}
