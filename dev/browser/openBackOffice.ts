import type { StaffRole } from '@waypost/common';
import type { Browser, Page } from 'playwright-core';

import { getStaffLogin } from '../api/staffLogins';

export const DESKTOP_VIEWPORT = { width: 1360, height: 900 };
const ACTION_TIMEOUT_MS = 20_000;

export interface BackOfficePageOptions {
    browser: Browser;
    apiUrl: string;
    /** The test login to sign in with; null stays signed out. */
    role: StaffRole | null;
    /** A path inside the back office, such as `/audit`. */
    path?: string;
}

/** Opens the back office in a browser context of its own. */
export async function openBackOffice({
    browser,
    apiUrl,
    role,
    path = '/',
}: BackOfficePageOptions): Promise<Page> {
    const context = await browser.newContext({
        baseURL: apiUrl,
        viewport: DESKTOP_VIEWPORT,
        locale: 'en-GB',
        // Not Hong Kong's, so that a time in the browser's zone is noticed.
        timezoneId: 'Europe/London',
        reducedMotion: 'reduce',
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    if (role) {
        const { email, password, totpCode } = getStaffLogin(role);
        await context.request.post('/staff/login', {
            data: { email, password, totpCode },
            failOnStatusCode: true,
        });
    }
    const page = await context.newPage();
    await page.goto(`/office${path}`);
    return page;
}
