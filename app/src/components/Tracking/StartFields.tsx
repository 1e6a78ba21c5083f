import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectReadinessIssues } from '../../reducers/tracking.selectors';
import { useAppSelector } from '../../store/useAppSelector';
import { AppText, Card, ListRow, RowGroup, SwitchRow, TextField } from '../ui';
import { IssueRow, ReadyRow } from './ReadinessRows';
import { ReturnTimeRow } from './ReturnTimeRow';
import type { StartForm } from './useStartForm';

/** The number, the consent text, the options and the readiness check. */
export function StartFields({ form }: { form: StartForm }): ReactElement {
    const { t } = useTranslation('tracking');
    const { values, hasPhoneError, phoneInputRef, changeValues } = form;
    const issues = useAppSelector(selectReadinessIssues);
    // Start requests both permissions, so before the first request neither is a problem.
    const isBeforeFirstRequest = useAppSelector(
        (state) => state.locationService.access.background === 'undetermined',
    );
    const shownIssues = isBeforeFirstRequest
        ? issues.filter((issue) => issue !== 'notAlways' && issue !== 'notifications')
        : issues;

    return (
        <>
            <Card>
                <TextField
                    ref={phoneInputRef}
                    label={t('phone.label')}
                    prefix="+852"
                    hint={t('phone.hint')}
                    error={hasPhoneError ? t('phone.error') : null}
                    value={values.phone}
                    onChangeText={(phone) => changeValues({ phone })}
                    inputMode="numeric"
                    autoComplete="tel"
                    returnKeyType="done"
                />
                <AppText variant="secondary" color="text">
                    {t(values.isRetentionExtended ? 'consentExtended' : 'consent')}
                </AppText>
                <AppText variant="label">{t('emergencyNote')}</AppText>
            </Card>
            <RowGroup>
                <ReturnTimeRow
                    tripPlan={values.tripPlan}
                    onChange={(tripPlan) => changeValues({ tripPlan })}
                />
                <SwitchRow
                    icon="calendar-week"
                    title={t('retention.title')}
                    subtitle={t('retention.hint')}
                    value={values.isRetentionExtended}
                    onChange={(isRetentionExtended) => changeValues({ isRetentionExtended })}
                />
                {isBeforeFirstRequest && (
                    <ListRow
                        icon="map-marker-check"
                        title={t('always.notice')}
                        subtitle={t('always.noticeHint')}
                    />
                )}
                {issues.length === 0 && <ReadyRow />}
                {shownIssues.map((issue) => (
                    <IssueRow key={issue} issue={issue} />
                ))}
            </RowGroup>
        </>
    );
}
