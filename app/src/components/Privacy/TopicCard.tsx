import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../theme';
import { AppText, Card, IconTile, useLayoutStyles, type IconName, type Tone } from '../ui';

interface TopicCardProps {
    icon: IconName;
    tone?: Tone;
    title: string;
    body: string;
}

export function TopicCard({ icon, tone, title, body }: TopicCardProps): ReactElement {
    const layout = useLayoutStyles();
    const { isLargeText } = useTheme();
    return (
        <Card>
            <View style={layout.row}>
                {!isLargeText && <IconTile name={icon} tone={tone} />}
                <AppText variant="cardTitle" role="heading" style={layout.fill}>
                    {title}
                </AppText>
            </View>
            <AppText>{body}</AppText>
        </Card>
    );
}
