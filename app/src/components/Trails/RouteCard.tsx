import type { Path } from '@waypost/common';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../providers/useFormatter';
import { useTheme } from '../../theme';
import { FittedTerrainMap } from '../Map/FittedTerrainMap';
import { AppText, Touchable } from '../ui';
import { describeMeasurements, type RouteMeasurements } from './describeRoute';
import { useStyles } from './style';

export function MeasurementLine({ route }: { route: RouteMeasurements }): ReactElement {
    const { t } = useTranslation();
    return (
        <AppText variant="label">
            {describeMeasurements(route, useFormatter(), t('unit.m'))}
        </AppText>
    );
}

interface RouteCardProps {
    route: RouteMeasurements & { name: string; path: Path };
    /** False on a map, which already shows the route. */
    hasThumbnail?: boolean;
    onPress: () => void;
}

/** A trail or a cycling route in a list, with its map as its picture. */
export function RouteCard({
    route,
    hasThumbnail = true,
    onPress,
    children,
}: PropsWithChildren<RouteCardProps>): ReactElement {
    const styles = useStyles();
    // On a map, a card of wrapped large text would cover the route.
    const isCompact = useTheme().isLargeText && !hasThumbnail;
    return (
        <Touchable onPress={onPress} style={styles.card}>
            {hasThumbnail && (
                <FittedTerrainMap route={route.path} isThumbnail style={styles.cardMap} />
            )}
            <View style={styles.cardText}>
                <AppText variant="cardTitle" numberOfLines={isCompact ? 1 : undefined}>
                    {route.name}
                </AppText>
                {children}
                <MeasurementLine route={isCompact ? { ...route, ascentM: null } : route} />
            </View>
        </Touchable>
    );
}
