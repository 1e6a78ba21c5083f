import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from './style';
import { TerrainMap, type TerrainMapProps } from './TerrainMap';
import { useMeasuredSize } from './useMeasuredSize';

interface FittedTerrainMapProps extends Omit<TerrainMapProps, 'width' | 'height'> {
    style: StyleProp<ViewStyle>;
}

/** A `TerrainMap` whose size comes from `style` and the surrounding layout. */
export function FittedTerrainMap({ style, ...mapProps }: FittedTerrainMapProps): ReactElement {
    const styles = useStyles();
    const [size, handleLayout] = useMeasuredSize();
    return (
        <View onLayout={handleLayout} style={[styles.map, style]}>
            <View style={styles.drawing}>{size && <TerrainMap {...mapProps} {...size} />}</View>
        </View>
    );
}
