import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

import type { MapPin, MapPinKind } from '../../domain/map/mapPin';
import { useTheme } from '../../theme';
import { Icon, type IconName } from '../ui';
import { useStyles } from './style';

/** The same in both themes. Each has a contrast of 4.5:1 with white. */
const PIN_COLORS = {
    teal: '#264653',
    green: '#207665',
    blue: '#1C5FBE',
    red: '#C62839',
    brown: '#9A5B00',
    purple: '#7048A8',
};

export const PIN_APPEARANCES: Record<MapPinKind, { icon: IconName; color: string }> = {
    trail: { icon: 'hiking', color: PIN_COLORS.green },
    cycle: { icon: 'bike', color: PIN_COLORS.teal },
    mtb: { icon: 'image-filter-hdr', color: PIN_COLORS.brown },
    parking: { icon: 'parking', color: PIN_COLORS.blue },
    toilet: { icon: 'human-male-female', color: PIN_COLORS.purple },
    water: { icon: 'water', color: PIN_COLORS.blue },
    campsite: { icon: 'tent', color: PIN_COLORS.brown },
    amenities: { icon: 'map-marker-multiple', color: PIN_COLORS.purple },
    police: { icon: 'police-badge', color: PIN_COLORS.blue },
    ae: { icon: 'hospital-building', color: PIN_COLORS.red },
    gopc: { icon: 'stethoscope', color: PIN_COLORS.green },
    firstAid: { icon: 'medical-bag', color: PIN_COLORS.red },
    helpStation: { icon: 'lifebuoy', color: PIN_COLORS.brown },
    sights: { icon: 'binoculars', color: PIN_COLORS.green },
    food: { icon: 'noodles', color: PIN_COLORS.brown },
    culture: { icon: 'temple-buddhist', color: PIN_COLORS.purple },
    activity: { icon: 'run', color: PIN_COLORS.blue },
};

interface PinImageProps extends Pick<MapPin, 'kind' | 'label'> {
    isSelected?: boolean;
}

export function PinImage({ kind, label, isSelected }: PinImageProps): ReactElement {
    const styles = useStyles();
    const { icon, color } = PIN_APPEARANCES[kind];
    return (
        <View
            style={[
                styles.pin,
                label !== undefined && styles.labelledPin,
                isSelected && styles.selectedPin,
                { backgroundColor: color },
            ]}
        >
            <Icon name={icon} size={isSelected ? 20 : 16} color="white" />
            {label !== undefined && (
                <Text allowFontScaling={false} numberOfLines={1} style={styles.pinLabel}>
                    {label}
                </Text>
            )}
        </View>
    );
}

export function ClusterImage(props: PinImageProps): ReactElement {
    const haloColor = `${PIN_APPEARANCES[props.kind].color}55`;
    return (
        <View style={[useStyles().clusterHalo, { backgroundColor: haloColor }]}>
            <PinImage {...props} />
        </View>
    );
}

const DOT_COLORS = { start: 'green', finish: 'pink', position: 'recordedLine' } as const;

interface DotImageProps {
    kind: keyof typeof DOT_COLORS;
    size: number;
}

export function DotImage({ kind, size }: DotImageProps): ReactElement {
    const backgroundColor = useTheme().colors[DOT_COLORS[kind]];
    return (
        <View
            style={[
                useStyles().dot,
                { width: size, height: size, borderWidth: size / 7, backgroundColor },
            ]}
        />
    );
}
