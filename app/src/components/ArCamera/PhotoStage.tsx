import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { fitFrame } from '../../domain/arCamera/photoFrame';
import { useMeasuredSize } from '../Map/useMeasuredSize';
import { useStyles } from './style';

interface PhotoStageProps {
    /** Floats over the bottom of the frame, so that the picture keeps its size. */
    notice: ReactNode;
    children: (frameWidth: number) => ReactNode;
}

/** Centres the largest photo frame that fits the free space. */
export function PhotoStage({ notice, children }: PhotoStageProps): ReactElement {
    const styles = useStyles();
    const [bounds, handleLayout] = useMeasuredSize();
    const frameSize = bounds && fitFrame(bounds);
    const bottomGap = frameSize ? (bounds.height - frameSize.height) / 2 : 0;
    return (
        <View testID="photo-stage" onLayout={handleLayout} style={styles.stage}>
            {frameSize && (
                <View style={[styles.frame, frameSize]}>{children(frameSize.width)}</View>
            )}
            {notice ? (
                <ScrollView style={[styles.notice, { marginBottom: bottomGap }]}>
                    {notice}
                </ScrollView>
            ) : null}
        </View>
    );
}
