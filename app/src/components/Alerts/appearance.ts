import type { Alert, AlertLevel, AlertType } from '@waypost/common';

import type { ColorName } from '../../theme';
import type { IconName, Tone } from '../ui';

export interface AlertColors {
    background: ColorName;
    foreground: ColorName;
    border: ColorName;
}

/** Each level has its own shape, so that colour is never the only difference. */
export const LEVEL_APPEARANCES: Record<AlertLevel, AlertColors & { icon: IconName }> = {
    black: {
        icon: 'alert-octagon',
        background: 'black',
        foreground: 'white',
        border: 'inputBorder',
    },
    red: { icon: 'alert', background: 'red', foreground: 'white', border: 'red' },
    amber: { icon: 'alert-circle', background: 'amber', foreground: 'black', border: 'amber' },
    none: { icon: 'information', background: 'teal', foreground: 'white', border: 'teal' },
};

export const ENDED_APPEARANCE: AlertColors & { icon: IconName } = {
    icon: 'check',
    background: 'card',
    foreground: 'secondaryText',
    border: 'divider',
};

export const TYPE_APPEARANCES: Record<AlertType, { icon: IconName; tone: Tone }> = {
    emergency: { icon: 'alarm-light', tone: 'danger' },
    weather: { icon: 'weather-cloudy-alert', tone: 'warning' },
    travel: { icon: 'airplane', tone: 'neutral' },
    traffic: { icon: 'traffic-cone', tone: 'neutral' },
};

export function getAlertHeading({ type, destination, title }: Alert): string {
    return type === 'travel' && destination ? destination : title;
}

/** The Security Bureau writes a scope as a lower-case suffix of the destination. */
export function formatScope({ scope }: Alert): string | null {
    return scope && scope.charAt(0).toUpperCase() + scope.slice(1);
}
