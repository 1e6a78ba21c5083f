import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../domain/time';
import { useFormatter } from '../../providers/useFormatter';
import { useNow } from '../../providers/useNow';
import { useTheme } from '../../theme';
import { AppText, Icon, Touchable, useLayoutStyles } from '../ui';
import { DistrictSheet } from '../Weather/DistrictSheet';
import { useDistrictName } from '../Weather/useDistrictName';
import { useStyles } from './style';
import type { SearchOrigin } from './useSearchOrigin';

const MAX_CURRENT_FIX_AGE_MS = 5 * MINUTE_MS;

/** Says where distances are measured from, and lets the user change that. */
export function OriginRow({ origin }: { origin: SearchOrigin }): ReactElement {
    const { t } = useTranslation(['info', 'common']);
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const getDistrictName = useDistrictName();
    const { isLargeText } = useTheme();
    const nowMs = useNow();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function describeOrigin(): string {
        if (origin.districtId) {
            return t('nearby.fromDistrict', { name: getDistrictName(origin.districtId) });
        }
        const fixAgeMs = nowMs - (origin.fix?.t ?? nowMs);
        return fixAgeMs > MAX_CURRENT_FIX_AGE_MS
            ? t('nearby.fromOldPosition', { age: formatter.formatAge(fixAgeMs) })
            : t('nearby.fromPosition');
    }

    return (
        <>
            <Touchable style={styles.originRow} onPress={() => setIsSheetOpen(true)}>
                <Icon
                    name={origin.districtId ? 'map-marker' : 'crosshairs-gps'}
                    size={20}
                    color="secondaryText"
                />
                <AppText variant="secondary" style={layout.fill}>
                    {describeOrigin()}
                </AppText>
                {isLargeText ? (
                    <Icon name="chevron-down" color="link" />
                ) : (
                    <AppText variant="label" color="link">
                        {t('common:change')}
                    </AppText>
                )}
            </Touchable>
            <DistrictSheet
                isOpen={isSheetOpen}
                onClose={() => setIsSheetOpen(false)}
                value={origin.districtId}
                onChange={origin.chooseDistrict}
            />
        </>
    );
}
