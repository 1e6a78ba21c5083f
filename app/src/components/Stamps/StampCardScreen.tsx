import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { assessFix } from '../../domain/stamps/assessFix';
import { SECOND_MS } from '../../domain/time';
import { useServices } from '../../providers/ServicesProvider';
import { useNow } from '../../providers/useNow';
import { LocationPrompt } from '../Location/LocationPrompt';
import { useLocation } from '../Location/useLocation';
import { AppText, Button, EmptyState, Screen, Sheet, Skeleton } from '../ui';
import { GiftSection } from './GiftSection';
import { PaperCard } from './PaperCard';
import { StampDetails } from './StampDetails';
import { useStampCollector } from './useStampCollector';
import { useStampSlots } from './useStampSlots';

/** Well below the age at which a fix is stale. */
const CLOCK_INTERVAL_MS = 5 * SECOND_MS;

export function StampCardScreen(): ReactElement {
    const { t } = useTranslation('stamps');
    const { stamps } = useServices();
    const { attractions, slots, collectedCount } = useStampSlots();
    const remainingCount = slots.length - collectedCount;
    const location = useLocation({ isWatching: remainingCount > 0 });
    const nowMs = useNow(CLOCK_INTERVAL_MS);
    const collector = useStampCollector();
    const [selectedId, setSelectedId] = useState<string | null>(null);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const selectedSlot = slots.find(({ spot }) => spot.id === selectedId);
    const collectableSpot = slots.find(
        ({ spot, collectedAt }) => !collectedAt && assessFix(location.fix, spot, nowMs) === 'valid',
    )?.spot;

    function openSheet(spotId: string): void {
        collector.clearAttempt();
        setSelectedId(spotId);
        setIsSheetOpen(true);
    }

    // The attractions are bundled, so the card shows without a connection and without a banner.
    function renderCard(): ReactElement {
        if (!attractions.data) {
            return <Skeleton rowCount={5} />;
        }
        if (slots.length === 0) {
            return (
                <EmptyState icon="stamper" title={t('emptyTitle')} message={t('emptyMessage')} />
            );
        }
        return (
            <PaperCard
                slots={slots}
                collectedCount={collectedCount}
                position={location.fix}
                onSelect={openSheet}
            />
        );
    }

    return (
        <Screen
            title={t('title')}
            onRefresh={() => attractions.refresh().then(() => stamps.refreshGift())}
            footer={
                collectableSpot && (
                    <>
                        <AppText
                            variant="label"
                            align="center"
                            numberOfLines={2}
                            aria-live="polite"
                        >
                            {t('arrivedAt', { title: collectableSpot.title })}
                        </AppText>
                        <Button
                            label={t('collect')}
                            icon="stamper"
                            onPress={() => {
                                openSheet(collectableSpot.id);
                                void collector.collectStamp(collectableSpot);
                            }}
                        />
                    </>
                )
            }
        >
            <GiftSection isComplete={slots.length > 0 && remainingCount === 0} />
            {remainingCount > 0 && (
                <LocationPrompt isPreciseRequired message={t('locationReason')} />
            )}
            {renderCard()}
            {selectedSlot && (
                <Sheet
                    isOpen={isSheetOpen}
                    title={selectedSlot.spot.title}
                    onClose={() => setIsSheetOpen(false)}
                >
                    <StampDetails
                        slot={selectedSlot}
                        remainingCount={remainingCount}
                        location={location}
                        nowMs={nowMs}
                        collector={collector}
                        onClose={() => setIsSheetOpen(false)}
                    />
                </Sheet>
            )}
        </Screen>
    );
}
