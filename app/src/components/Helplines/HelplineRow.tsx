import type { Helpline } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGateways } from '../../providers/ServicesProvider';
import { formatPhoneNumber } from '../../services/formatter';
import { useTheme } from '../../theme';
import { AppText, IconTile, ListRow, showToast, useLinks } from '../ui';

export function HelplineRow({ helpline }: { helpline: Helpline }): ReactElement {
    const { t } = useTranslation('info');
    const { linking } = useGateways();
    const { callNumber } = useLinks();
    const { isLargeText } = useTheme();
    const { channel, group, name, note } = helpline;
    const phone = formatPhoneNumber(helpline.phone);
    const isEmergencyCall = group === 'emergency' && channel === 'call';

    async function openComposer(): Promise<void> {
        if (!(await linking.openUrl(`sms:${helpline.phone}`))) {
            showToast(t('helplines.smsFailed', { phone }));
        }
    }

    return (
        <ListRow
            title={name}
            trailing={
                !isLargeText && (
                    <IconTile
                        name={channel === 'sms' ? 'message-text' : 'phone'}
                        tone={isEmergencyCall ? 'danger' : 'neutral'}
                    />
                )
            }
            onPress={() => (channel === 'sms' ? void openComposer() : callNumber(helpline.phone))}
            accessibilityProps={{
                'aria-label': [t(`helplines.${channel}`, { name, phone }), note]
                    .filter(Boolean)
                    .join('. '),
            }}
        >
            <AppText variant="section" color={isEmergencyCall ? 'dangerText' : 'link'}>
                {phone}
            </AppText>
            {note !== null && <AppText variant="secondary">{note}</AppText>}
        </ListRow>
    );
}
