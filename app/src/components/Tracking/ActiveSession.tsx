import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EXPIRY_REMINDER_LEAD_MS, RENEWAL_WINDOW_MS } from '../../domain/tracking/schedule';
import { useServices } from '../../providers/ServicesProvider';
import { useFormatter } from '../../providers/useFormatter';
import { useNow } from '../../providers/useNow';
import {
    getRemainingMinutes,
    getVisibility,
    isLocationIssue,
    selectReadinessIssues,
} from '../../reducers/tracking.selectors';
import { formatPhoneNumber } from '../../services/formatter';
import type { SessionSummary } from '../../services/tracking/trackingState';
import { useAppSelector } from '../../store/useAppSelector';
import { AppText, Banner, Button, Card, RowGroup, showToast, useLayoutStyles } from '../ui';
import { ContactRow } from './ContactRow';
import { CountdownRing } from './CountdownRing';
import { IssueRow, ReadyRow } from './ReadinessRows';
import { ReturnTimeRow } from './ReturnTimeRow';
import { useStyles } from './style';

export function ActiveSession({ session }: { session: SessionSummary }): ReactElement {
    const { t } = useTranslation('tracking');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const { tracking } = useServices();
    const nowMs = useNow();
    const issues = useAppSelector(selectReadinessIssues);
    const hasSaveFailure = useAppSelector((state) => state.tracking.hasSaveFailure);

    const locationIssues = issues.filter(isLocationIssue);
    const otherIssues = issues.filter((issue) => !isLocationIssue(issue));
    const visibility = getVisibility(session, nowMs);
    const remainingMs = session.expiresAtMs - nowMs;
    const isEndingSoon = remainingMs <= EXPIRY_REMINDER_LEAD_MS;

    async function renewTracking(): Promise<void> {
        await tracking.renew();
        showToast(t('renewed'));
    }

    return (
        <>
            {locationIssues.length > 0 && (
                <RowGroup>
                    {locationIssues.map((issue) => (
                        <IssueRow key={issue} issue={issue} />
                    ))}
                </RowGroup>
            )}
            {hasSaveFailure && (
                <Banner
                    icon="harddisk-remove"
                    tone="warning"
                    title={t('saveFailure.title')}
                    message={t('saveFailure.message')}
                />
            )}
            <Card style={styles.countdownCard}>
                <CountdownRing
                    remainingMinutes={getRemainingMinutes(session, nowMs)}
                    color={visibility === 'visible' && !isEndingSoon ? 'link' : 'amber'}
                />
                <View style={layout.tightColumn}>
                    <AppText
                        variant="cardTitle"
                        align="center"
                        aria-live="polite"
                        color={visibility === 'visible' ? 'text' : 'warningText'}
                    >
                        {t(`visibility.${visibility}`)}
                    </AppText>
                    <AppText variant="secondary" align="center">
                        {t('sessionLine', {
                            phone: formatPhoneNumber(session.phone),
                            time: formatter.formatDateTime(session.expiresAtMs, nowMs),
                        })}
                    </AppText>
                </View>
                {remainingMs <= RENEWAL_WINDOW_MS && (
                    <Button
                        isCompact
                        icon="refresh"
                        label={t('renew')}
                        variant={isEndingSoon ? 'primary' : 'tonal'}
                        onPress={() => void renewTracking()}
                        style={styles.fullWidth}
                    />
                )}
                <AppText variant="secondary" align="center">
                    {t('emergencyNote')}
                </AppText>
            </Card>
            <RowGroup>
                <ContactRow session={session} nowMs={nowMs} />
                <ReturnTimeRow
                    tripPlan={session.tripPlan}
                    expiresAtMs={session.expiresAtMs}
                    onChange={(tripPlan) => void tracking.updateTripPlan(tripPlan)}
                />
                {issues.length === 0 && <ReadyRow />}
                {otherIssues.map((issue) => (
                    <IssueRow key={issue} issue={issue} />
                ))}
            </RowGroup>
        </>
    );
}
