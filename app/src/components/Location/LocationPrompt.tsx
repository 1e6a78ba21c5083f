import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocationAccess } from '../../gateways/location.gateway';
import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/useAppSelector';
import { useTheme } from '../../theme';
import { AppText, Button, Card, IconTile, useLayoutStyles, useLinks } from '../ui';

type PromptKind = 'request' | 'denied' | 'off' | 'approximate';

interface LocationPromptProps {
    /** Why this screen needs the location. */
    message: string;
    isPreciseRequired?: boolean;
}

function getPromptKind(access: LocationAccess, isPreciseRequired: boolean): PromptKind | null {
    if (!access.isServiceEnabled) {
        return 'off';
    }
    if (access.foreground !== 'granted') {
        return access.foreground === 'blocked' ? 'denied' : 'request';
    }
    return isPreciseRequired && !access.isPrecise ? 'approximate' : null;
}

/** Explains the location permission and offers the way to it. Renders nothing once it works. */
export function LocationPrompt({
    message,
    isPreciseRequired = false,
}: LocationPromptProps): ReactElement | null {
    const { t } = useTranslation(['location', 'common']);
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    const { locationService } = useServices();
    const { openSettings } = useLinks();
    const kind = useAppSelector((state) =>
        getPromptKind(state.locationService.access, isPreciseRequired),
    );
    if (!kind) {
        return null;
    }
    const canRequest = kind === 'request';
    return (
        <Card>
            <View style={layout.row}>
                {!isLargeText && (
                    <IconTile
                        name={canRequest ? 'crosshairs-gps' : 'map-marker-off'}
                        tone={canRequest ? 'neutral' : 'warning'}
                    />
                )}
                <View style={layout.fill}>
                    <AppText variant="bodyStrong">{t(`prompt.${kind}`)}</AppText>
                    <AppText variant="secondary">{message}</AppText>
                </View>
            </View>
            <Button
                isCompact
                variant="tonal"
                label={canRequest ? t('allow') : t('common:openSettings')}
                onPress={
                    canRequest
                        ? () => void locationService.requestForegroundPermission()
                        : openSettings
                }
            />
        </Card>
    );
}
