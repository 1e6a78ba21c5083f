import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActivityKind } from '../../domain/recording/activityRecord';
import { useFormatter } from '../../providers/useFormatter';
import { describeOffTrail } from '../../services/recording/offTrailNotifier';
import { useTheme } from '../../theme';
import { AppText, Icon, useLayoutStyles } from '../ui';
import { useStyles } from './style';
import { useLiveSelector } from './useLiveSelector';

/** The arrow points to the trail as the map shows it, with north at the top. */
export function OffTrailBanner({ kind }: { kind: ActivityKind }): ReactElement | null {
    const { i18n } = useTranslation();
    const formatter = useFormatter();
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    const offset = useLiveSelector(({ recording }) => recording.activity?.offTrail);
    if (!offset) {
        return null;
    }
    const { title, body } = describeOffTrail({ i18n, formatter }, kind, offset);
    return (
        <View accessible role="alert" style={styles.offTrailBanner}>
            {!isLargeText && (
                <View
                    style={[
                        styles.directionArrow,
                        { transform: [{ rotate: `${offset.bearingDegrees}deg` }] },
                    ]}
                >
                    <Icon name="arrow-up-bold" size={22} color="amber" />
                </View>
            )}
            <View style={layout.fill}>
                <AppText variant={isLargeText ? 'label' : 'cardTitle'} color="black">
                    {title}
                </AppText>
                <AppText variant="chip" color="black">
                    {body}
                </AppText>
            </View>
        </View>
    );
}
