import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, EmptyState, Icon, Skeleton, useLayoutStyles } from '../ui';
import { useStyles } from './style';

interface PointCardProps {
    heading: string;
    points: string[];
    /** Marks the points as things not to do. */
    isCaution?: boolean;
}

export function PointCard({ heading, points, isCaution }: PointCardProps): ReactElement {
    const styles = useStyles();
    const layout = useLayoutStyles();
    return (
        <Card>
            <AppText variant="cardTitle" role="heading">
                {heading}
            </AppText>
            {points.map((point) => (
                <View key={point} style={styles.point}>
                    <View style={styles.bullet}>
                        <Icon
                            name={isCaution ? 'close-circle' : 'circle-medium'}
                            size={20}
                            color={isCaution ? 'dangerText' : 'link'}
                        />
                    </View>
                    <AppText style={layout.fill}>{point}</AppText>
                </View>
            ))}
        </Card>
    );
}

export function SourceList({ sources }: { sources: string[] }): ReactElement | null {
    const { t } = useTranslation('info');
    const layout = useLayoutStyles();
    if (sources.length === 0) {
        return null;
    }
    return (
        <View style={layout.tightColumn}>
            <AppText variant="label" color="secondaryText" role="heading">
                {t('sources')}
            </AppText>
            {sources.map((source) => (
                <AppText key={source} variant="caption">
                    {source}
                </AppText>
            ))}
        </View>
    );
}

/** Stands in for a guide or first aid topic that is loading, or that an editor has removed. */
export function MissingArticle({ isLoading }: { isLoading: boolean }): ReactElement {
    const { t } = useTranslation('info');
    const navigation = useNavigation();
    return isLoading ? (
        <Skeleton />
    ) : (
        <EmptyState
            icon="file-question-outline"
            title={t('articleRemoved')}
            action={{ label: t('goBack'), onPress: () => navigation.goBack() }}
        />
    );
}
