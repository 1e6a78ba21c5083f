import { MINUTE_MS } from '@waypost/common';

import { getStaffLogin, seedStaffLogins } from '../../../dev/api/staffLogins';
import { setUpTestApi } from '../../../test/support/testApi';

const NEW_PASSWORD = 'a new long password';
const editorLogin = getStaffLogin('editor');

const api = setUpTestApi({ environment: { TRUSTED_PROXIES: '127.0.0.1' } });

beforeEach(() => api.query('DELETE FROM login_throttle'));

function logIn(overrides: object = {}, address = '192.0.2.1') {
    return api
        .request()
        .post('/staff/login')
        .set('x-forwarded-for', address)
        .send({ ...editorLogin, ...overrides });
}

function failLogins(attemptCount: number) {
    return Promise.all(Array.from({ length: attemptCount }, () => logIn({ password: 'wrong' })));
}

describe('login', () => {
    it('returns the account without its credentials', async () => {
        const response = await logIn();

        expect(response.body).toEqual({
            id: expect.any(String),
            email: editorLogin.email,
            role: 'editor',
            isDisabled: false,
            createdAt: expect.any(String),
            lastLoginAt: expect.any(String),
        });
    });

    it('sets an HttpOnly, SameSite=Strict cookie', async () => {
        const response = await logIn();

        expect(response.headers['set-cookie'][0].split('; ')).toEqual(
            expect.arrayContaining(['HttpOnly', 'SameSite=Strict']),
        );
    });

    it('ignores the case of the email', async () => {
        expect((await logIn({ email: 'Editor@Waypost.test' })).status).toBe(200);
    });

    it.each([{ email: 'nobody@waypost.test' }, { password: 'wrong' }, { totpCode: '999999' }])(
        'gives the same refusal for %j',
        async (overrides) => {
            expect((await logIn(overrides)).body).toMatchObject({
                status: 401,
                detail: 'email, password or totpCode is incorrect',
            });
        },
    );

    it('audits a failure', async () => {
        await logIn({ email: 'stranger@waypost.test' });

        expect(
            await api.query(
                "SELECT action FROM audit_entry WHERE target = 'stranger@waypost.test'",
            ),
        ).toEqual([{ action: 'staff.loginFailed' }]);
    });
});

describe('throttling', () => {
    it('verifies only 10 of 15 parallel guesses', async () => {
        const responses = await failLogins(15);

        expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
    });

    it('refuses the right password after 10 failures, and says for how long', async () => {
        api.clock.setTime(Date.now());
        await failLogins(10);

        const response = await logIn();

        expect([response.status, response.headers['retry-after']]).toEqual([429, '900']);
    });

    it('ends after 15 min', async () => {
        await failLogins(11);
        api.clock.advance(15 * MINUTE_MS);

        expect((await logIn()).status).toBe(200);
    });

    it('does not let one address lock the account for another', async () => {
        await failLogins(110);

        expect((await logIn({}, '192.0.2.2')).status).toBe(200);
    });

    it('does not count successful logins', async () => {
        await failLogins(9);
        await logIn().expect(200);

        expect((await logIn()).status).toBe(200);
    });
});

describe('session', () => {
    it('ends after 12 h', async () => {
        const editor = await api.logIn('editor');
        api.clock.advance(12 * 60 * MINUTE_MS);

        expect((await editor.get('/staff/me')).status).toBe(401);
    });

    it('ends at logout, even for a copy of the cookie', async () => {
        const cookie = (await logIn()).headers['set-cookie'];
        await api.request().post('/staff/logout').set('cookie', cookie).expect(204);

        expect((await api.request().get('/staff/me').set('cookie', cookie)).status).toBe(401);
    });

    it('is refused when its signature is altered', async () => {
        const [cookie] = (await logIn()).headers['set-cookie'][0].split(';');
        const alteredCookie = cookie.replace(/[^.]+$/, 'AAAA');

        const response = await api.request().get('/staff/me').set('cookie', alteredCookie);

        expect(response.status).toBe(401);
    });
});

describe('password change', () => {
    afterEach(() => seedStaffLogins(api.application));

    async function changePassword(overrides: object = {}) {
        const editor = await api.logIn('editor');
        const response = await editor.put('/staff/me/password').send({
            currentPassword: editorLogin.password,
            newPassword: NEW_PASSWORD,
            ...overrides,
        });
        return { editor, response };
    }

    it('replaces the password', async () => {
        await changePassword();

        expect((await logIn()).status).toBe(401);
        expect((await logIn({ password: NEW_PASSWORD })).status).toBe(200);
    });

    it('ends only the other sessions', async () => {
        const otherSession = await api.logIn('editor');

        const { editor } = await changePassword();

        expect((await otherSession.get('/staff/me')).status).toBe(401);
        expect((await editor.get('/staff/me')).status).toBe(200);
    });

    it('needs the current password', async () => {
        const { response } = await changePassword({ currentPassword: 'wrong' });

        expect(response.body).toMatchObject({ status: 400, errors: [{ path: 'currentPassword' }] });
    });

    it('refuses 11 characters without quoting them', async () => {
        const { response } = await changePassword({ newPassword: 'elevenchars' });

        expect(response.status).toBe(400);
        expect(response.text).not.toContain('elevenchars');
    });
});
