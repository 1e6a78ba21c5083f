import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapWithCard } from '../Map/MapWithCard';
import { useMapPosition } from '../Map/useMapPosition';
import { FloatingTopBar } from './FloatingTopBar';
import { TOP_BAR_HEIGHT, useStyles } from './style';

/** A route's map as a screen of its own, with the user's position. */
export function FullScreenMap(props: ComponentProps<typeof MapWithCard>): ReactElement {
    const { top, bottom } = useSafeAreaInsets();
    return (
        <View style={useStyles().page}>
            <MapWithCard
                position={useMapPosition()}
                insets={{ top: top + TOP_BAR_HEIGHT, bottom }}
                {...props}
            />
            <FloatingTopBar title={null} />
        </View>
    );
}
