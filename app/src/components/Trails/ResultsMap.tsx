import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../theme';
import { MapWithCard } from '../Map/MapWithCard';
import { useMapPosition } from '../Map/useMapPosition';
import { useStyles } from './style';

/** The map that replaces a list inside a `Screen`, from edge to edge and down to the tab bar. */
export function ResultsMap(props: ComponentProps<typeof MapWithCard>): ReactElement {
    return (
        <View style={useStyles().fullWidthMap}>
            <MapWithCard position={useMapPosition()} insets={{ bottom: RADIUS.card }} {...props} />
        </View>
    );
}
