import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import { Icon, Touchable, useLinks } from '../ui';
import { useStyles } from './style';

const MAPBOX_HOME_URL = 'https://www.mapbox.com/';
/** Makes each one-line link 48 points high. */
const LINK_HIT_SLOP = { top: 16, bottom: 16 };

/** The credit that the licences of a map's data require. */
export function DataCredit({
    attributions,
}: {
    attributions: readonly (string | null | undefined)[];
}): ReactElement | null {
    const styles = useStyles();
    const text = [...new Set(attributions)].filter(Boolean).join(' · ');
    return text === '' ? null : (
        <View style={[styles.credit, styles.passiveMarker]}>
            <Text allowFontScaling={false} style={styles.creditText}>
                {text}
            </Text>
        </View>
    );
}

/** The logo and the three links that Mapbox requires on every map with its tiles. */
export function MapboxCredit(): ReactElement {
    const { t } = useTranslation('map');
    const styles = useStyles();
    const { openWebPage } = useLinks();
    const links = [
        { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
        { label: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
        { label: t('improveMap'), url: 'https://apps.mapbox.com/feedback/' },
    ];
    return (
        <View style={styles.credit}>
            <Touchable
                role="link"
                aria-label="Mapbox"
                hitSlop={LINK_HIT_SLOP}
                onPress={() => openWebPage(MAPBOX_HOME_URL)}
                style={styles.logo}
            >
                <Icon name="mapbox" size={20} />
                <Text allowFontScaling={false} style={styles.logoText}>
                    mapbox
                </Text>
            </Touchable>
            {links.map(({ label, url }) => (
                <Touchable
                    key={url}
                    role="link"
                    aria-label={label}
                    hitSlop={LINK_HIT_SLOP}
                    onPress={() => openWebPage(url)}
                >
                    <Text allowFontScaling={false} style={[styles.creditText, styles.creditLink]}>
                        {label}
                    </Text>
                </Touchable>
            ))}
        </View>
    );
}
