import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
    createTemporaryDatabase,
    queryDatabase,
    type TemporaryDatabase,
} from '../../dev/api/database';
import {
    FIXTURE_DIRECTORY,
    FIXTURE_PHONE,
    FIXTURE_SESSION_ID,
    FIXTURE_TIME_MS,
} from '../fixtures/storedDatabase';
import { createPoint, TrackingClient } from '../fixtures/trackingClient';
import { TestApi } from '../support/testApi';

describe.each(readdirSync(FIXTURE_DIRECTORY))('the database dump %s', (fileName) => {
    const api = new TestApi();
    let database: TemporaryDatabase;

    beforeAll(async () => {
        database = await createTemporaryDatabase();
        await queryDatabase(
            database.url,
            readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'),
        );
        api.clock.setTime(FIXTURE_TIME_MS);
        await api.start({ databaseUrl: database.url, shouldSeedLogins: false });
    });

    afterAll(async () => {
        await api.stop();
        await database.drop();
    });

    it('signs in with a stored password and TOTP secret', async () => {
        const editor = await api.logIn('editor');

        expect((await editor.get('/staff/me')).body.role).toBe('editor');
    });

    it('shows a stored session to a rescuer', async () => {
        const rescuer = await api.logIn('rescuer');

        const response = await rescuer
            .post('/rescue/searches')
            .send({ phone: FIXTURE_PHONE, reason: 'New reason' });

        expect(response.body.sessions).toMatchObject([
            { tripPlan: { trailName: 'Trail' }, points: [createPoint(FIXTURE_TIME_MS)] },
        ]);
    });

    it("accepts a stored session's id", async () => {
        const hiker = new TrackingClient(api);
        hiker.sessionId = FIXTURE_SESSION_ID;

        expect((await hiker.upload([])).status).toBe(200);
    });

    it('finds a stored audit entry by its number', async () => {
        const admin = await api.logIn('admin');

        const response = await admin.post('/staff/audit/searches').send({ phone: FIXTURE_PHONE });

        expect(response.body.items.at(-1).details.reason).toBe('Stored reason');
    });

    it('serves a stored alert', async () => {
        expect((await api.request().get('/alerts')).body.items).toMatchObject([
            { title: 'Stored alert' },
        ]);
    });

    it("serves an editor's stored item", async () => {
        expect((await api.request().get('/helplines')).body.items).toContainEqual(
            expect.objectContaining({ name: 'Stored helpline' }),
        );
    });
});
