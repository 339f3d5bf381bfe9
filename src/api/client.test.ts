import { createErrorResponse } from '@dev/in-memory-server';

import { createApiClient, REQUEST_TIMEOUT_MS, unwrapResponse } from './client';

function getAccount(fetch, options = {}) {
    const api = createApiClient({
        baseUrl: 'http://api.invalid',
        fetch,
        getToken: async () => 'abc',
    });
    return unwrapResponse(api.GET('/account', options));
}

const waitForAbort = (signal) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

afterEach(() => jest.useRealTimers());

test('sends the token as a bearer header', async () => {
    const fetch = async (request) => Response.json(request.headers.get('Authorization'));

    await expect(getAccount(fetch)).resolves.toBe('Bearer abc');
});

test.each([
    [401, 'unauthorized', 'unauthorized'],
    [409, 'duplicate_name', 'refused'],
    [429, 'rate_limited', 'server'],
    [500, 'internal_error', 'server'],
])('status %d with code %s is an error of kind %s', async (status, code, kind) => {
    const response = getAccount(async () => createErrorResponse(status, code));

    await expect(response).rejects.toMatchObject({ kind, status, code });
});

test.each([200, 404])(
    'an HTML page with status %d is neither data nor a refusal',
    async (status) => {
        const response = getAccount(
            async () => new Response('<html>Wi-Fi login</html>', { status }),
        );

        await expect(response).rejects.toMatchObject({ kind: 'server' });
    },
);

test('an empty 200 is not a success', async () => {
    await expect(getAccount(async () => new Response(''))).rejects.toMatchObject({
        kind: 'server',
    });
});

test.each([
    ['headers', (_request, { signal }) => waitForAbort(signal)],
    ['body', async (_request, { signal }) => ({ text: () => waitForAbort(signal) })],
])('times out while waiting for the %s', async (_part, fetch) => {
    jest.useFakeTimers();
    const result = getAccount(fetch).catch((error) => error);

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await result).toMatchObject({ kind: 'timeout' });
});

test('a call can extend its timeout', async () => {
    jest.useFakeTimers();
    const fetch = (_request, { signal }) =>
        Promise.race([
            waitForAbort(signal),
            new Promise((resolve) => setTimeout(resolve, 20_000, Response.json('done'))),
        ]);
    const result = getAccount(fetch, { timeoutMs: 30_000 });

    await jest.advanceTimersByTimeAsync(20_000);

    expect(await result).toBe('done');
});
