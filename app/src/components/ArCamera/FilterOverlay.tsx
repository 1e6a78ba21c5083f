import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DirectionLabel } from '../../domain/arCamera/directionLabels';
import { FRAME_SIZE, getFrameSize } from '../../domain/arCamera/photoFrame';
import { ShapeCanvas } from '../Guide/artwork/ShapeCanvas';
import { DirectionLabels } from './DirectionLabels';
import type { Filter, Sticker } from './filters';
import { FrameText } from './FrameText';
import { scaleBox, scaleStickerBox } from './scaleBox';
import { useStyles } from './style';

export const STICKER_VIEW_BOX = '-30 -30 60 60';
const FRAME_VIEW_BOX = `0 0 ${FRAME_SIZE.width} ${FRAME_SIZE.height}`;

/** Everything that is drawn over the camera's picture at one moment. */
export interface Overlay {
    frame: Filter['frame'];
    caption: string;
    stickers: Sticker[];
    labels: DirectionLabel[];
}

interface FilterOverlayProps {
    overlay: Overlay;
    width: number;
}

/** Draws the viewfinder's filter and the saved photo's, so that the two differ only in scale. */
export function FilterOverlay({ overlay, width }: FilterOverlayProps): ReactElement {
    const styles = useStyles();
    const { frame, caption, stickers, labels } = overlay;
    const scale = width / FRAME_SIZE.width;
    return (
        <View style={styles.overlay}>
            {frame && (
                <>
                    <ShapeCanvas
                        shape={frame.shape}
                        viewBox={FRAME_VIEW_BOX}
                        {...getFrameSize(width)}
                    />
                    <View
                        style={[
                            styles.absolute,
                            styles.centered,
                            scaleBox(16, 354, 268, 38, scale),
                        ]}
                    >
                        <FrameText fontSize={22 * scale} color={frame.captionColor}>
                            {caption}
                        </FrameText>
                    </View>
                </>
            )}
            {stickers.map((sticker) => (
                <View
                    key={sticker.name}
                    testID="sticker"
                    style={[styles.absolute, scaleStickerBox(sticker, scale)]}
                >
                    <ShapeCanvas
                        shape={sticker.shape}
                        viewBox={STICKER_VIEW_BOX}
                        width={sticker.size * scale}
                        height={sticker.size * scale}
                    />
                </View>
            ))}
            <DirectionLabels labels={labels} scale={scale} />
        </View>
    );
}
