import type { FirstAidIllustrationName } from '@waypost/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText, Card, useLayoutStyles } from '../ui';
import { DRAWINGS } from './illustrations/drawings';
import { useStyles } from './style';

function Illustration({ name }: { name: FirstAidIllustrationName }): ReactElement {
    const { t } = useTranslation('firstAid');
    const styles = useStyles();
    const { Content, viewBox } = DRAWINGS[name];
    return (
        <View accessible role="img" aria-label={t(`illustration.${name}`)} style={styles.picture}>
            <Svg width="100%" height="100%" viewBox={viewBox}>
                <Content />
            </Svg>
        </View>
    );
}

interface StepCardProps {
    stepNumber: number;
    /** The first line is the heading. */
    text: string;
    illustrationNames: FirstAidIllustrationName[];
}

export function StepCard({ stepNumber, text, illustrationNames }: StepCardProps): ReactElement {
    const { t } = useTranslation('firstAid');
    const styles = useStyles();
    const layout = useLayoutStyles();
    const [heading, ...detailLines] = text.split('\n');
    return (
        <Card>
            <View
                accessible
                role="heading"
                aria-label={t('step', { stepNumber, heading })}
                style={styles.stepHeader}
            >
                <View style={styles.stepNumber}>
                    <AppText variant="section" color="onPrimary">
                        {stepNumber}
                    </AppText>
                </View>
                <AppText variant="section" style={layout.shrink}>
                    {heading}
                </AppText>
            </View>
            {detailLines.length > 0 && <AppText>{detailLines.join('\n')}</AppText>}
            {illustrationNames.map((name) => (
                <Illustration key={name} name={name} />
            ))}
        </Card>
    );
}
