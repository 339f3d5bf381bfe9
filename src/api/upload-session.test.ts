import { createInMemoryServer } from '@dev/in-memory-server';
import { buildSession } from '@dev/in-memory-server/records';

import { createApiClient } from './client';
import { uploadSession } from './upload-session';

test('a body of many chunks arrives intact', async () => {
    const { fetch, requests } = createInMemoryServer();
    const api = createApiClient({
        baseUrl: 'http://api.invalid',
        fetch,
        getToken: async () => null,
    });
    const notes = Array.from({ length: 30_000 }, (_, index) => `é${index}`).join('🐎');
    const body = buildSession({ id: 'session', horseId: 'a', localDate: '2027-01-10', notes });

    await uploadSession(api, 'stable', body, () => true);

    expect(requests).toEqual([{ route: 'POST /sessions', body }]);
});
