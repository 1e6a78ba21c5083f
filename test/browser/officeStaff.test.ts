import type { StaffRole } from '@waypost/common';
import type { Page } from 'playwright-core';

import { getStaffLogin } from '../../dev/api/staffLogins';
import { clickButton, readText, setUpBackOffice, submitSignIn } from '../support/backOffice';

const office = setUpBackOffice();
const { totpCode } = getStaffLogin('admin');

function readTitle(page: Page) {
    return readText(page.getByRole('heading', { level: 1 }));
}

async function createAccount(email: string, role: StaffRole) {
    const admin = await office.api.logIn('admin');
    const response = await admin.post('/staff/accounts').send({ email, role }).expect(201);
    return { email, password: response.body.password, totpCode };
}

async function openSignedInPage(login: Parameters<typeof submitSignIn>[1]) {
    const page = await office.openPage(null);
    await submitSignIn(page, login);
    await page.getByRole('navigation', { name: 'Main' }).waitFor();
    return page;
}

describe('signing in', () => {
    it('opens the requested page', async () => {
        const page = await office.openPage(null, '/audit');

        await submitSignIn(page, getStaffLogin('admin'));

        await page.getByRole('list', { name: 'Audit entries' }).waitFor();
        expect(await readTitle(page)).toBe('Audit log');
    });

    it('is refused with a wrong authenticator code', async () => {
        const page = await office.openPage(null);

        await submitSignIn(page, { ...getStaffLogin('rescuer'), totpCode: '123456' });

        expect(await readText(page.getByRole('alert'))).toContain('code is wrong');
        expect(await readTitle(page)).toBe('Sign in');
    });

    it('is required again after signing out', async () => {
        const page = await office.openPage('rescuer');

        await page.getByRole('link', { name: 'Sign out' }).click();

        await page.getByRole('heading', { name: 'Sign in' }).waitFor();
        expect((await page.request.get('/staff/me')).status()).toBe(401);
    });

    it('works with a changed password', async () => {
        const login = await createAccount('password@waypost.test', 'rescuer');
        const page = await openSignedInPage(login);
        const password = 'four unrelated words here';

        await page.getByRole('link', { name: 'Change password' }).click();
        await page.getByLabel('Current password').fill(login.password);
        await page.getByLabel('New password', { exact: true }).fill(password);
        await page.getByLabel('Repeat the new password').fill(password);
        await clickButton(page, 'Change password');
        await page.getByText('Password changed').waitFor();

        expect(await readTitle(await openSignedInPage({ ...login, password }))).toBe(
            'Find a hiker',
        );
    });
});

describe('roles', () => {
    it.each<[StaffRole, string]>([
        ['editor', 'Alerts Content Border waits Import Feeds'],
        ['rescuer', 'Find a hiker'],
        ['redemptionClerk', 'Gift counter'],
        ['admin', 'Accounts Audit log Usage'],
    ])('offer the %s only its own pages', async (role, expectedLinks) => {
        const page = await office.openPage(role);

        expect(await readText(page.getByRole('navigation', { name: 'Main' }))).toBe(expectedLinks);
    });

    it('keep an administrator from the rescue page', async () => {
        const page = await office.openPage('admin', '/rescue');

        expect(await readTitle(page)).toBe('Page not found');
    });
});

describe('accounts', () => {
    it('gives a new account a password that signs in', async () => {
        const email = 'new@waypost.test';
        const page = await office.openPage('admin', '/accounts');

        await clickButton(page, 'Add account');
        await page.getByLabel('Email').fill(email);
        await page.getByRole('radio', { name: 'Rescuer' }).check();
        await clickButton(page, 'Create account');
        await page.getByRole('img', { name: 'Authenticator QR code' }).waitFor();
        const password = await readText(page.getByRole('group', { name: 'password' }));

        const newPage = await openSignedInPage({ email, password, totpCode });
        expect(await readTitle(newPage)).toBe('Find a hiker');
    });

    async function chooseAccountAction(email: string, action: string, confirmLabel: string) {
        const page = await office.openPage('admin', '/accounts');
        await clickButton(page, `Manage ${email}`);
        await page.getByRole('menuitem', { name: action }).click();
        await clickButton(page, confirmLabel);
        return page;
    }

    it('takes the rescue search from a signed-in rescuer whose role changes', async () => {
        const login = await createAccount('moved@waypost.test', 'rescuer');
        const rescuerPage = await openSignedInPage(login);

        const adminPage = await chooseAccountAction(login.email, 'role to Editor', 'Change role');
        await adminPage.getByText(`Updated ${login.email}`).waitFor();

        const response = await rescuerPage.request.post('/rescue/searches', {
            data: { phone: '91234567', reason: 'Reported missing' },
        });
        expect(response.status()).toBe(403);
    });

    it('gives a reset account a new password that signs in', async () => {
        const login = await createAccount('reset@waypost.test', 'rescuer');

        const adminPage = await chooseAccountAction(login.email, 'Reset password', 'Reset');
        const password = await readText(adminPage.getByRole('group', { name: 'password' }));

        expect(await readTitle(await openSignedInPage({ ...login, password }))).toBe(
            'Find a hiker',
        );
    });

    it('ends the session of a disabled account at its next request', async () => {
        const login = await createAccount('disabled@waypost.test', 'rescuer');
        const rescuerPage = await openSignedInPage(login);

        const adminPage = await chooseAccountAction(login.email, 'Disable account', 'Disable');
        await adminPage.getByText('Disabled', { exact: true }).waitFor();
        await rescuerPage.getByLabel('Mobile number').fill('91234567');
        await rescuerPage.getByLabel('Reason').fill('Reported missing');
        await clickButton(rescuerPage, 'Search');

        expect(await readText(rescuerPage.getByRole('alert'))).toContain('Your session has ended');
    });
});

describe('the audit log', () => {
    async function searchNumber(phone: string, reasons: string[]) {
        const rescuer = await office.api.logIn('rescuer');
        for (const reason of reasons) {
            await rescuer.post('/rescue/searches').send({ phone, reason }).expect(200);
        }
    }

    async function openEntriesOf(phone: string) {
        const page = await office.openPage('admin', '/audit');
        await page.getByLabel('Number searched').fill(phone);
        await clickButton(page, 'Apply filters');
        await page.getByText('Signed in', { exact: true }).first().waitFor({ state: 'detached' });
        return page;
    }

    it('finds who searched for a number and why', async () => {
        await searchNumber('60001111', ['Incident 7']);
        await searchNumber('60002222', ['Incident 8']);

        const page = await openEntriesOf('60001111');

        expect(await readText(page.getByRole('listitem'))).toMatch(
            /Searched for a hiker.*rescuer@waypost.test.*Incident 7/,
        );
    });

    it('shows the oldest of 51 entries on the second page', async () => {
        await searchNumber('60003333', ['First search', ...Array(50).fill('Later search')]);
        const page = await openEntriesOf('60003333');

        await clickButton(page, 'Next');

        await page.getByText('Page 2').waitFor();
        expect(await readText(page.getByRole('listitem'))).toContain('First search');
    });
});
