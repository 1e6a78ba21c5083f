import { getHongKongDay, type GuideDrawing } from '@waypost/common';
import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';

import { FONT_FAMILY, useTheme } from '../../theme';
import { getMotif } from './motifs';
import { FRAMES, INK_GAPS } from './stampShapes';
import { getStationery } from './style';

/** A stamp pressed by hand is never straight. */
const TILTS_DEGREES = [-8, 5, -3, 7, -6, 3, 9];

interface StampImageProps {
    drawing: GuideDrawing;
    /** The position on the card, which selects the ink, the frame and the tilt. */
    index: number;
    /** Null draws the faint outline that is printed on the card. */
    collectedAt: string | null;
}

/** Decorative, and fills its parent. It must lie on the card's paper colour. */
export const StampImage = memo(function StampImage({
    drawing,
    index,
    collectedAt,
}: StampImageProps): ReactElement {
    const { paper, rule, inks } = getStationery(useTheme());
    const { solid, lines } = getMotif(drawing);
    const frame = FRAMES[index % FRAMES.length] ?? FRAMES[0];
    const ink = inks[index % inks.length];
    const tiltDegrees = TILTS_DEGREES[index % TILTS_DEGREES.length];
    return (
        <Svg width="100%" height="100%" viewBox="0 0 100 100" aria-hidden>
            {collectedAt ? (
                <G
                    transform={`rotate(${tiltDegrees} 50 50)`}
                    fill="none"
                    strokeLinecap="round"
                    strokeLinejoin="round"
                >
                    <Path
                        d={frame.outer}
                        stroke={ink}
                        strokeWidth={3}
                        fill={ink}
                        fillOpacity={0.06}
                    />
                    <Path d={frame.inner} stroke={ink} strokeWidth={0.9} />
                    <Path d={solid} fill={ink} />
                    <Path d={lines} stroke={ink} strokeWidth={1.8} />
                    <Path d={INK_GAPS} fill={paper} opacity={0.7} />
                    <Text
                        x={50}
                        y={79}
                        fill={ink}
                        fontFamily={FONT_FAMILY}
                        fontSize={8.5}
                        fontWeight="700"
                        textAnchor="middle"
                    >
                        {getHongKongDay(Date.parse(collectedAt)).replace(/-/g, '.')}
                    </Text>
                </G>
            ) : (
                <G fill="none" strokeLinecap="round" strokeLinejoin="round">
                    <Path d={frame.outer} stroke={rule} strokeWidth={1.2} strokeDasharray="3 4" />
                    <G transform="translate(0 5)" opacity={0.5}>
                        <Path d={solid} fill={rule} />
                        <Path d={lines} stroke={rule} strokeWidth={1.6} />
                    </G>
                </G>
            )}
        </Svg>
    );
});
