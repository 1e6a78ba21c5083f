import type { Path } from '@waypost/common';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createElevationProfile } from '../../domain/map/elevationProfile';
import { useFormatter } from '../../providers/useFormatter';
import { ElevationChart } from '../Map/ElevationChart';
import { Card, Figure } from '../ui';
import type { RouteMeasurements } from './describeRoute';
import { useStyles } from './style';

export function RouteFigures({
    route,
}: {
    route: RouteMeasurements & { path: Path };
}): ReactElement {
    const { t } = useTranslation(['trails', 'common']);
    const styles = useStyles();
    const formatter = useFormatter();
    const { distanceKm, estMinutes, ascentM, path } = route;
    const samples = useMemo(
        () => createElevationProfile(path, distanceKm * 1000),
        [path, distanceKm],
    );
    const [length = '', lengthUnit] = formatter.formatDistance(distanceKm * 1000).split(' ');
    return (
        <Card>
            <View style={styles.figures}>
                <Figure
                    label={t('length')}
                    value={length}
                    unit={lengthUnit}
                    style={styles.figure}
                />
                {estMinutes !== undefined && (
                    <Figure
                        label={t('time')}
                        value={formatter.formatMinutes(estMinutes)}
                        style={styles.figure}
                    />
                )}
                {ascentM !== null && (
                    <Figure
                        label={t('ascent')}
                        value={formatter.formatInteger(ascentM)}
                        unit={t('common:unit.m')}
                        style={styles.figure}
                    />
                )}
            </View>
            <ElevationChart samples={samples} />
        </Card>
    );
}
