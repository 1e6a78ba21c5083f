import { useEffect, useState } from 'react';

import { useGateways } from '../../providers/ServicesProvider';

/** Whole degrees from true north; null before the first reading. */
export type Heading = number | 'unavailable' | null;

export function useHeading(isWatching: boolean): Heading {
    const { compass } = useGateways();
    const [heading, setHeading] = useState<Heading>(null);
    useEffect(() => {
        if (!isWatching) {
            return undefined;
        }
        const subscription = compass
            .watchHeading((degrees) => setHeading(Math.round(degrees)))
            .catch(() => setHeading('unavailable'));
        return () => {
            void subscription.then((unsubscribe) => unsubscribe?.());
            setHeading(null);
        };
    }, [compass, isWatching]);
    return heading;
}
