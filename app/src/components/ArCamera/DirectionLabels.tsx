import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { DirectionLabel } from '../../domain/arCamera/directionLabels';
import { FRAME_SIZE } from '../../domain/arCamera/photoFrame';
import { useFormatter } from '../../providers/useFormatter';
import { AttractionArtwork } from '../Guide/artwork/AttractionArtwork';
import { useLayoutStyles } from '../ui';
import { FrameText } from './FrameText';
import { scaleBox } from './scaleBox';
import { useStyles } from './style';

// In frame units. The nearest attraction has the lowest card, and every stem ends at the horizon.
const CARD_WIDTH = 176;
const CARD_HEIGHT = 44;
const CARD_MARGIN = 6;
const ROW_PITCH = 49;
const LOWEST_CARD_TOP = 158;
const HORIZON_Y = 226;
const DOT_SIZE = 12;

interface DirectionLabelsProps {
    labels: DirectionLabel[];
    /** Points for each frame unit. */
    scale: number;
}

export function DirectionLabels({ labels, scale }: DirectionLabelsProps): ReactElement {
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const rows = labels.map((label, index) => ({
        ...label,
        top: LOWEST_CARD_TOP - index * ROW_PITCH,
    }));
    return (
        <>
            {rows.map(({ attraction, x, top }) => (
                <Fragment key={attraction.id}>
                    <View
                        style={[
                            styles.labelStem,
                            scaleBox(
                                x - 0.75,
                                top + CARD_HEIGHT / 2,
                                1.5,
                                HORIZON_Y - top - CARD_HEIGHT / 2,
                                scale,
                            ),
                        ]}
                    />
                    <View
                        style={[
                            styles.labelDot,
                            scaleBox(x - DOT_SIZE / 2, HORIZON_Y, DOT_SIZE, DOT_SIZE, scale),
                            { borderWidth: 2 * scale },
                        ]}
                    />
                </Fragment>
            ))}
            {rows.map(({ attraction, distanceM, x, top }) => {
                const left = Math.min(
                    Math.max(x - CARD_WIDTH / 2, CARD_MARGIN),
                    FRAME_SIZE.width - CARD_WIDTH - CARD_MARGIN,
                );
                return (
                    <View
                        key={attraction.id}
                        accessible
                        style={[
                            styles.labelCard,
                            scaleBox(left, top, CARD_WIDTH, CARD_HEIGHT, scale),
                            { borderRadius: 8 * scale },
                        ]}
                    >
                        <AttractionArtwork
                            attraction={attraction}
                            width={CARD_HEIGHT * scale}
                            height={CARD_HEIGHT * scale}
                        />
                        <View style={[layout.fill, { paddingHorizontal: 6 * scale }]}>
                            <FrameText fontSize={10 * scale} color="black" numberOfLines={2}>
                                {attraction.title}
                            </FrameText>
                            <FrameText fontSize={10 * scale} color="green">
                                {formatter.formatDistance(distanceM)}
                            </FrameText>
                        </View>
                    </View>
                );
            })}
        </>
    );
}
