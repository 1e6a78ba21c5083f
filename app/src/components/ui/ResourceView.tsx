import { useTransition, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Resource } from '../../providers/useCollection';
import { useFormatter } from '../../providers/useFormatter';
import { useNow } from '../../providers/useNow';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { Skeleton } from './Skeleton';
import { useLayoutStyles } from './style';

export function SampleDataNotice(): ReactElement {
    const { t } = useTranslation();
    const layout = useLayoutStyles();
    return (
        <View style={layout.tightRow}>
            <Icon name="flask-outline" size={16} color="warningText" />
            <AppText variant="caption" color="warningText" style={layout.fill}>
                {t('sampleData')}
            </AppText>
        </View>
    );
}

/** Shows "Last updated hh:mm" while a cached resource cannot be refreshed. */
export function OfflineBanner({ resource }: { resource: Resource<unknown> }): ReactElement | null {
    const { t } = useTranslation();
    const formatter = useFormatter();
    const nowMs = useNow();
    if (resource.status !== 'failed' || resource.fetchedAtMs === null) {
        return null;
    }
    return (
        <Banner
            icon="cloud-off-outline"
            tone="warning"
            title={t('lastUpdated', {
                time: formatter.formatDateTime(resource.fetchedAtMs, nowMs),
            })}
            message={t('cannotUpdate')}
            action={{ label: t('retry'), onPress: () => void resource.refresh() }}
        />
    );
}

interface ResourceViewProps<Data> {
    resource: Resource<Data>;
    /** For one section of a screen: a short skeleton, and an error without an illustration. */
    isCompact?: boolean;
    children: (data: Data) => ReactNode;
}

/** Renders the loading, error, offline and sample states of a resource around its content. */
export function ResourceView<Data extends object>({
    resource,
    isCompact,
    children,
}: ResourceViewProps<Data>): ReactElement {
    const { t } = useTranslation();
    const [isRetrying, startRetry] = useTransition();
    const { data, status, refresh } = resource;
    if (data) {
        return (
            <>
                <OfflineBanner resource={resource} />
                {'isSample' in data && data.isSample === true && <SampleDataNotice />}
                {children(data)}
            </>
        );
    }
    if (status !== 'failed' || isRetrying) {
        return <Skeleton rowCount={isCompact ? 3 : 5} />;
    }
    const error = {
        icon: 'cloud-off-outline',
        title: t('loadFailedTitle'),
        message: t('loadFailedMessage'),
        action: { label: t('retry'), onPress: () => startRetry(refresh) },
    } as const;
    // The list or map that this replaces may be the only part of its screen that scrolls.
    return isCompact ? (
        <Banner {...error} />
    ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
            <EmptyState {...error} />
        </ScrollView>
    );
}
