import { mapCooperatively } from './mapCooperatively';

afterEach(() => jest.restoreAllMocks());

it('lets a waiting callback run during slow conversions', async () => {
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
    let hasCallbackRun = false;
    setImmediate(() => (hasCallbackRun = true));

    const results = await mapCooperatively(['first', 'second'], () => {
        nowMs += 20;
        return hasCallbackRun;
    });

    expect(results).toEqual([false, true]);
});
