import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { selectRecordingRoute } from '../../reducers/recording.selectors';
import { useAppSelector } from '../../store/useAppSelector';
import { RouteMap } from '../Map/RouteMap';
import { AppText, Touchable } from '../ui';
import { PANEL_OVERLAP, useStyles } from './style';
import { useLiveSelector } from './useLiveSelector';

function SosButton(): ReactElement {
    const { t } = useTranslation('recording');
    const styles = useStyles();
    const navigation = useNavigation();
    return (
        <Touchable
            aria-label={t('sos')}
            onPress={() => navigation.navigate('Sos')}
            style={styles.sosButton}
        >
            <AppText variant="label" color="white" allowFontScaling={false} style={styles.sosLabel}>
                {t('sos')}
            </AppText>
        </Touchable>
    );
}

export function LiveMap({ topInset }: { topInset: number }): ReactElement {
    const { recording } = useServices();
    const route = useAppSelector(selectRecordingRoute);
    const position = useLiveSelector((state) => state.locationService.lastFix);
    const pointCount = useLiveSelector((state) => state.recording.activity?.pointCount ?? 0);
    const segments = useMemo(
        () => (pointCount > 0 ? recording.getSegments() : []),
        [recording, pointCount],
    );
    const fitTo = useMemo(() => (route ? undefined : segments.flat()), [route, segments]);
    return (
        <RouteMap
            route={route?.path}
            recordedSegments={segments}
            position={position}
            isFollowingInitially
            fitTo={fitTo}
            fitKey="recording"
            insets={{ top: topInset, bottom: PANEL_OVERLAP }}
            controls={<SosButton />}
        />
    );
}
