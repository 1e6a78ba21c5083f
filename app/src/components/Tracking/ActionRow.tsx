import type { ReactElement } from 'react';

import { useTheme } from '../../theme';
import { AppText, ListRow, type ListRowProps } from '../ui';

interface ActionRowProps extends ListRowProps {
    actionLabel: string;
}

/** A row that names its action. At large text sizes it shows a chevron, which needs less width. */
export function ActionRow({ actionLabel, ...rowProps }: ActionRowProps): ReactElement {
    const { isLargeText } = useTheme();
    const label = (
        <AppText variant="label" color="link">
            {actionLabel}
        </AppText>
    );
    return (
        <ListRow {...rowProps} trailing={rowProps.onPress && !isLargeText ? label : undefined} />
    );
}
