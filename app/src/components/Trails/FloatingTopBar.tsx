import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme';
import { AppText, IconButton, useLayoutStyles } from '../ui';
import { useStyles } from './style';

/** A back button over a map. With a `title`, it becomes an opaque bar. */
export function FloatingTopBar({ title }: { title: string | null }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const layout = useLayoutStyles();
    const navigation = useNavigation();
    const paddingTop = useSafeAreaInsets().top + SPACING.sm;
    return (
        <View style={[styles.topBar, title !== null && styles.solidTopBar, { paddingTop }]}>
            <IconButton
                variant="map"
                icon="arrow-left"
                label={t('back')}
                onPress={() => navigation.goBack()}
            />
            {title !== null && (
                <AppText variant="section" numberOfLines={1} style={layout.fill}>
                    {title}
                </AppText>
            )}
        </View>
    );
}
