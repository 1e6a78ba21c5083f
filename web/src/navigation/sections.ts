import {
    mdiAccountMultipleOutline,
    mdiBellOutline,
    mdiBoomGateOutline,
    mdiChartBar,
    mdiClipboardTextClockOutline,
    mdiFormatListBulleted,
    mdiGiftOutline,
    mdiLifebuoy,
    mdiRss,
    mdiTrayArrowUp,
} from '@mdi/js';
import type { StaffRole } from '@waypost/common';
import type { ComponentType } from 'react';

import { AccountsPage } from '../components/Accounts/AccountsPage';
import { AlertsRoutes } from '../components/Alerts/AlertsRoutes';
import { AuditPage } from '../components/Audit/AuditPage';
import { BorderWaitsPage } from '../components/BorderWaits/BorderWaitsPage';
import { ContentRoutes } from '../components/Content/ContentRoutes';
import { FeedsPage } from '../components/Feeds/FeedsPage';
import { GiftCounterPage } from '../components/GiftCounter/GiftCounterPage';
import { ImportPage } from '../components/Import/ImportPage';
import { RescuePage } from '../components/Rescue/RescuePage';
import type { SidebarLink } from '../components/Shell/Sidebar';
import { UsagePage } from '../components/Usage/UsagePage';

interface Section extends SidebarLink {
    /** Renders every path under `path`; it may declare `<Routes>` of its own. */
    Component: ComponentType;
}

/** The sidebar of each role. The first section opens after sign-in. */
export const SECTIONS_BY_ROLE: Record<StaffRole, [Section, ...Section[]]> = {
    editor: [
        { path: '/alerts', label: 'Alerts', icon: mdiBellOutline, Component: AlertsRoutes },
        {
            path: '/content',
            label: 'Content',
            icon: mdiFormatListBulleted,
            Component: ContentRoutes,
        },
        {
            path: '/border-waits',
            label: 'Border waits',
            icon: mdiBoomGateOutline,
            Component: BorderWaitsPage,
        },
        { path: '/import', label: 'Import', icon: mdiTrayArrowUp, Component: ImportPage },
        { path: '/feeds', label: 'Feeds', icon: mdiRss, Component: FeedsPage },
    ],
    rescuer: [{ path: '/rescue', label: 'Find a hiker', icon: mdiLifebuoy, Component: RescuePage }],
    redemptionClerk: [
        { path: '/gifts', label: 'Gift counter', icon: mdiGiftOutline, Component: GiftCounterPage },
    ],
    admin: [
        {
            path: '/accounts',
            label: 'Accounts',
            icon: mdiAccountMultipleOutline,
            Component: AccountsPage,
        },
        {
            path: '/audit',
            label: 'Audit log',
            icon: mdiClipboardTextClockOutline,
            Component: AuditPage,
        },
        { path: '/usage', label: 'Usage', icon: mdiChartBar, Component: UsagePage },
    ],
};
