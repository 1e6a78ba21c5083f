import { useState, type ReactElement } from 'react';

import { App } from '../../app/App';
import { PreviewPhone } from './previewPhone';
import { useObservable } from './useObservable';

/**
 * `?api=` sets the API's address. With `?manual`, a script sets the phone up and launches it, and
 * no pushes arrive.
 */
function startPhone(): PreviewPhone {
    const parameters = new URLSearchParams(location.search);
    const phone = new PreviewPhone(
        parameters.get('api') ?? `http://localhost:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`,
    );
    window.waypost = phone;
    if (!parameters.has('manual')) {
        phone.listenForPushes();
        void phone.launch();
    }
    return phone;
}

export function PhonePage(): ReactElement | null {
    const [phone] = useState(startPhone);
    const { launchCount, appProps } = useObservable(phone.process);
    return appProps && <App key={launchCount} {...appProps} />;
}
