import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from './Card';
import { useCardStyles, useLayoutStyles } from './style';

export function Skeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
    const { t } = useTranslation();
    const styles = useCardStyles();
    const layout = useLayoutStyles();
    return (
        <View accessible role="progressbar" aria-label={t('loading')}>
            <RowGroup>
                {Array.from({ length: rowCount }, (_, rowIndex) => (
                    <View
                        key={rowIndex}
                        style={[styles.listRow, { opacity: 1 - rowIndex / (rowCount + 1) }]}
                    >
                        <View style={styles.skeletonTile} />
                        <View style={layout.fill}>
                            <View style={styles.skeletonLine} />
                            <View style={[styles.skeletonLine, styles.skeletonShortLine]} />
                        </View>
                    </View>
                ))}
            </RowGroup>
        </View>
    );
}
