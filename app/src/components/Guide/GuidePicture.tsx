import type { Attraction } from '@waypost/common';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useGateways } from '../../providers/ServicesProvider';
import { AttractionArtwork } from './artwork/AttractionArtwork';
import { useStyles } from './style';

interface GuidePictureProps {
    item: Pick<Attraction, 'drawing' | 'photoUrl'>;
    style: StyleProp<ViewStyle>;
}

/** An editor's photograph covers the drawing, which shows until it loads and when it cannot. */
export function GuidePicture({ item, style }: GuidePictureProps): ReactElement {
    const { apiBaseUrl } = useGateways().config;
    return (
        <View aria-hidden style={[useStyles().picture, style]}>
            <View style={StyleSheet.absoluteFill}>
                <AttractionArtwork attraction={item} width="100%" height="100%" />
            </View>
            {item.photoUrl ? (
                <Image
                    testID="guide-photo"
                    source={{ uri: apiBaseUrl + item.photoUrl }}
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
        </View>
    );
}
