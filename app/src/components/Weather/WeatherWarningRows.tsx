import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { classifyWarning } from '../../domain/weather/warningKind';
import { ListRow, RowGroup, SampleDataNotice, type ListRowProps } from '../ui';
import { WARNING_APPEARANCES, WARNING_TONES } from './appearance';
import { useUncertaintyText } from './useUncertaintyText';
import { useWeather } from './useWeather';

/** A row for each warning with what to do; at least one row. Use it alone or as a child of a `RowGroup`. */
export function WeatherWarningRows(): ReactElement {
    const { t } = useTranslation('weather');
    const navigation = useNavigation();
    const { data, isLoading, warningReport } = useWeather();
    const uncertainty = useUncertaintyText(warningReport);

    const rows = warningReport.warnings.map(({ code, name }): ListRowProps => {
        const { kind, level } = classifyWarning(code);
        return {
            icon: WARNING_APPEARANCES[kind].icon,
            tone: WARNING_TONES[level],
            title: name,
            subtitle: t(`action.${kind}`),
        };
    });
    if (isLoading) {
        rows.push({ icon: 'weather-cloudy-clock', title: t('loading') });
    } else if (uncertainty) {
        rows.push({
            icon: 'help-circle-outline',
            tone: 'warning',
            title: uncertainty.title,
            subtitle: uncertainty.message,
        });
    } else if (rows.length === 0) {
        rows.push({ icon: 'check-circle-outline', tone: 'success', title: t('noWarnings') });
    }

    return (
        <RowGroup>
            {rows.map((row) => (
                <ListRow key={row.title} {...row} onPress={() => navigation.navigate('Weather')}>
                    {data?.isSample && <SampleDataNotice />}
                </ListRow>
            ))}
        </RowGroup>
    );
}
