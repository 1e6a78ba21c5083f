import { useQuery } from '@tanstack/react-query';
import type { ManagedAlert } from '@waypost/common';
import type { ComponentType, ReactElement } from 'react';
import { Route, Routes, useParams } from 'react-router';

import { createAlertQuery } from '../../api/alerts.api';
import { NotFoundPage } from '../Shell/NotFoundPage';
import { QueryView } from '../ui';
import { AlertDetailPage } from './AlertDetailPage';
import { AlertListPage } from './AlertListPage';
import { ComposerPage } from './ComposerPage';

function AlertLoader({ Page }: { Page: ComponentType<{ alert: ManagedAlert }> }): ReactElement {
    const { alertId = '' } = useParams();
    const query = useQuery(createAlertQuery(alertId));
    return <QueryView query={query}>{(alert) => <Page key={alert.id} alert={alert} />}</QueryView>;
}

export function AlertsRoutes(): ReactElement {
    return (
        <Routes>
            <Route index element={<AlertListPage />} />
            <Route path="new" element={<ComposerPage alert={null} />} />
            <Route path=":alertId" element={<AlertLoader Page={AlertDetailPage} />} />
            <Route path=":alertId/edit" element={<AlertLoader Page={ComposerPage} />} />
            <Route path="*" element={<NotFoundPage />} />
        </Routes>
    );
}
