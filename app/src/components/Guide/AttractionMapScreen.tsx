import type { ReactElement } from 'react';

import { FullScreenMap } from '../Trails/FullScreenMap';
import type { ScreenProps } from '../ui';
import { useAttraction } from './useAttraction';

export function AttractionMapScreen({ route }: ScreenProps<'AttractionMap'>): ReactElement {
    return <FullScreenMap pins={useAttraction(route.params.attractionId).pins} card={null} />;
}
