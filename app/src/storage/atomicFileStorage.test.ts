import { flushPromises } from '../../../dev/gateways/clock.fake';
import {
    createFakeEnvironment,
    restartFakeEnvironment,
    type FakeEnvironment,
} from '../../../dev/gateways/fakeEnvironment';
import { FakeFileStorageGateway } from '../../../dev/gateways/fileStorage.fake';
import { AtomicFileStorage } from './atomicFileStorage';

function createStorage(environment: FakeEnvironment) {
    return new AtomicFileStorage(new FakeFileStorageGateway(environment), 'documents/values');
}

it.each([1, 2, 3, 4, 5])(
    'has the old or the new value after a kill at disk change %d',
    async (killedChangeNumber) => {
        const environment = createFakeEnvironment(0);
        await createStorage(environment).setItem('key', 'old value');
        let changeCount = 0;
        environment.disk.onBeforeWrite = () => {
            changeCount += 1;
            environment.isKilled = changeCount >= killedChangeNumber;
        };

        void createStorage(environment).setItem('key', 'new value');
        await flushPromises();

        const value = await createStorage(restartFakeEnvironment(environment)).getItem('key');
        expect(['old value', 'new value']).toContain(value);
    },
);

it('keeps the old value when the disk is full', async () => {
    const environment = createFakeEnvironment(0);
    const storage = createStorage(environment);
    await storage.setItem('key', 'old value');
    environment.disk.isFull = true;

    await expect(storage.setItem('key', 'new value')).rejects.toThrow('no space');

    expect(await storage.getItem('key')).toBe('old value');
});
