import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { AppText, Icon, useLayoutStyles } from '../ui';
import { GuidePicture } from './GuidePicture';
import { useStyles } from './style';
import { useFeaturedDistrict } from './useFeaturedDistrict';

const DEFAULT_PICTURE = { drawing: 'bayAndHills', photoUrl: null } as const;

/** The district's picture and name, with its tagline as a link or its introduction as a heading. */
export function DistrictHero({ isLink = false }: { isLink?: boolean }): ReactElement {
    const { t } = useTranslation('guide');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    const district = useFeaturedDistrict();
    return (
        <View style={styles.hero}>
            <GuidePicture item={district ?? DEFAULT_PICTURE} style={styles.heroPicture} />
            <View style={styles.heroText}>
                <View style={layout.fill}>
                    {isLink && district && (
                        <AppText variant="label" color="mint">
                            {t('title')}
                        </AppText>
                    )}
                    <AppText variant="headline" color="white" role={isLink ? undefined : 'heading'}>
                        {district?.name ?? t('title')}
                    </AppText>
                    <AppText variant="secondary" color="white">
                        {(isLink ? district?.tagline : district?.introduction) ?? t('summary')}
                    </AppText>
                </View>
                {isLink && !isLargeText && (
                    <View style={styles.heroArrow}>
                        <Icon name="arrow-right" color="teal" />
                    </View>
                )}
            </View>
        </View>
    );
}
