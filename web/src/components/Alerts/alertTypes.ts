import { mdiAirplane, mdiAlarmLight, mdiCar, mdiWeatherLightningRainy } from '@mdi/js';
import type { AlertType, ManagedAlert } from '@waypost/common';

import type { Tone } from '../ui';

export const ALERT_TYPE_STYLES: Record<
    AlertType,
    { name: string; hint: string; icon: string; tone: Tone }
> = {
    travel: { name: 'Travel', hint: 'A risk abroad', icon: mdiAirplane, tone: 'success' },
    traffic: { name: 'Traffic', hint: 'Closures and diversions', icon: mdiCar, tone: 'success' },
    weather: {
        name: 'Weather',
        hint: 'A warning in Hong Kong',
        icon: mdiWeatherLightningRainy,
        tone: 'warning',
    },
    emergency: {
        name: 'Emergency',
        hint: 'Goes to every phone',
        icon: mdiAlarmLight,
        tone: 'danger',
    },
};

export function getAlertRoute({ id }: ManagedAlert): string {
    return `/alerts/${encodeURIComponent(id)}`;
}
