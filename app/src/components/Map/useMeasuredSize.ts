import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../../domain/map/plane';

/** Returns a view's size, null until its first layout, and the `onLayout` handler for it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState<Size | null>(null);

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        const { width, height } = layout;
        // A screen that is covered by another can report an empty layout.
        if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
            setSize({ width, height });
        }
    }

    return [size, handleLayout];
}
