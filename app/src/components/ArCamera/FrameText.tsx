import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from '../ui';

const LINE_HEIGHT_RATIO = 1.3;

/** Text that is part of the photo, so it ignores the text size settings. */
export function FrameText({
    fontSize,
    style,
    ...textProps
}: AppTextProps & { fontSize: number }): ReactElement {
    return (
        <AppText
            variant="label"
            allowFontScaling={false}
            numberOfLines={1}
            style={[{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }, style]}
            {...textProps}
        />
    );
}
