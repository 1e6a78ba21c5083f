import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SECOND_MS } from '../../domain/time';
import { useServices } from '../../providers/ServicesProvider';
import { useNow } from '../../providers/useNow';
import {
    selectRecordingKind,
    selectRecordingRoute,
    selectRecordingStatus,
} from '../../reducers/recording.selectors';
import { useAppSelector } from '../../store/useAppSelector';
import {
    DistanceFigure,
    DurationFigure,
    MinorFigure,
    SpeedFigure,
    StepsFigure,
} from './ActivityFigures';
import { UNKNOWN_FIGURE } from './formatFigures';
import { useStyles } from './style';
import { useGpsQuality } from './useGpsQuality';
import { useLiveSelector } from './useLiveSelector';

// Each figure selects its own value, so a fix re-renders only those that it changes.

function LiveDistance(): ReactElement {
    const distanceM = useLiveSelector(({ recording }) => recording.activity?.distanceM ?? 0);
    return <DistanceFigure distanceM={distanceM} />;
}

function LiveDuration(): ReactElement {
    const { recording } = useServices();
    useNow(SECOND_MS);
    return <DurationFigure durationS={recording.getDurationMs() / SECOND_MS} />;
}

function LiveSpeed(): ReactElement {
    const { t } = useTranslation('recording');
    const speedKmh = useLiveSelector(({ recording }) => recording.activity?.speedKmh ?? 0);
    const isRecording = useAppSelector(selectRecordingStatus) === 'recording';
    const isKnown = useGpsQuality().level === 'good' && isRecording;
    return <SpeedFigure label={t('speed')} speedKmh={isKnown ? speedKmh : null} />;
}

function LiveSteps(): ReactElement {
    const steps = useLiveSelector(({ recording }) => recording.activity?.steps ?? null);
    const isPartial = useAppSelector(({ recording }) => !!recording.activity?.isStepCountPartial);
    return <StepsFigure steps={steps} isPartial={isPartial} />;
}

function LiveRemaining(): ReactElement | null {
    const { t } = useTranslation(['recording', 'common']);
    const remainingM = useLiveSelector(({ recording }) => recording.activity?.remainingM ?? null);
    return remainingM === null ? null : (
        <MinorFigure
            label={t('remaining')}
            value={(remainingM / 1000).toFixed(1)}
            unit={t('common:unit.km')}
        />
    );
}

function LiveAltitude(): ReactElement {
    const { t } = useTranslation(['recording', 'common']);
    const altitudeM = useLiveSelector(
        ({ locationService }) => locationService.lastFix?.altitudeM ?? null,
    );
    const isKnown = useGpsQuality().level === 'good' && altitudeM !== null;
    return (
        <MinorFigure
            label={t('altitude')}
            value={isKnown ? String(Math.round(altitudeM)) : UNKNOWN_FIGURE}
            unit={t('common:unit.m')}
        />
    );
}

export function LiveMainFigures(): ReactElement {
    return (
        <View style={useStyles().figureRow}>
            <LiveDistance />
            <LiveDuration />
        </View>
    );
}

export function LiveMinorFigures(): ReactElement {
    const kind = useAppSelector(selectRecordingKind);
    const hasRoute = useAppSelector(selectRecordingRoute) !== null;
    return (
        <View style={useStyles().figureRow}>
            <LiveSpeed />
            {kind === 'hike' && <LiveSteps />}
            {(kind === 'ride' || !hasRoute) && <LiveAltitude />}
            <LiveRemaining />
        </View>
    );
}
