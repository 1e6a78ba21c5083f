import type { ReactElement } from 'react';

import { PageHeader } from '../ui';

export function GiftCounterPage(): ReactElement {
    return <PageHeader title="Gift counter" />;
}
