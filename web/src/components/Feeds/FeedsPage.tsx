import type { ReactElement } from 'react';

import { PageHeader } from '../ui';

export function FeedsPage(): ReactElement {
    return <PageHeader title="Feeds" />;
}
