import type { ReactElement } from 'react';

import { PageHeader } from '../ui';

export function RescuePage(): ReactElement {
    return <PageHeader title="Find a hiker" />;
}
