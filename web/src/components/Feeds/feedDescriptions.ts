import { mdiAirplane, mdiBoomGateOutline, mdiCar, mdiWeatherPartlyCloudy } from '@mdi/js';
import type { FeedName } from '@waypost/common';

interface FeedDescription {
    title: string;
    publisher: string;
    icon: string;
    /** What `itemCount` counts, in the singular. */
    itemName: string;
    /** What an editor can do while the feed is off or failing. */
    fallback: string;
}

export const FEED_DESCRIPTIONS: Record<FeedName, FeedDescription> = {
    weather: {
        title: 'Weather',
        publisher: 'Hong Kong Observatory',
        icon: mdiWeatherPartlyCloudy,
        itemName: 'warning',
        fallback: 'You can publish a weather warning yourself under Alerts.',
    },
    'travel-alerts': {
        title: 'Travel alerts',
        publisher: 'Security Bureau',
        icon: mdiAirplane,
        itemName: 'alert',
        fallback: 'You can publish a travel alert yourself under Alerts.',
    },
    traffic: {
        title: 'Traffic news',
        publisher: 'Transport Department',
        icon: mdiCar,
        itemName: 'message',
        fallback: 'You can publish traffic news yourself under Alerts.',
    },
    border: {
        title: 'Border waits',
        publisher: 'Immigration Department',
        icon: mdiBoomGateOutline,
        itemName: 'control point',
        fallback: 'You can enter the minutes yourself under Border waits.',
    },
};
