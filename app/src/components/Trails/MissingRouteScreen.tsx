import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '../../providers/useCollection';
import { EmptyState, ResourceView, Screen } from '../ui';

interface MissingRouteScreenProps {
    title: string;
    collection: Resource<object>;
}

/** Shown while a route's collection loads, when it cannot load, and when it lacks the route. */
export function MissingRouteScreen({ title, collection }: MissingRouteScreenProps): ReactElement {
    const { t } = useTranslation(['trails', 'common']);
    const navigation = useNavigation();
    return (
        <Screen title={title}>
            <ResourceView resource={collection}>
                {() => (
                    <EmptyState
                        icon="map-marker-off"
                        title={t('notFoundTitle')}
                        message={t('notFoundMessage')}
                        action={{ label: t('common:back'), onPress: () => navigation.goBack() }}
                    />
                )}
            </ResourceView>
        </Screen>
    );
}
