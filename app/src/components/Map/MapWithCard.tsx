import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../theme';
import { useLayoutStyles } from '../ui';
import { RouteMap, type RouteMapProps } from './RouteMap';
import { useStyles } from './style';
import { useMeasuredSize } from './useMeasuredSize';

interface MapWithCardProps extends RouteMapProps {
    /** Describes the selected pin. */
    card: ReactNode;
}

/** A `RouteMap` whose buttons and credit move up to make room for a card at the bottom. */
export function MapWithCard({ card, insets, ...mapProps }: MapWithCardProps): ReactElement {
    const styles = useStyles();
    const layout = useLayoutStyles();
    const [cardSize, handleCardLayout] = useMeasuredSize();
    const bottom = insets?.bottom ?? 0;
    const cardInset = card && cardSize ? cardSize.height + SPACING.md : 0;
    return (
        <View style={layout.fill}>
            <RouteMap {...mapProps} insets={{ ...insets, bottom: bottom + cardInset }} />
            {card ? (
                <View
                    aria-live="polite"
                    onLayout={handleCardLayout}
                    style={[styles.card, { bottom: bottom + SPACING.md }]}
                >
                    {card}
                </View>
            ) : null}
        </View>
    );
}
