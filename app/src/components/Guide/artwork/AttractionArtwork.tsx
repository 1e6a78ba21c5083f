import type { GuideDrawing } from '@waypost/common';
import { useMemo, type ReactElement } from 'react';
import type { NumberProp } from 'react-native-svg';

import { DRAWINGS } from './drawings';
import { DRAWING_SIZE } from './kit';
import { ShapeCanvas } from './ShapeCanvas';

const VIEW_BOX = `0 0 ${DRAWING_SIZE.width} ${DRAWING_SIZE.height}`;

interface AttractionArtworkProps {
    attraction: { drawing: GuideDrawing };
    width: NumberProp;
    height: NumberProp;
}

/** The attraction's drawing, cropped around its centre to cover the given size. */
export function AttractionArtwork({
    attraction: { drawing },
    width,
    height,
}: AttractionArtworkProps): ReactElement {
    const shape = useMemo(() => DRAWINGS[drawing](), [drawing]);
    return <ShapeCanvas shape={shape} viewBox={VIEW_BOX} width={width} height={height} />;
}
