import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './style';

interface StampProgressProps {
    collectedCount: number;
    totalCount: number;
}

/** Decorative: the text beside it gives the counts. */
export function StampProgress({ collectedCount, totalCount }: StampProgressProps): ReactElement {
    const styles = useStyles();
    return (
        <View aria-hidden style={styles.progressTrack}>
            {Array.from({ length: totalCount }, (_value, index) => (
                <View
                    key={index}
                    style={[styles.progressSegment, index < collectedCount && styles.filledSegment]}
                />
            ))}
        </View>
    );
}
