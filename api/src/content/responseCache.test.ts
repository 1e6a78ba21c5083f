import { MAX_CACHE_ENTRY_COUNT, ResponseCache, REVISION_CHECK_INTERVAL_MS } from './responseCache';

let revision;
let cache;
let loadBody;

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    revision = '1';
    cache = new ResponseCache(async () => revision);
    loadBody = jest.fn(async () => ({ revision }));
});
afterEach(() => jest.useRealTimers());

async function getBody(key = 'en') {
    return JSON.parse((await cache.getResponse(key, loadBody)).json.toString());
}

it('loads a body once for concurrent requests', async () => {
    await Promise.all([getBody(), getBody()]);

    expect(loadBody).toHaveBeenCalledTimes(1);
});

it('keeps a body while the revision is the same', async () => {
    await getBody();
    jest.advanceTimersByTime(REVISION_CHECK_INTERVAL_MS);

    await getBody();

    expect(loadBody).toHaveBeenCalledTimes(1);
});

it('finds a new revision without being told', async () => {
    await getBody();
    revision = '2';

    jest.advanceTimersByTime(REVISION_CHECK_INTERVAL_MS);

    expect(await getBody()).toEqual({ revision: '2' });
});

it('finds a new revision at once after expire', async () => {
    await getBody();
    revision = '2';

    cache.expire();

    expect(await getBody()).toEqual({ revision: '2' });
});

it('does not cache a failure', async () => {
    loadBody.mockRejectedValueOnce(new Error('unavailable'));
    await expect(getBody()).rejects.toThrow('unavailable');

    expect(await getBody()).toEqual({ revision: '1' });
});

it('evicts the least recently used key', async () => {
    for (let index = 0; index <= MAX_CACHE_ENTRY_COUNT; index++) {
        await getBody(String(index));
    }
    loadBody.mockClear();

    await getBody('0');

    expect(loadBody).toHaveBeenCalledTimes(1);
});
