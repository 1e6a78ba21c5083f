import type { Facility, NearestResult } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../providers/useFormatter';
import { formatPhoneNumber } from '../../services/formatter';
import { AppText, Button, Card, useLayoutStyles, useLinks } from '../ui';
import { useStyles } from './style';

export function FacilityCard({ result }: { result: NearestResult<Facility> }): ReactElement {
    const { t } = useTranslation(['info', 'common']);
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const { callNumber, openMaps } = useLinks();
    const { name, address, phone, lat, lng } = result.item;
    return (
        <Card>
            <View style={layout.tightColumn}>
                <View style={styles.facilityHeader}>
                    <AppText variant="cardTitle" role="heading" style={layout.shrink}>
                        {name}
                    </AppText>
                    <AppText variant="cardTitle" color="link">
                        {formatter.formatDistance(result.distanceM)}
                    </AppText>
                </View>
                {address !== null && <AppText variant="secondary">{address}</AppText>}
            </View>
            <View style={styles.facilityActions}>
                {phone !== null && (
                    <Button
                        isCompact
                        variant="tonal"
                        icon="phone"
                        label={formatPhoneNumber(phone)}
                        accessibilityLabel={t('helplines.call', {
                            name,
                            phone: formatPhoneNumber(phone),
                        })}
                        style={styles.facilityAction}
                        onPress={() => callNumber(phone)}
                    />
                )}
                <Button
                    isCompact
                    variant="tonal"
                    icon="directions"
                    label={t('common:directions')}
                    accessibilityLabel={t('nearby.directionsTo', { name })}
                    style={styles.facilityAction}
                    onPress={() => openMaps({ lat, lng })}
                />
            </View>
        </Card>
    );
}
