import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconTile, type IconName } from './Icon';
import { useCardStyles, useLayoutStyles } from './style';
import { Touchable } from './Touchable';

/** Two columns of tiles; one column at large text sizes. */
export function TileGrid({ children }: PropsWithChildren): ReactElement {
    return <View style={useCardStyles().tileGrid}>{children}</View>;
}

interface FeatureTileProps {
    icon: IconName;
    title: string;
    /** A tile without a subtitle has its title beside the icon. */
    subtitle?: string;
    /** A tool that is switched on. */
    isActive?: boolean;
    onPress: () => void;
}

export function FeatureTile({
    icon,
    title,
    subtitle,
    isActive,
    onPress,
}: FeatureTileProps): ReactElement {
    const styles = useCardStyles();
    const layout = useLayoutStyles();
    return (
        <Touchable
            onPress={onPress}
            style={[styles.tile, !subtitle && styles.compactTile, isActive && styles.activeTile]}
        >
            <IconTile name={icon} tone={isActive ? 'active' : 'neutral'} />
            <View style={layout.shrink}>
                <AppText variant="bodyStrong" color={isActive ? 'white' : 'text'}>
                    {title}
                </AppText>
                {subtitle ? (
                    <AppText variant="secondary" color={isActive ? 'mint' : 'secondaryText'}>
                        {subtitle}
                    </AppText>
                ) : null}
            </View>
        </Touchable>
    );
}
