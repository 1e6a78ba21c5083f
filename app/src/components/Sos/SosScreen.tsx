import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EMERGENCY_NUMBER } from '../../domain/links';
import { isOutsideHongKong } from '../../domain/sos/isOutsideHongKong';
import { LocationPrompt } from '../Location/LocationPrompt';
import { ListRow, RowGroup, Screen } from '../ui';
import { AbroadCalls } from './AbroadCalls';
import { CallCard } from './CallCard';
import { PositionCard, SearchingCard } from './PositionCard';
import { ToolTiles } from './ToolTiles';
import { usePositionReport } from './usePositionReport';

export function SosScreen(): ReactElement {
    const { t } = useTranslation(['sos', 'common']);
    const navigation = useNavigation();
    const { canLocate, report, hasSamplePost } = usePositionReport();
    const isAbroad = report !== null && isOutsideHongKong(report.fix);
    // Leaving resets the scroll position, so that the user always returns to the call button.
    const [visitCount, setVisitCount] = useState(0);
    useFocusEffect(useCallback(() => () => setVisitCount((count) => count + 1), []));
    return (
        <Screen key={visitCount} title={t('common:tab.Sos')}>
            {isAbroad ? (
                <AbroadCalls />
            ) : (
                <CallCard phone={EMERGENCY_NUMBER} description={t('emergencyServices')} />
            )}
            {report && <PositionCard report={report} hasSamplePost={hasSamplePost} />}
            {!report && canLocate && <SearchingCard />}
            <LocationPrompt message={t('position.permissionMessage')} isPreciseRequired />
            <ToolTiles />
            {!isAbroad && (
                <RowGroup>
                    <ListRow
                        icon="earth"
                        title={t('abroad.title')}
                        subtitle={t('abroad.summary')}
                        onPress={() => navigation.navigate('SosAbroad')}
                    />
                </RowGroup>
            )}
        </Screen>
    );
}
