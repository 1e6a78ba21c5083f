import { z } from 'zod';

import { createFakeEnvironment } from '../../../dev/gateways/fakeEnvironment';
import { FakeKeyValueStorageGateway } from '../../../dev/gateways/keyValueStorage.fake';
import { StoredValue } from './storedValue';

const FORMAT = { key: 'count', schema: z.number() };

function createStorage() {
    const environment = createFakeEnvironment(0);
    return { disk: environment.disk, storage: new FakeKeyValueStorageGateway(environment) };
}

it('reads a damaged value as null', async () => {
    const { disk, storage } = createStorage();
    disk.values.set('count', '{"version":1,"data":"seven"}');

    expect(await new StoredValue(storage, FORMAT).read()).toBeNull();
});

it('rejects on a read error instead of reporting no value', async () => {
    const { disk, storage } = createStorage();
    disk.isUnreadable = true;

    await expect(new StoredValue(storage, FORMAT).read()).rejects.toThrow('unavailable');
});

it('applies only the migrations after the stored version', async () => {
    const { storage } = createStorage();
    const addOne = (count: number) => count + 1;
    const multiplyByTen = (count: number) => count * 10;
    await new StoredValue(storage, { ...FORMAT, migrations: [addOne] }).write(5);

    const count = await new StoredValue(storage, {
        ...FORMAT,
        migrations: [addOne, multiplyByTen],
    }).read();

    expect(count).toBe(50);
});
