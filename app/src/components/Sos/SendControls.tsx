import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PositionReport } from '../../domain/sos/positionReport';
import { useGateways, useServices } from '../../providers/ServicesProvider';
import { createSafetyMessage, type SafetyTemplate } from '../../services/sos/safetyMessage';
import { useAppSelector } from '../../store/useAppSelector';
import { AppText, Button, Sheet, useDialog } from '../ui';
import { useStyles } from './style';

/** Opens the SMS composer. The sheet that the user returns to never claims that a message was sent. */
export function SendControls({ report }: { report: PositionReport | null }): ReactElement {
    const { t, i18n } = useTranslation(['sos', 'common']);
    const styles = useStyles();
    const { sos } = useServices();
    const { sharing } = useGateways();
    const showDialog = useDialog();
    const lastCheck = useAppSelector((state) => state.sos.lastCheck);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const outcome = lastCheck?.isComposerOpened ? 'opened' : 'notOpened';

    async function openComposer(template: SafetyTemplate): Promise<void> {
        await sos.openComposer(createSafetyMessage(template, report, i18n));
        setIsSheetOpen(true);
    }

    async function shareMessage(): Promise<void> {
        const message = lastCheck?.message ?? '';
        try {
            await sharing.shareText(message);
        } catch {
            await showDialog({ title: t('safetyCheck.shareFailed'), message });
        }
    }

    return (
        <View style={styles.templateButtons}>
            <Button
                icon="check-circle"
                label={t('safetyCheck.safe')}
                style={styles.templateButton}
                onPress={() => void openComposer('safe')}
            />
            <Button
                icon="alert"
                variant="danger"
                label={t('safetyCheck.help')}
                style={styles.templateButton}
                onPress={() => void openComposer('help')}
            />
            <Sheet
                isOpen={isSheetOpen}
                title={t(`safetyCheck.${outcome}`)}
                onClose={() => setIsSheetOpen(false)}
            >
                <AppText>{t(`safetyCheck.${outcome}Message`)}</AppText>
                <Button
                    icon="share-variant"
                    variant={lastCheck?.isComposerOpened ? 'outline' : 'primary'}
                    label={t('safetyCheck.share')}
                    onPress={() => void shareMessage()}
                />
                {lastCheck?.isComposerOpened && (
                    <Button label={t('common:done')} onPress={() => setIsSheetOpen(false)} />
                )}
            </Sheet>
        </View>
    );
}
