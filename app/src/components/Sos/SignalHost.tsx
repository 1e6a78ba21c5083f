import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectHasSignalBar, selectIsScreenFlashing } from '../../reducers/sos.selectors';
import { useAppSelector } from '../../store/useAppSelector';
import { useLayoutStyles } from '../ui';
import { ScreenFlash } from './ScreenFlash';
import { SignalBar } from './SignalBar';

/**
 * Puts the controls of a running whistle or flashlight under every screen and sheet. The bar takes
 * its own space, the bottom inset included, so it covers no control.
 */
export function SignalHost({ children }: PropsWithChildren): ReactElement {
    const layout = useLayoutStyles();
    const insets = useSafeAreaInsets();
    const hasSignalBar = useAppSelector(selectHasSignalBar);
    const isScreenFlashing = useAppSelector(selectIsScreenFlashing);
    const contentInsets = useMemo(
        () => (hasSignalBar ? { ...insets, bottom: 0 } : insets),
        [hasSignalBar, insets],
    );
    return (
        <View style={layout.fill}>
            <View style={layout.fill}>
                <View aria-hidden={isScreenFlashing} collapsable={false} style={layout.fill}>
                    <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
                </View>
                {isScreenFlashing && <ScreenFlash />}
            </View>
            {hasSignalBar && <SignalBar />}
        </View>
    );
}
