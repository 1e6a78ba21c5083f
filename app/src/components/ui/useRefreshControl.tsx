import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../../theme';

export function useRefreshControl(
    refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
    const { colors } = useTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);
    if (!refresh) {
        return undefined;
    }

    const handleRefresh = (): void => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
    };
    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.card}
        />
    );
}
