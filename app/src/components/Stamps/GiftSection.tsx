import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/ServicesProvider';
import { useAppSelector } from '../../store/useAppSelector';
import { Banner } from '../ui';
import { GiftCard } from './GiftCard';

/** The gift code, or why a complete card does not have one yet. */
export function GiftSection({ isComplete }: { isComplete: boolean }): ReactElement | null {
    const { t } = useTranslation(['stamps', 'common']);
    const { stamps } = useServices();
    const { gift, giftRequestStatus, hasReadFailure } = useAppSelector((state) => state.stamps);
    const retryAction = { label: t('common:retry'), onPress: () => void stamps.refreshGift() };
    // A content update can complete the card too, by removing its last missing spot.
    const isGiftDue = isComplete || gift !== null;

    useFocusEffect(
        useCallback(() => {
            if (isGiftDue) {
                void stamps.refreshGift();
            }
        }, [isGiftDue, stamps]),
    );

    if (gift) {
        return <GiftCard gift={gift} />;
    }
    if (hasReadFailure) {
        return (
            <Banner
                icon="alert-circle"
                tone="danger"
                title={t('readFailed')}
                action={retryAction}
            />
        );
    }
    if (!isComplete) {
        return null;
    }
    return giftRequestStatus === 'failed' ? (
        <Banner
            icon="cloud-off-outline"
            tone="warning"
            title={t('gift.failedTitle')}
            message={t('gift.failedMessage')}
            action={retryAction}
        />
    ) : (
        <Banner icon="gift" title={t('complete')} message={t('gift.pending')} />
    );
}
