import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COMPRESSIONS_PER_MINUTE } from '../../domain/compressionBeat';
import { useGateways } from '../../providers/ServicesProvider';
import { Metronome } from '../../services/firstAid/metronome';
import { useTheme } from '../../theme';
import { EmergencyCallButton } from '../Helplines/EmergencyCallButton';
import { AppText, Button, Icon, IconButton, useLayoutStyles } from '../ui';
import { useStyles } from './style';

const BEAT_POSITIONS = [0, 1, 2, 3];

/** Steps from light to light rather than animating, so that it also works with reduced motion. */
function BeatLights({ beatCount }: { beatCount: number }): ReactElement {
    const styles = useStyles();
    const litPosition = (beatCount - 1) % BEAT_POSITIONS.length;
    return (
        <View aria-hidden style={styles.beatLights}>
            {BEAT_POSITIONS.map((position) => (
                <View
                    key={position}
                    style={[styles.beatLight, position === litPosition && styles.litBeatLight]}
                >
                    {position === litPosition && <Icon name="heart" size={26} color="teal" />}
                </View>
            ))}
        </View>
    );
}

/** The footer of a CPR topic: Call 999 and the compression metronome. */
export function CprControls(): ReactElement {
    const { t } = useTranslation('firstAid');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    const gateways = useGateways();
    const [metronome] = useState(() => new Metronome(gateways));
    const { isRunning, isSoundStopped, beatCount } = useSyncExternalStore(
        useCallback((onChange) => metronome.state.subscribe(onChange), [metronome]),
        () => metronome.state.get(),
    );
    // No other screen has a control that stops it.
    useFocusEffect(useCallback(() => () => metronome.stop(), [metronome]));

    const startMetronome = (): void => metronome.start(t('metronome.lockScreenTitle'));

    return (
        <>
            {isRunning && (
                <View style={styles.beatPanel}>
                    <View style={layout.row}>
                        <BeatLights beatCount={beatCount} />
                        {isSoundStopped && (
                            <IconButton
                                icon="volume-off"
                                color="amber"
                                label={t('metronome.resumeSound')}
                                onPress={startMetronome}
                            />
                        )}
                    </View>
                    {/* At large text sizes, the caption would leave no room for the steps. */}
                    {!isLargeText && (
                        <AppText variant="label" color="white" align="center" aria-live="polite">
                            {isSoundStopped
                                ? t('metronome.soundStopped')
                                : t('metronome.rate', { value: COMPRESSIONS_PER_MINUTE })}
                        </AppText>
                    )}
                </View>
            )}
            <View style={styles.actions}>
                <EmergencyCallButton style={styles.action} />
                <Button
                    icon={isRunning ? 'stop' : 'metronome'}
                    label={t(isRunning ? 'metronome.stop' : 'metronome.start')}
                    style={styles.action}
                    onPress={isRunning ? () => metronome.stop() : startMetronome}
                />
            </View>
        </>
    );
}
