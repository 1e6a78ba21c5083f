import type { ReactElement } from 'react';

import { PageHeader } from '../ui';

export function UsagePage(): ReactElement {
    return <PageHeader title="Usage" />;
}
