import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Size } from '../../domain/map/plane';
import { calculateExtent, fitCamera } from '../../domain/map/viewport';
import { SPACING, useTheme } from '../../theme';
import {
    createEndMarkers,
    createPinMarker,
    createStrokes,
    listMainCoordinates,
    REGULAR_SIZES,
    THUMBNAIL_SIZES,
    type MapContent,
} from './mapContent';
import { DataCredit } from './MapCredits';
import { MapDrawing } from './MapDrawing';
import { useStyles } from './style';
import { useTerrain } from './useTerrain';

const PADDING = { left: 28, top: 28, right: 28, bottom: 40 };
const THUMBNAIL_PADDING = { left: 14, top: 14, right: 14, bottom: 14 };

export interface TerrainMapProps extends MapContent, Size {
    /** Thinner lines, and neither peak names nor the credit. */
    isThumbnail?: boolean;
    /** Without a label, screen readers skip the map. */
    accessibilityLabel?: string;
}

/** A static drawing that fits its content. Unlike the native map, it can be captured as an image. */
export const TerrainMap = memo(function TerrainMap({
    width,
    height,
    isThumbnail = false,
    accessibilityLabel,
    ...content
}: TerrainMapProps): ReactElement {
    const { t } = useTranslation('map');
    const styles = useStyles();
    const { colors } = useTheme();
    const { left, top, right, bottom } = calculateExtent(listMainCoordinates(content));
    const viewport = useMemo(() => {
        const size = { width, height };
        const padding = isThumbnail ? THUMBNAIL_PADDING : PADDING;
        return { ...fitCamera({ left, top, right, bottom }, size, padding), ...size };
    }, [left, top, right, bottom, width, height, isThumbnail]);
    const { attribution } = useTerrain(viewport);
    const sizes = isThumbnail ? THUMBNAIL_SIZES : REGULAR_SIZES;

    return (
        <View
            accessible={accessibilityLabel !== undefined}
            role="img"
            aria-label={accessibilityLabel}
            aria-hidden={accessibilityLabel === undefined}
            style={[styles.map, { width, height }]}
        >
            <MapDrawing
                viewport={viewport}
                strokes={createStrokes(content, colors, sizes)}
                markers={[
                    ...createEndMarkers(content, sizes, t),
                    ...(content.pins ?? []).map((pin) => createPinMarker(pin)),
                ]}
                hasPeakLabels={!isThumbnail}
            />
            {!isThumbnail && (
                <View style={[styles.credits, { bottom: SPACING.xs }]}>
                    <DataCredit attributions={[attribution]} />
                </View>
            )}
        </View>
    );
});
