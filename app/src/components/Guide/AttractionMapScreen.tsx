import type { ReactElement } from 'react';

import { useCollection } from '../../providers/useCollection';
import { FullScreenMap } from '../Trails/FullScreenMap';
import type { ScreenProps } from '../ui';
import { useAttractionPins } from './useAttractionPins';

export function AttractionMapScreen({ route }: ScreenProps<'AttractionMap'>): ReactElement {
    const pinProps = useAttractionPins(
        useCollection('attractions').items,
        route.params.attractionId,
    );
    return <FullScreenMap {...pinProps} card={null} />;
}
