import { TRACKING_DURATION_MS, type TripPlan } from '@waypost/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../providers/useFormatter';
import { useNow } from '../../providers/useNow';
import { Sheet, type ListRowProps } from '../ui';
import { ActionRow } from './ActionRow';
import { ReturnTimePicker } from './ReturnTimePicker';

interface ReturnTimeRowProps {
    tripPlan: TripPlan;
    /** Omit before tracking has started. */
    expiresAtMs?: number;
    onChange: (tripPlan: TripPlan) => void;
}

/** Shows the planned return time, and opens its picker. */
export function ReturnTimeRow({
    tripPlan,
    expiresAtMs,
    onChange,
}: ReturnTimeRowProps): ReactElement {
    const { t } = useTranslation(['tracking', 'common']);
    const formatter = useFormatter();
    const nowMs = useNow();
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const returnAtMs = tripPlan.plannedReturnAt ? Date.parse(tripPlan.plannedReturnAt) : null;

    function describePlan(): Pick<ListRowProps, 'title' | 'subtitle' | 'tone'> {
        if (returnAtMs === null) {
            return { title: t('return.title'), subtitle: tripPlan.trailName ?? t('return.hint') };
        }
        const time = formatter.formatDateTime(returnAtMs, nowMs);
        return returnAtMs <= nowMs
            ? {
                  title: t('return.overdue', { time }),
                  subtitle: t('return.overdueHint'),
                  tone: 'warning',
              }
            : {
                  title: t('return.planned', { time }),
                  subtitle: tripPlan.trailName ?? t('return.plannedHint'),
                  tone: 'success',
              };
    }

    function handlePick(timeMs: number | null): void {
        const plannedReturnAt = timeMs === null ? undefined : new Date(timeMs).toISOString();
        setIsPickerOpen(false);
        onChange({ ...tripPlan, plannedReturnAt });
    }

    return (
        <>
            <ActionRow
                {...describePlan()}
                icon="flag-checkered"
                actionLabel={t(returnAtMs === null ? 'return.add' : 'common:change')}
                onPress={() => setIsPickerOpen(true)}
            />
            <Sheet
                isOpen={isPickerOpen}
                title={t('return.title')}
                onClose={() => setIsPickerOpen(false)}
            >
                <ReturnTimePicker
                    valueMs={returnAtMs}
                    latestMs={expiresAtMs ?? nowMs + TRACKING_DURATION_MS}
                    onPick={handlePick}
                />
            </Sheet>
        </>
    );
}
