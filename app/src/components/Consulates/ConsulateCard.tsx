import type { Consulate } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CONSULAR_HOTLINE } from '../../domain/links';
import { formatPhoneNumber } from '../../services/formatter';
import { AppText, Button, Card, Flag, Icon, useLayoutStyles, useLinks, type IconName } from '../ui';

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
    const layout = useLayoutStyles();
    return (
        <View style={layout.row}>
            <Icon name={icon} size={18} color="secondaryText" />
            <AppText selectable variant="secondary" style={layout.fill}>
                {text}
            </AppText>
        </View>
    );
}

export function ConsulateCard({ consulate }: { consulate: Consulate }): ReactElement {
    const { t } = useTranslation(['travel', 'common']);
    const layout = useLayoutStyles();
    const { callNumber, openMaps } = useLinks();
    const { name, city, country, countryCode, phone, addressText, lat, lng } = consulate;
    const placeNames = [city, country].filter(Boolean);
    const mapDestination =
        lat !== null && lng !== null
            ? { lat, lng }
            : addressText && [addressText, ...placeNames].join(', ');
    return (
        <Card>
            <View style={layout.row}>
                <View style={layout.fill}>
                    <AppText variant="cardTitle" role="heading">
                        {name}
                    </AppText>
                    <AppText variant="secondary">{placeNames.join(' · ')}</AppText>
                </View>
                <Flag countryCode={countryCode} width={33} />
            </View>
            <View style={layout.tightColumn}>
                <DetailLine
                    icon={phone ? 'phone-outline' : 'phone-off-outline'}
                    text={phone ? formatPhoneNumber(phone) : t('consulates.noPhone')}
                />
                {addressText && <DetailLine icon="map-marker-outline" text={addressText} />}
            </View>
            <View style={layout.wrappingRow}>
                <Button
                    isCompact
                    variant="tonal"
                    icon="phone"
                    label={t(phone ? 'common:call' : 'consulates.callHotline')}
                    accessibilityLabel={phone ? t('consulates.callMission', { name }) : undefined}
                    onPress={() => callNumber(phone ?? CONSULAR_HOTLINE)}
                    style={layout.buttonInRow}
                />
                {mapDestination && (
                    <Button
                        isCompact
                        variant="tonal"
                        icon="map"
                        label={t('common:openInMaps')}
                        accessibilityLabel={t('consulates.openMission', { name })}
                        onPress={() => openMaps(mapDestination)}
                        style={layout.buttonInRow}
                    />
                )}
            </View>
        </Card>
    );
}
