import { DISTRICT_IDS } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { LocationPrompt } from '../Location/LocationPrompt';
import { Banner, Chip, ListRow, RowGroup, SectionHeader } from '../ui';
import { useDistrictName } from '../Weather/useDistrictName';
import { useStyles } from './style';
import type { SearchOrigin } from './useSearchOrigin';

/** Shown in place of the list while there is nowhere to measure distances from. */
export function DistrictPicker({ origin }: { origin: SearchOrigin }): ReactElement {
    const { t } = useTranslation('info');
    const styles = useStyles();
    const { isLargeText } = useTheme();
    const getDistrictName = useDistrictName();
    return (
        <>
            {origin.problem === 'searching' && (
                <Banner
                    icon="crosshairs-gps"
                    title={t('nearby.searching')}
                    message={t('nearby.searchingHint')}
                />
            )}
            {origin.problem === 'farAway' && (
                <Banner
                    icon="earth"
                    tone="warning"
                    title={t('nearby.farAway')}
                    message={t('nearby.farAwayHint')}
                />
            )}
            <SectionHeader title={t('district.choose')} />
            {isLargeText ? (
                <RowGroup>
                    {DISTRICT_IDS.map((id) => (
                        <ListRow
                            key={id}
                            title={getDistrictName(id)}
                            onPress={() => origin.chooseDistrict(id)}
                        />
                    ))}
                </RowGroup>
            ) : (
                <View style={styles.districts}>
                    {DISTRICT_IDS.map((id) => (
                        <Chip
                            key={id}
                            label={getDistrictName(id)}
                            onPress={() => origin.chooseDistrict(id)}
                        />
                    ))}
                </View>
            )}
            <LocationPrompt message={t('nearby.locationReason')} />
        </>
    );
}
