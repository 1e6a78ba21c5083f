import './style.css';

import { useEffect, useRef, useState, type ReactElement } from 'react';

import type { PreviewPhone } from '../previewPhone';
import { ClockControls } from './ClockControls';
import { DeviceControls } from './DeviceControls';
import { EventLogView } from './EventLogView';
import { LocationControls } from './LocationControls';
import { PermissionControls } from './PermissionControls';

const REFRESH_INTERVAL_MS = 250;

/** The app at phone size, beside the controls of its stand-ins. */
export function PreviewPage(): ReactElement {
    const frameRef = useRef<HTMLIFrameElement>(null);
    // The stand-ins are mutable, so the panel reads them again on a timer.
    const [{ phone }, setSnapshot] = useState<{ phone?: PreviewPhone }>({});
    useEffect(() => {
        const timer = setInterval(
            () => setSnapshot({ phone: frameRef.current?.contentWindow?.waypost }),
            REFRESH_INTERVAL_MS,
        );
        return () => clearInterval(timer);
    }, []);

    return (
        <main className="preview">
            <iframe ref={frameRef} title="Phone" src={`?phone&${location.search.slice(1)}`} />
            {phone && (
                <div className="panel">
                    <header>
                        <h1>Waypost preview</h1>
                        <p>
                            These controls stand in for the phone. Reloading the page is a fresh
                            install.
                        </p>
                    </header>
                    <LocationControls phone={phone} />
                    <ClockControls phone={phone} />
                    <DeviceControls phone={phone} />
                    <PermissionControls phone={phone} />
                    <EventLogView phone={phone} />
                </div>
            )}
        </main>
    );
}
