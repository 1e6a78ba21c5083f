import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Touchable } from '../ui';
import type { Shape } from './artwork/kit';
import { ShapeCanvas } from './artwork/ShapeCanvas';
import { useStyles } from './style';

interface PictureRowProps {
    /** Covers a square from -40 to 40 on both axes. Hidden at large text sizes. */
    picture: Shape;
    title: string;
    subtitle: string;
    onPress: () => void;
}

/** An illustrated entry of the More tab. `children` go under the subtitle. */
export function PictureRow({
    picture,
    title,
    subtitle,
    onPress,
    children,
}: PropsWithChildren<PictureRowProps>): ReactElement {
    const styles = useStyles();
    return (
        <Touchable onPress={onPress} style={[styles.card, styles.sideCard, styles.pictureRow]}>
            <View style={styles.rowPicture}>
                <View style={StyleSheet.absoluteFill}>
                    <ShapeCanvas
                        shape={picture}
                        viewBox="-40 -40 80 80"
                        width="100%"
                        height="100%"
                    />
                </View>
            </View>
            <View style={styles.rowText}>
                <AppText variant="bodyStrong">{title}</AppText>
                <AppText variant="secondary">{subtitle}</AppText>
                {children}
            </View>
            <Icon name="chevron-right" color="secondaryText" />
        </Touchable>
    );
}
