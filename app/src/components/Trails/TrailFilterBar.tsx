import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrailFilter } from '../../domain/trails/trailSearch';
import { Button, Chip, ChipRow, OptionSheet, SearchField, Sheet, type SheetProps } from '../ui';
import { useDifficultyName } from './DifficultyMeter';
import { DifficultyOptions, DistanceOptions } from './FilterOptions';

type SheetName = 'region' | 'difficulty' | 'distance';

interface TrailFilterBarProps {
    filter: TrailFilter;
    regions: readonly string[];
    resultCount: number;
    onChange: (filter: TrailFilter) => void;
}

export function TrailFilterBar({
    filter,
    regions,
    resultCount,
    onChange,
}: TrailFilterBarProps): ReactElement {
    const { t } = useTranslation('trails');
    const getDifficultyName = useDifficultyName();
    const [openSheetName, setOpenSheetName] = useState<SheetName | null>(null);
    const { query, region, difficulties, distance } = filter;

    function describeDifficulties(): string | null {
        if (difficulties.length > 1) {
            return t('difficultyLevels', { levels: difficulties.join(', ') });
        }
        return difficulties[0] === undefined ? null : getDifficultyName(difficulties[0]);
    }

    function describeDistance(): string | null {
        const { minKm, maxKm } = distance;
        if (minKm === null) {
            return maxKm === null ? null : t('distanceUpTo', { maxKm });
        }
        return maxKm === null
            ? t('distanceFrom', { minKm })
            : t('distanceBetween', { minKm, maxKm });
    }

    function renderChip(sheetName: SheetName, selection: string | null): ReactElement {
        return (
            <Chip
                label={selection ?? t(sheetName)}
                isSelected={selection !== null}
                trailingIcon="chevron-down"
                onPress={() => setOpenSheetName(sheetName)}
            />
        );
    }

    function getSheetProps(sheetName: SheetName): SheetProps {
        return {
            title: t(sheetName),
            isOpen: openSheetName === sheetName,
            onClose: () => setOpenSheetName(null),
        };
    }

    const doneButton = (
        <Button
            label={t('showTrails', { count: resultCount })}
            onPress={() => setOpenSheetName(null)}
        />
    );
    return (
        <>
            <SearchField
                placeholder={t('search')}
                value={query}
                onChangeText={(value) => onChange({ ...filter, query: value })}
            />
            <ChipRow>
                {renderChip('region', region)}
                {renderChip('difficulty', describeDifficulties())}
                {renderChip('distance', describeDistance())}
            </ChipRow>
            <OptionSheet
                {...getSheetProps('region')}
                options={[
                    { value: null, label: t('allRegions') },
                    ...regions.map((name) => ({ value: name, label: name })),
                ]}
                value={region}
                onChange={(value) => onChange({ ...filter, region: value })}
            />
            <Sheet {...getSheetProps('difficulty')}>
                <DifficultyOptions
                    value={difficulties}
                    onChange={(value) => onChange({ ...filter, difficulties: value })}
                />
                {doneButton}
            </Sheet>
            <Sheet {...getSheetProps('distance')}>
                <DistanceOptions
                    value={distance}
                    onChange={(value) => onChange({ ...filter, distance: value })}
                />
                {doneButton}
            </Sheet>
        </>
    );
}
