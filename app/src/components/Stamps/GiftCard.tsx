import { createGiftQrPayload, formatGiftCode, type Gift } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useFormatter } from '../../providers/useFormatter';
import { useNow } from '../../providers/useNow';
import { AppText, Banner, Card } from '../ui';
import { useStyles } from './style';

const QR_CODE_SIZE = 248;
/** Scanners need four blank modules around the symbol. */
const QUIET_ZONE = 48;

export function GiftCard({ gift: { code, redeemedAt } }: { gift: Gift }): ReactElement {
    const { t } = useTranslation('stamps');
    const styles = useStyles();
    const formatter = useFormatter();
    const nowMs = useNow();
    if (redeemedAt) {
        return (
            <Banner
                icon="gift-open"
                title={t('gift.redeemed')}
                message={t('gift.redeemedAt', {
                    code: formatGiftCode(code),
                    time: formatter.formatDateTime(Date.parse(redeemedAt), nowMs),
                })}
            />
        );
    }
    return (
        <Card style={styles.gift}>
            <AppText variant="headline" role="heading" align="center">
                {t('gift.ready')}
            </AppText>
            <View accessible role="img" aria-label={t('gift.qrCode')} style={styles.qrCode}>
                <QRCode
                    value={createGiftQrPayload(code)}
                    size={QR_CODE_SIZE}
                    quietZone={QUIET_ZONE}
                    color="black"
                    backgroundColor="white"
                />
            </View>
            <AppText
                variant="headline"
                selectable
                aria-label={[...code].join(' ')}
                style={styles.shortCode}
            >
                {formatGiftCode(code)}
            </AppText>
            <AppText variant="secondary" align="center">
                {t('gift.instructions')}
            </AppText>
        </Card>
    );
}
