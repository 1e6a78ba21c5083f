import { useNavigation } from '@react-navigation/native';
import type { WeatherWarning } from '@waypost/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { classifyWarning } from '../../domain/weather/warningKind';
import { useFormatter } from '../../providers/useFormatter';
import { LEVEL_APPEARANCES } from '../Alerts/appearance';
import { AppText, Button, Card, Sheet, useLayoutStyles } from '../ui';
import { WARNING_APPEARANCES } from './appearance';
import { useStyles } from './style';
import { WarningStrip } from './WarningStrip';

export function WarningCard({
    warning,
    nowMs,
}: {
    warning: WeatherWarning;
    nowMs: number;
}): ReactElement {
    const { t } = useTranslation('weather');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const formatter = useFormatter();
    const navigation = useNavigation();
    const [isStatementOpen, setIsStatementOpen] = useState(false);
    const { kind, level } = classifyWarning(warning.code);
    const { icon, guideId } = WARNING_APPEARANCES[kind];

    return (
        <Card>
            <WarningStrip icon={icon} label={warning.name} colors={LEVEL_APPEARANCES[level]} />
            <View style={layout.tightColumn}>
                <AppText variant="cardTitle">{t(`action.${kind}`)}</AppText>
                <AppText>{t(`advice.${kind}`)}</AppText>
                <AppText variant="secondary">
                    {t('issuedAt', {
                        time: formatter.formatDateTime(Date.parse(warning.issuedAt), nowMs),
                    })}
                </AppText>
            </View>
            {(guideId !== undefined || warning.details.length > 0) && (
                <View style={layout.wrappingRow}>
                    {guideId !== undefined && (
                        <Button
                            isCompact
                            variant="tonal"
                            label={t('readGuide')}
                            style={styles.warningAction}
                            onPress={() => navigation.navigate('SafetyGuide', { guideId })}
                        />
                    )}
                    {warning.details.length > 0 && (
                        <Button
                            isCompact
                            variant="tonal"
                            label={t('statement')}
                            style={styles.warningAction}
                            onPress={() => setIsStatementOpen(true)}
                        />
                    )}
                </View>
            )}
            <Sheet
                title={warning.name}
                isOpen={isStatementOpen}
                onClose={() => setIsStatementOpen(false)}
            >
                <Card>
                    {warning.details.map((paragraph, index) => (
                        <AppText key={index}>{paragraph}</AppText>
                    ))}
                    <AppText variant="secondary">{t('credit')}</AppText>
                </Card>
            </Sheet>
        </Card>
    );
}
