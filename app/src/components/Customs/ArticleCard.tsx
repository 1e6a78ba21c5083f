import type { CustomsArticle } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card, Tag, useLayoutStyles } from '../ui';
import { useStyles } from './style';

export const STATUS_APPEARANCES = {
    prohibited: { icon: 'cancel', tone: 'danger' },
    controlled: { icon: 'file-document-alert', tone: 'warning' },
} as const;

const DIRECTION_ICONS = {
    import: 'airplane-landing',
    export: 'airplane-takeoff',
    both: 'swap-horizontal',
} as const;

export function ArticleCard({ article }: { article: CustomsArticle }): ReactElement {
    const { t } = useTranslation('travel');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const { name, status, direction, description, advice } = article;
    return (
        <Card>
            <AppText variant="cardTitle" role="heading">
                {name}
            </AppText>
            <View style={layout.wrappingRow}>
                <Tag {...STATUS_APPEARANCES[status]} label={t(`customs.${status}`)} />
                <Tag icon={DIRECTION_ICONS[direction]} label={t(`customs.${direction}`)} />
            </View>
            <AppText>{description}</AppText>
            <View style={styles.advice}>
                <AppText variant="label" color="link">
                    {t('customs.advice')}
                </AppText>
                <AppText variant="secondary" color="text">
                    {advice}
                </AppText>
            </View>
        </Card>
    );
}
