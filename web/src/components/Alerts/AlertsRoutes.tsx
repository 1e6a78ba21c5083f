import type { ReactElement } from 'react';

import { PageHeader } from '../ui';

export function AlertsRoutes(): ReactElement {
    return <PageHeader title="Alerts" />;
}
