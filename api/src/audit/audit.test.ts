import { auditPageSchema, type AuditSearchRequest } from '@waypost/common';
import { DataSource } from 'typeorm';

import { setUpTestApi } from '../../../test/support/testApi';
import { AuditService } from './audit.service';

const api = setUpTestApi();

beforeAll(async () => {
    const events = [
        { time: '2026-01-01T00:00:00Z', email: 'ada@example.org', action: 'sample.create' },
        { time: '2026-01-02T00:00:00Z', email: 'bo@example.org', action: 'sample.update' },
        { time: '2026-01-03T00:00:00Z', email: 'ada@example.org', action: 'sample.delete' },
        { time: '2026-01-04T00:00:00Z', email: 'cy@example.org', action: 'samples.import' },
    ];
    for (const { time, email, action } of events) {
        api.clock.setTime(time);
        await api.application.get(AuditService).recordEvent({ actor: { email }, action });
    }
    api.clock.setTime('2027-01-01T00:00:00Z');
});

async function searchAudit(request: AuditSearchRequest) {
    const admin = await api.logIn('admin');
    const response = await admin.post('/staff/audit/searches').send(request);
    const { items, nextCursor } = auditPageSchema.parse(response.body);
    return { items, nextCursor, actions: items.map(({ action }) => action) };
}

it.each([
    [{ action: 'sample' }, ['sample.delete', 'sample.update', 'sample.create']],
    [{ action: 'sample.update' }, ['sample.update']],
    [{ actorEmail: 'ADA@' }, ['sample.delete', 'sample.create']],
    [{ actorEmail: '%' }, []],
    [{ from: '2026-01-01T12:00:00Z', to: '2026-01-02T12:00:00Z' }, ['sample.update']],
])('filters by %j, newest first', async (request, expectedActions) => {
    expect((await searchAudit(request)).actions).toEqual(expectedActions);
});

it('continues from the cursor to the last page', async () => {
    const { nextCursor } = await searchAudit({ action: 'sample', limit: 2 });

    const lastPage = await searchAudit({ action: 'sample', limit: 2, cursor: nextCursor ?? 0 });

    expect(lastPage).toMatchObject({ actions: ['sample.create'], nextCursor: null });
});

it('finds the searches for one number by its keyed hash', async () => {
    const rescuer = await api.logIn('rescuer');
    await rescuer.post('/rescue/searches').send({ phone: '61111567', reason: 'First' });
    await rescuer.post('/rescue/searches').send({ phone: '62222567', reason: 'Second' });

    const { items } = await searchAudit({ phone: '6111 1567' });

    expect(items.map(({ details }) => details.reason)).toEqual(['First']);
});

it('rolls an entry back with its transaction', async () => {
    const transaction = api.application.get(DataSource).transaction(async (manager) => {
        await api.application
            .get(AuditService)
            .recordEvent({ actor: null, action: 'rolled.back' }, manager);
        throw new Error('rollback');
    });
    await expect(transaction).rejects.toThrow('rollback');

    expect((await searchAudit({ action: 'rolled' })).items).toEqual([]);
});
