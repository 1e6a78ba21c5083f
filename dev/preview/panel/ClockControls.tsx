import type { ReactElement } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../app/src/domain/time';
import { Select, type ControlsProps } from './controls';

const SKIP_DURATIONS_MS = { '+5 min': 5 * MINUTE_MS, '+1 h': HOUR_MS, '+24 h': DAY_MS };

export function ClockControls({ phone }: ControlsProps): ReactElement {
    const { clock } = phone.environment;
    return (
        <section>
            <h2>Clock</h2>
            <p>{new Date(clock.getTimeMs()).toLocaleString('en-GB')}</p>
            <div className="row">
                {Object.entries(SKIP_DURATIONS_MS).map(([label, durationMs]) => (
                    <button key={label} onClick={() => void clock.skip(durationMs)}>
                        {label}
                    </button>
                ))}
                <button onClick={() => clock.shiftTime(-HOUR_MS)}>Set back 1 h</button>
            </div>
            <Select
                label="Speed (×)"
                value={phone.clockRate}
                options={[1, 5, 20]}
                onChange={(rate) => phone.setClockRate(rate)}
            />
        </section>
    );
}
