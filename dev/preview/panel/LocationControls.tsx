import type { Coordinate } from '@waypost/common';
import { useState, type ReactElement } from 'react';

import { readGpxFixes } from '../../recording/readGpxFixes';
import type { ControlsProps } from './controls';

const PRESET_POSITIONS: Record<string, Coordinate> = {
    Central: { lat: 22.2819, lng: 114.1582 },
    'Dragon’s Back': { lat: 22.2375, lng: 114.2429 },
    Fanling: { lat: 22.4922, lng: 114.1386 },
    'Sha Tau Kok': { lat: 22.54155, lng: 114.22732 },
    Tokyo: { lat: 35.6812, lng: 139.7671 },
};

export function LocationControls({ phone }: ControlsProps): ReactElement {
    const [replayError, setReplayError] = useState('');
    const { position, pendingFixes } = phone;

    function moveTo(coordinate: Coordinate): void {
        phone.startReplay([]);
        void phone.moveTo(coordinate);
    }

    function submitPosition(form: FormData): void {
        moveTo({ lat: Number(form.get('lat')), lng: Number(form.get('lng')) });
    }

    async function replayFile(file: File | undefined): Promise<void> {
        try {
            phone.startReplay(file ? readGpxFixes(await file.text()).flat() : []);
            setReplayError('');
        } catch (error) {
            setReplayError(String(error));
        }
    }

    return (
        <section>
            <h2>Location</h2>
            <p>
                {position
                    ? `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`
                    : 'No position yet'}
                {pendingFixes.length > 0 && ` · ${pendingFixes.length} fixes to replay`}
            </p>
            <div className="row">
                {Object.entries(PRESET_POSITIONS).map(([name, coordinate]) => (
                    <button key={name} onClick={() => moveTo(coordinate)}>
                        {name}
                    </button>
                ))}
            </div>
            <form className="row" action={submitPosition}>
                <input
                    name="lat"
                    aria-label="Latitude"
                    placeholder="Latitude"
                    type="number"
                    step="any"
                    min={-90}
                    max={90}
                    required
                />
                <input
                    name="lng"
                    aria-label="Longitude"
                    placeholder="Longitude"
                    type="number"
                    step="any"
                    min={-180}
                    max={180}
                    required
                />
                <button>Move</button>
            </form>
            <label>
                Replay GPX
                <input
                    type="file"
                    accept=".gpx"
                    onChange={({ target }) => void replayFile(target.files?.[0])}
                />
            </label>
            {replayError && <p role="alert">{replayError}</p>}
        </section>
    );
}
