import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGateways, useServices } from '../../providers/ServicesProvider';
import { useTheme } from '../../theme';
import {
    AppText,
    IconTile,
    Sheet,
    Touchable,
    useLayoutStyles,
    type IconName,
    type SheetProps,
} from '../ui';
import { useStyles } from './style';

interface SignalOption {
    icon: IconName;
    title: string;
    description: string;
    start: () => void;
}

interface SignalSheetProps extends SheetProps {
    options: SignalOption[];
    note: string;
}

/** Each option is a large target that starts its signal and closes the sheet. */
function SignalSheet({ options, note, ...sheetProps }: SignalSheetProps): ReactElement {
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    const { haptics } = useGateways();

    function startSignal(option: SignalOption): void {
        haptics.vibrate('impact');
        option.start();
        sheetProps.onClose();
    }

    return (
        <Sheet {...sheetProps}>
            {options.map((option) => (
                <Touchable
                    key={option.title}
                    onPress={() => startSignal(option)}
                    style={styles.signalOption}
                >
                    {!isLargeText && <IconTile name={option.icon} tone="active" />}
                    <View style={layout.fill}>
                        <AppText variant="section" color="white">
                            {option.title}
                        </AppText>
                        <AppText variant="secondary" color="mint">
                            {option.description}
                        </AppText>
                    </View>
                </Touchable>
            ))}
            <AppText variant="secondary">{note}</AppText>
        </Sheet>
    );
}

export function WhistleSheet(sheetProps: Omit<SheetProps, 'title'>): ReactElement {
    const { t } = useTranslation('sos');
    const { whistle } = useServices();
    return (
        <SignalSheet
            {...sheetProps}
            title={t('whistle.title')}
            note={t('whistle.note')}
            options={[
                {
                    icon: 'volume-high',
                    title: t('whistle.continuous'),
                    description: t('whistle.continuousDescription'),
                    start: () => void whistle.start('continuous'),
                },
                {
                    icon: 'whistle',
                    title: t('whistle.blasts'),
                    description: t('whistle.blastsDescription'),
                    start: () => void whistle.start('blasts'),
                },
            ]}
        />
    );
}

export function FlashlightSheet(sheetProps: Omit<SheetProps, 'title'>): ReactElement {
    const { t } = useTranslation('sos');
    const { flashlight } = useServices();
    return (
        <SignalSheet
            {...sheetProps}
            title={t('flashlight.title')}
            note={t('flashlight.note')}
            options={[
                {
                    icon: 'alarm-light',
                    title: t('flashlight.sos'),
                    description: t('flashlight.sosDescription'),
                    start: () => void flashlight.startTorch('sos'),
                },
                {
                    icon: 'flashlight',
                    title: t('flashlight.steady'),
                    description: t('flashlight.steadyDescription'),
                    start: () => void flashlight.startTorch('steady'),
                },
                {
                    icon: 'cellphone-screenshot',
                    title: t('flashlight.screen'),
                    description: t('flashlight.screenDescription'),
                    start: () => flashlight.startScreen('sos'),
                },
            ]}
        />
    );
}
