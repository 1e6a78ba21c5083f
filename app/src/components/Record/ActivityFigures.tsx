import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../providers/useFormatter';
import { Figure } from '../ui';
import { formatDuration, formatKilometres, UNKNOWN_FIGURE } from './formatFigures';
import { useStyles } from './style';

export function DistanceFigure({ distanceM }: { distanceM: number }): ReactElement {
    const { t } = useTranslation(['recording', 'common']);
    return (
        <Figure
            variant="figure"
            label={t('distance')}
            value={formatKilometres(distanceM)}
            unit={t('common:unit.km')}
            style={useStyles().mainFigure}
        />
    );
}

export function DurationFigure({ durationS }: { durationS: number }): ReactElement {
    const { t } = useTranslation('recording');
    return (
        <Figure
            variant="figure"
            label={t('duration')}
            value={formatDuration(durationS)}
            style={useStyles().mainFigure}
        />
    );
}

/** A smaller figure; three fit in a row. */
export function MinorFigure(props: ComponentProps<typeof Figure>): ReactElement {
    return <Figure variant="section" style={useStyles().minorFigure} {...props} />;
}

export function SpeedFigure({
    label,
    speedKmh,
}: {
    label: string;
    speedKmh: number | null;
}): ReactElement {
    const { t } = useTranslation();
    return (
        <MinorFigure
            label={label}
            value={speedKmh?.toFixed(1) ?? UNKNOWN_FIGURE}
            unit={t('unit.kmh')}
        />
    );
}

export function StepsFigure({
    steps,
    isPartial,
}: {
    steps: number | null;
    isPartial: boolean;
}): ReactElement {
    const { t } = useTranslation('recording');
    const formatter = useFormatter();
    return (
        <MinorFigure
            label={t(isPartial ? 'partialSteps' : 'steps')}
            value={steps === null ? UNKNOWN_FIGURE : formatter.formatInteger(steps)}
        />
    );
}
