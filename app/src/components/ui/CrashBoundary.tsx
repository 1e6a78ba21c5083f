import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createCallUrl, EMERGENCY_NUMBER } from '../../domain/links';
import { useGateways, useServices } from '../../providers/ServicesProvider';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useScreenStyles } from './style';

/** Uses no navigator or dialog, because either may be what failed. */
function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
    const { t } = useTranslation();
    const styles = useScreenStyles();
    const { linking } = useGateways();
    return (
        <SafeAreaView style={styles.screen}>
            <ScrollView contentContainerStyle={styles.content}>
                <EmptyState
                    icon="wrench"
                    title={t('crashTitle')}
                    message={t('crashMessage')}
                    action={{ label: t('retry'), onPress: resetErrorBoundary }}
                />
            </ScrollView>
            <View style={[styles.footer, styles.crashFooter]}>
                <Button
                    label={t('call999')}
                    icon="phone"
                    variant="danger"
                    onPress={() => void linking.openUrl(createCallUrl(EMERGENCY_NUMBER))}
                />
            </View>
        </SafeAreaView>
    );
}

export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
    const { analytics } = useServices();
    return (
        <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={() => analytics.countEvent('error.screenCrash')}
        >
            {children}
        </ErrorBoundary>
    );
}
