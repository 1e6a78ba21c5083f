import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices, useViewGateways } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/useAppSelector';
import { SPACING, useTheme } from '../../theme';
import { AppText, Icon, IconButton, Touchable, useLayoutStyles } from '../ui';
import { useStyles } from './style';

interface SignalButtonProps {
    label: string;
    isActive: boolean;
    onPress: () => void;
}

/** `children` is the icon. */
function SignalButton({
    label,
    isActive,
    onPress,
    children,
}: PropsWithChildren<SignalButtonProps>): ReactElement {
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    return (
        <Touchable
            aria-label={label}
            onPress={onPress}
            style={[styles.signalButton, isActive && styles.activeSignalButton]}
        >
            {children}
            <AppText
                variant={isLargeText ? 'caption' : 'label'}
                color={isActive ? 'black' : 'white'}
                style={layout.shrink}
            >
                {label}
            </AppText>
        </Touchable>
    );
}

/** The button's icon, drawn over the camera preview that the torch needs. */
function Torch(): ReactElement {
    const styles = useStyles();
    const { flashlight } = useServices();
    const { TorchView } = useViewGateways().torch;
    const isLit = useAppSelector((state) => state.flashlight.isLit);
    return (
        <View style={styles.torch}>
            <TorchView
                isOn={isLit}
                style={styles.torchView}
                onReady={() => flashlight.handleTorchReady()}
                onError={() => flashlight.handleTorchFailure()}
            />
            <View style={styles.torchScrim} />
            <Icon name="flashlight" size={20} color="white" />
        </View>
    );
}

export function SignalBar(): ReactElement {
    const { t } = useTranslation(['sos', 'common']);
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    const insets = useSafeAreaInsets();
    const { flashlight, whistle } = useServices();
    const { isOn: isWhistleOn, endReason } = useAppSelector((state) => state.whistle);
    const lightSource = useAppSelector((state) => state.flashlight.source);
    // The screen flash covers the SOS tiles, so the bar also starts the whistle then.
    const hasWhistleButton = isWhistleOn || endReason !== null || lightSource === 'screen';
    return (
        <View style={[styles.signalBar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
            {endReason && (
                <View style={layout.row}>
                    <Icon name="alert" color="amber" />
                    <AppText
                        role="alert"
                        aria-live="assertive"
                        variant={isLargeText ? 'caption' : 'label'}
                        color="amber"
                        style={layout.fill}
                    >
                        {t(`whistle.${endReason}`)}
                    </AppText>
                    <IconButton
                        icon="close"
                        color="white"
                        label={t('common:close')}
                        onPress={() => void whistle.stop()}
                    />
                </View>
            )}
            <View style={styles.signalButtons}>
                {hasWhistleButton && (
                    <SignalButton
                        label={t(isWhistleOn ? 'whistle.stop' : 'whistle.start')}
                        isActive={isWhistleOn}
                        onPress={() => void (isWhistleOn ? whistle.stop() : whistle.start())}
                    >
                        <Icon name="whistle" color={isWhistleOn ? 'black' : 'white'} />
                    </SignalButton>
                )}
                {lightSource && (
                    <SignalButton
                        label={t('flashlight.stop')}
                        isActive
                        onPress={() => flashlight.stop()}
                    >
                        {lightSource === 'torch' ? (
                            <Torch />
                        ) : (
                            <Icon name="flashlight" color="black" />
                        )}
                    </SignalButton>
                )}
            </View>
        </View>
    );
}
