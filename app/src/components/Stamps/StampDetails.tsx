import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { assessFix } from '../../domain/stamps/assessFix';
import { useFormatter } from '../../providers/useFormatter';
import { LocationPrompt } from '../Location/LocationPrompt';
import type { LocationStatus } from '../Location/useLocation';
import { Banner, Button, useLayoutStyles, useLinks } from '../ui';
import { PositionNotice } from './PositionNotice';
import { StampCelebration } from './StampCelebration';
import { StampImage } from './StampImage';
import { useStyles } from './style';
import type { StampCollector } from './useStampCollector';
import type { StampSlot } from './useStampSlots';

interface StampDetailsProps {
    slot: StampSlot;
    remainingCount: number;
    location: LocationStatus;
    nowMs: number;
    collector: StampCollector;
    onClose: () => void;
}

/** The content of one stamp's sheet. */
export function StampDetails({
    slot: { spot, index, collectedAt },
    remainingCount,
    location: { access, canLocate, fix },
    nowMs,
    collector: { attempt, collectStamp },
    onClose,
}: StampDetailsProps): ReactElement {
    const { t } = useTranslation(['stamps', 'common']);
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const { openMaps } = useLinks();
    const status = attempt?.spotId === spot.id ? attempt.status : null;
    const isJustCollected = collectedAt !== null && status !== null;
    const hasAccess = canLocate && access.isPrecise;
    const assessment = assessFix(fix, spot, nowMs);
    const image = <StampImage drawing={spot.drawing} index={index} collectedAt={collectedAt} />;

    function renderNotice(): ReactElement {
        if (isJustCollected) {
            return (
                <Banner
                    icon="party-popper"
                    tone="success"
                    title={t('justCollected')}
                    message={
                        remainingCount > 0
                            ? t('remaining', { count: remainingCount })
                            : t('complete')
                    }
                />
            );
        }
        if (collectedAt) {
            const time = formatter.formatDateTime(Date.parse(collectedAt), nowMs);
            return <Banner icon="check-circle" tone="success" title={t('collectedAt', { time })} />;
        }
        if (status === 'saveFailed') {
            return (
                <Banner
                    icon="alert-circle"
                    tone="danger"
                    title={t('saveFailedTitle')}
                    message={t('saveFailedMessage')}
                />
            );
        }
        return hasAccess ? (
            <PositionNotice assessment={assessment} position={fix} spot={spot} />
        ) : (
            <LocationPrompt isPreciseRequired message={t('locationReason')} />
        );
    }

    return (
        <View style={layout.column}>
            <View style={styles.stampPad}>
                {isJustCollected ? (
                    <StampCelebration>{image}</StampCelebration>
                ) : (
                    <View style={styles.largeStamp}>{image}</View>
                )}
            </View>
            {renderNotice()}
            {!collectedAt && hasAccess && (
                <Button
                    label={t('collect')}
                    icon="stamper"
                    isDisabled={assessment === 'tooFar' || assessment === 'mocked'}
                    isBusy={status === 'pending'}
                    onPress={() => void collectStamp(spot)}
                />
            )}
            {isJustCollected ? (
                <Button label={t('common:done')} onPress={onClose} />
            ) : (
                <Button
                    label={t('common:directions')}
                    icon="directions"
                    variant="outline"
                    onPress={() => openMaps(spot)}
                />
            )}
        </View>
    );
}
