import { createMemoryStorage } from '@dev/fakes/storage';
import { buildSession } from '@dev/in-memory-server/records';

import { createDetailsCache, MAX_CACHED_DETAILS } from './details-cache';

const DETAILS = { stopTimeMs: 60_000 };
const buildSessionWithId = (id) => buildSession({ id, horseId: 'a', localDate: '2027-01-01' });
const SESSION = buildSessionWithId('session');

function createFilledCache() {
    const store = createMemoryStorage().open('details');
    const cache = createDetailsCache(() => store);
    cache.put(SESSION, DETAILS);
    return { cache, store };
}

test('evicts the oldest details beyond its bound', () => {
    const { cache, store } = createFilledCache();

    for (let index = 0; index < MAX_CACHED_DETAILS; index++) {
        cache.put(buildSessionWithId(`session${index}`), DETAILS);
    }

    expect(store.get(SESSION.id)).toBeNull();
    expect(cache.get(buildSessionWithId('session0'))).toEqual(DETAILS);
});

test.each([{ trim: { startTimeMs: 0, endTimeMs: 1 } }, { weather: { tempC: 20 } }])(
    'a change of %o invalidates the details',
    (changes) => {
        expect(createFilledCache().cache.get({ ...SESSION, ...changes })).toBeNull();
    },
);

test('closing times to a new finish line invalidate the details', () => {
    const metrics = { ...SESSION.metrics, closingTimes: [{ distanceM: 200, rawS: 11.9 }] };

    expect(createFilledCache().cache.get({ ...SESSION, metrics })).toBeNull();
});

test('a change of notes keeps the details', () => {
    const { cache } = createFilledCache();

    expect(cache.get({ ...SESSION, notes: 'Pulled hard', revision: 9 })).toEqual(DETAILS);
});
