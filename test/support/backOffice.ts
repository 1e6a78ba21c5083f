import { join } from 'node:path';

import type { LoginRequest, StaffRole } from '@waypost/common';
import type { Browser, Locator, Page } from 'playwright-core';

import { launchChromium } from '../../dev/browser/launchChromium';
import { openBackOffice } from '../../dev/browser/openBackOffice';
import { TestApi, type TestApiOptions } from './testApi';

/** `npm test` builds it once beforehand, because Vite allows one build of a project at a time. */
const OFFICE_DIRECTORY = join(__dirname, '../../web/dist');

/** The built back office, served by a test API and opened in Chromium. */
export class TestBackOffice {
    readonly api = new TestApi();
    browser!: Browser;
    private readonly pages: Page[] = [];
    private readonly pageErrors: Error[] = [];

    async start(options: TestApiOptions = {}) {
        this.browser = await launchChromium();
        await this.api.start({
            ...options,
            environment: { OFFICE_DIRECTORY, ...options.environment },
        });
    }

    /** Opens `path`, such as `/audit`, signed in with the test login of `role` unless it is null. */
    async openPage(role: StaffRole | null, path?: string) {
        const page = await openBackOffice({
            browser: this.browser,
            apiUrl: this.api.url,
            role,
            path,
        });
        page.on('pageerror', (error) => this.pageErrors.push(error));
        this.pages.push(page);
        return page;
    }

    /** Closes the pages of `openPage`, and throws if one of them had an uncaught error. */
    async closePages() {
        await Promise.all(this.pages.splice(0).map((page) => page.context().close()));
        const [pageError] = this.pageErrors.splice(0);
        if (pageError) {
            throw pageError;
        }
    }

    async stop() {
        await this.browser?.close();
        await this.api.stop();
    }
}

/** Serves the back office for the tests of a file. */
export function setUpBackOffice(options: TestApiOptions = {}) {
    const office = new TestBackOffice();
    beforeAll(() => office.start(options));
    afterEach(() => office.closePages());
    afterAll(() => office.stop());
    return office;
}

export async function submitSignIn(page: Page, { email, password, totpCode }: LoginRequest) {
    await page.getByLabel('Email', { exact: true }).fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await page.getByLabel('Authenticator code').fill(totpCode);
    await clickButton(page, 'Sign in');
}

export function clickButton(parent: Page | Locator, name: string) {
    return parent.getByRole('button', { name, exact: true }).click();
}

/** Waits for `locator` to show, and returns its text with each run of whitespace as one space. */
export async function readText(locator: Locator) {
    await locator.waitFor();
    return (await locator.innerText()).replace(/\s+/g, ' ').trim();
}

/** Submits the rescue page's form and waits for the answer. */
export async function searchHiker(page: Page, phone: string) {
    await page.getByLabel('Mobile number').fill(phone);
    await page.getByLabel('Reason').fill('Reported missing');
    await clickButton(page, 'Search');
    await page.getByText('refreshes every').waitFor();
}
