import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecordingStatus } from '../../services/recording/recordingSession';
import type { ColorName } from '../../theme';
import { AppText, Icon, useLayoutStyles, type IconName } from '../ui';
import { useGpsQuality, type GpsQuality } from './useGpsQuality';

interface Appearance {
    icon: IconName;
    color: ColorName;
}

const STATUS_APPEARANCES: Record<RecordingStatus, Appearance> = {
    recording: { icon: 'record-circle', color: 'dangerText' },
    paused: { icon: 'pause-circle', color: 'warningText' },
    interrupted: { icon: 'alert-circle', color: 'warningText' },
};

const GPS_APPEARANCES: Record<GpsQuality['level'], Appearance> = {
    good: { icon: 'signal-cellular-3', color: 'link' },
    weak: { icon: 'signal-cellular-1', color: 'warningText' },
    searching: { icon: 'signal-cellular-outline', color: 'secondaryText' },
};

function StatusLabel({ icon, color, text }: Appearance & { text: string }): ReactElement {
    const layout = useLayoutStyles();
    return (
        <View style={[layout.tightRow, layout.shrink]}>
            <Icon name={icon} size={18} color={color} />
            <AppText variant="chip" color={color} style={layout.shrink}>
                {text}
            </AppText>
        </View>
    );
}

export function RecordingStatusLabel({ status }: { status: RecordingStatus }): ReactElement {
    const { t } = useTranslation('recording');
    return <StatusLabel {...STATUS_APPEARANCES[status]} text={t(`status.${status}`)} />;
}

export function GpsLabel(): ReactElement {
    const { t } = useTranslation('recording');
    const quality = useGpsQuality();
    const text =
        quality.level === 'good'
            ? t('gps.good', { accuracy: Math.ceil(quality.accuracyM) })
            : t(`gps.${quality.level}`);
    return <StatusLabel {...GPS_APPEARANCES[quality.level]} text={text} />;
}
