import type { CycleRouteKind } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PIN_APPEARANCES } from '../Map/MarkerImages';
import { AppText, Icon } from '../ui';
import { useStyles } from './style';

export function RouteKindLabel({ kind }: { kind: CycleRouteKind }): ReactElement {
    const { t } = useTranslation('cycling');
    const color = kind === 'mtb' ? 'warningText' : 'link';
    return (
        <View style={useStyles().kindRow}>
            <Icon name={PIN_APPEARANCES[kind].icon} size={18} color={color} />
            <AppText variant="chip" color={color}>
                {t(`kind.${kind}`)}
            </AppText>
        </View>
    );
}
