import { ExpoHttpGateway } from './http.expo';

it('returns a 304 although its `ok` is false', async () => {
    const response = {
        ok: false,
        status: 304,
        headers: new Headers({ ETag: '"1"' }),
        text: async () => '',
    };
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(response as Response);
    const { signal } = new AbortController();

    const result = await new ExpoHttpGateway().sendRequest({
        method: 'GET',
        url: 'https://api.waypost.example/alerts',
        headers: {},
        signal,
    });

    expect(result).toEqual({ status: 304, headers: { etag: '"1"' }, body: '' });
});
