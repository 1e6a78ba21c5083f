import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGateways } from '../../providers/ServicesProvider';
import { formatPhoneNumber } from '../../services/formatter';
import { useTheme } from '../../theme';
import { AppText, Icon, Touchable, useLayoutStyles, useLinks } from '../ui';
import { useStyles } from './style';

interface CallCardProps {
    phone: string;
    description: string;
}

export function CallCard({ phone, description }: CallCardProps): ReactElement {
    const { t } = useTranslation('sos');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    const { haptics } = useGateways();
    const { callNumber } = useLinks();
    const title = t('callNumber', { phone: formatPhoneNumber(phone) });

    function handlePress(): void {
        callNumber(phone);
        haptics.vibrate('impact');
    }

    return (
        <Touchable
            aria-label={title}
            accessibilityHint={description}
            onPress={handlePress}
            style={styles.callCard}
        >
            {!isLargeText && <Icon name="phone" size={40} color="white" />}
            <View style={layout.fill}>
                <AppText variant={phone.startsWith('+') ? 'headline' : 'title'} color="white">
                    {title}
                </AppText>
                <AppText variant="secondary" color="white">
                    {description}
                </AppText>
            </View>
        </Touchable>
    );
}
