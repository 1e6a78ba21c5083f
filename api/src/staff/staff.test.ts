import { randomUUID } from 'node:crypto';

import { staffEnrolmentSchema, type StaffEnrolment } from '@waypost/common';
import { URI, type TOTP } from 'otpauth';

import { setUpTestApi } from '../../../test/support/testApi';
import { TotpVerifier } from '../gateway/totpVerifier';
import { StaffService } from './staff.service';

const TOTP_PERIOD_MS = 30_000;

const api = setUpTestApi({ gatewayOverrides: [TotpVerifier] });

beforeEach(() => api.clock.setTime('2027-01-09T08:00:00+08:00'));

function createAccount(role: 'admin' | 'rescuer' = 'rescuer') {
    const email = `${randomUUID()}@waypost.test`;
    return api.application.get(StaffService).createAccount(null, { email, role });
}

async function logIn({ account, password, totpUri }: StaffEnrolment, codeAgeMs = 0) {
    const timestamp = api.clock.getNow().getTime() - codeAgeMs;
    const totpCode = (URI.parse(totpUri) as TOTP).generate({ timestamp });
    const agent = api.request();
    const { status } = await agent
        .post('/staff/login')
        .send({ email: account.email, password, totpCode });
    return { agent, status };
}

async function logInAdmin() {
    const enrolment = await createAccount('admin');
    return { ...(await logIn(enrolment)), account: enrolment.account };
}

async function updateAccount({ account }: StaffEnrolment, changes: object) {
    const admin = await logInAdmin();
    await admin.agent.patch(`/staff/accounts/${account.id}`).send(changes).expect(200);
}

describe('TOTP', () => {
    it("accepts the previous period's code", async () => {
        expect((await logIn(await createAccount(), TOTP_PERIOD_MS)).status).toBe(200);
    });

    it('refuses a code that is two periods old', async () => {
        expect((await logIn(await createAccount(), 2 * TOTP_PERIOD_MS)).status).toBe(401);
    });

    it('accepts one of two simultaneous uses of a code', async () => {
        const enrolment = await createAccount();

        const logins = await Promise.all([logIn(enrolment), logIn(enrolment)]);

        expect(logins.map(({ status }) => status).sort()).toEqual([200, 401]);
    });
});

describe('creation', () => {
    it('returns credentials that sign in', async () => {
        const admin = await logInAdmin();

        const response = await admin.agent
            .post('/staff/accounts')
            .send({ email: 'new@waypost.test', role: 'editor' });

        expect((await logIn(staffEnrolmentSchema.parse(response.body))).status).toBe(200);
    });

    it('stores neither the password nor the TOTP secret readably', async () => {
        const { account, password, totpSecret } = await createAccount();

        const [{ row }] = await api.query(
            `SELECT a::text || encode(encrypted_totp_secret, 'escape') AS row
            FROM staff_account a WHERE id = $1`,
            [account.id],
        );

        expect(row).not.toContain(password);
        expect(row).not.toContain(totpSecret);
    });

    it('answers 409 for an email that has an account', async () => {
        const admin = await logInAdmin();

        const response = await admin.agent
            .post('/staff/accounts')
            .send({ email: admin.account.email.toUpperCase(), role: 'editor' });

        expect(response.status).toBe(409);
    });

    it('adds the account to the list', async () => {
        const { account } = await createAccount();
        const admin = await logInAdmin();

        expect((await admin.agent.get('/staff/accounts')).body.items).toContainEqual(account);
    });
});

describe('disabling', () => {
    it('takes effect on the next request', async () => {
        const enrolment = await createAccount();
        const { agent } = await logIn(enrolment);

        await updateAccount(enrolment, { isDisabled: true });

        expect((await agent.get('/staff/me')).status).toBe(401);
    });

    it('refuses a new login', async () => {
        const enrolment = await createAccount();

        await updateAccount(enrolment, { isDisabled: true });

        expect((await logIn(enrolment)).status).toBe(401);
    });

    it('does not restore old sessions when it is undone', async () => {
        const enrolment = await createAccount();
        const { agent } = await logIn(enrolment);

        await updateAccount(enrolment, { isDisabled: true });
        await updateAccount(enrolment, { isDisabled: false });

        expect((await agent.get('/staff/me')).status).toBe(401);
    });
});

describe('role change', () => {
    it('takes effect on the next request', async () => {
        const enrolment = await createAccount('rescuer');
        const { agent } = await logIn(enrolment);

        await updateAccount(enrolment, { role: 'editor' });

        expect((await agent.post('/rescue/searches').send({})).status).toBe(403);
    });

    it("is refused for the administrator's own account", async () => {
        const admin = await logInAdmin();

        const response = await admin.agent
            .patch(`/staff/accounts/${admin.account.id.toUpperCase()}`)
            .send({ role: 'rescuer' });

        expect(response.status).toBe(409);
    });
});

describe('credential reset', () => {
    async function resetCredentials({ account }: StaffEnrolment) {
        const admin = await logInAdmin();
        const response = await admin.agent.post(`/staff/accounts/${account.id}/credentials`);
        return staffEnrolmentSchema.parse(response.body);
    }

    it('replaces the credentials', async () => {
        const oldEnrolment = await createAccount();

        const newEnrolment = await resetCredentials(oldEnrolment);

        expect((await logIn(oldEnrolment)).status).toBe(401);
        expect((await logIn(newEnrolment)).status).toBe(200);
    });

    it("ends the account's sessions", async () => {
        const enrolment = await createAccount();
        const { agent } = await logIn(enrolment);

        await resetCredentials(enrolment);

        expect((await agent.get('/staff/me')).status).toBe(401);
    });
});
