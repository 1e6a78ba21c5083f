import type { OfficeScene } from '../officeScene';

export const scenes: OfficeScene[] = [
    { name: 'sign-in', role: null, path: '/' },
    {
        name: 'sign-in-invalid',
        role: null,
        path: '/',
        prepare: (page) => page.getByRole('button', { name: 'Sign in' }).click(),
    },
    {
        name: 'sign-in-expired',
        role: 'admin',
        path: '/accounts',
        prepare: async (page) => {
            await page.getByRole('list', { name: 'Accounts' }).waitFor();
            await page.context().clearCookies();
            await page.getByRole('link', { name: 'Audit log' }).click();
            await page.getByText('Your session has ended').waitFor();
        },
    },
    {
        name: 'staff-menu',
        role: 'editor',
        path: '/content',
        prepare: async (page) => {
            await page.setViewportSize({ width: 320, height: 720 });
            await page.getByRole('button', { name: 'Menu' }).click();
        },
    },
    { name: 'staff-password', role: 'rescuer', path: '/password' },
    { name: 'staff-not-found', role: 'rescuer', path: '/accounts' },
    { name: 'staff-accounts', role: 'admin', path: '/accounts' },
    {
        name: 'staff-accounts-loading',
        role: 'admin',
        path: '/accounts',
        isLoading: true,
        prepare: async (page) => {
            await page.route('/staff/accounts', () => undefined);
            await page.reload();
        },
    },
    {
        name: 'staff-accounts-error',
        role: 'admin',
        path: '/accounts',
        prepare: async (page) => {
            await page.route('/staff/accounts', (route) => route.abort());
            await page.reload();
        },
    },
    {
        name: 'staff-accounts-new',
        role: 'admin',
        path: '/accounts',
        prepare: (page) => page.getByRole('button', { name: 'Add account' }).click(),
    },
    {
        name: 'staff-accounts-enrolment',
        role: 'admin',
        path: '/accounts',
        prepare: async (page) => {
            await page.getByRole('button', { name: 'Add account' }).click();
            await page.getByLabel('Email').fill('duty.officer@waypost.test');
            await page.getByRole('radio', { name: 'Rescuer' }).check();
            await page.getByRole('button', { name: 'Create account' }).click();
            await page.getByText('shown only once').waitFor();
        },
    },
    { name: 'staff-audit', role: 'admin', path: '/audit' },
    {
        name: 'staff-audit-empty',
        role: 'admin',
        path: '/audit',
        prepare: async (page) => {
            await page.getByLabel('Staff email').fill('nobody');
            await page.getByRole('button', { name: 'Apply filters' }).click();
            await page.getByText('No entries match').waitFor();
        },
    },
];
