import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, useLayoutStyles } from '../ui';

export function CapacityNote(): ReactElement {
    const { t } = useTranslation('cycling');
    const layout = useLayoutStyles();
    return (
        <View style={layout.tightRow}>
            <Icon name="information-outline" size={16} color="secondaryText" />
            <AppText variant="caption" style={layout.fill}>
                {t('capacityNote')}
            </AppText>
        </View>
    );
}
