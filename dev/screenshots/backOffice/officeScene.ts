import type { StaffRole } from '@waypost/common';
import type { Page } from 'playwright-core';

import type { DevelopmentApi } from '../../api/startDevelopmentApi';

/** One state of the back office. A file in scenes/ exports a list of them as `scenes`. */
export interface OfficeScene {
    /** The start of the image files' names, such as `rescue-found`. */
    name: string;
    /** Null for a page that is not signed in. */
    role: StaffRole | null;
    path: string;
    /** Brings the open page into the state. `page.request` is signed in like the page. */
    prepare?(page: Page, api: DevelopmentApi): Promise<void>;
    /** Captures without waiting for loading to finish. */
    isLoading?: boolean;
}
