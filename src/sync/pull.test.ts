import { createErrorResponse, createInMemoryServer } from '@dev/in-memory-server';
import { buildHorse, buildSession } from '@dev/in-memory-server/records';
import { createKillableStorage } from '@dev/testing/killable-storage';
import { createSyncedDevice, TEST_CREDENTIALS, TestDevice } from '@dev/testing/test-device';

import { loadSessionDetails } from './session-details';

const HORSES = [buildHorse({ id: 'a' }), buildHorse({ id: 'b' })];
const SESSIONS = ['2026-12-30', '2027-01-02', '2027-01-05'].map((localDate, index) =>
    buildSession({ id: `session${index}`, horseId: 'a', localDate }),
);
const RECORDS = { horses: HORSES, sessions: SESSIONS };

const getIds = (records) => records.map(({ id }) => id);
const getMetadata = (device) => device.stable.repository.getServerRecords().getMetadata();

test('follows the cursor to the last page', async () => {
    const { device } = await createSyncedDevice({ records: RECORDS, pageSize: 2 });

    expect(getIds(device.stable.repository.getHorseSessions('a'))).toEqual(getIds(SESSIONS));
    expect(getMetadata(device).isHistoryComplete).toBe(true);
});

test('horses are usable, and history is incomplete, when a later page fails', async () => {
    const server = createInMemoryServer({ records: RECORDS, pageSize: 2 });
    server.intercept = () =>
        server.requests.length > 2 ? createErrorResponse(503, 'service_unavailable') : undefined;
    const device = new TestDevice({ fetch: server.fetch });

    await expect(device.signIn(TEST_CREDENTIALS)).rejects.toMatchObject({ kind: 'server' });

    expect(device.stable.repository.list('horses')).toHaveLength(2);
    expect(getMetadata(device).isHistoryComplete).toBe(false);
});

test('a pulled record does not hide a pending change to it', async () => {
    const { device, server } = await createSyncedDevice({ records: RECORDS });
    server.records.put('horses', { ...HORSES[0], name: 'Ace' });
    server.intercept = ({ route }) =>
        route.startsWith('PATCH') ? createErrorResponse(409, 'horse_read_only') : undefined;

    device.stable.actions.updateHorse('a', { notes: 'Sore' });
    await device.sync();

    expect(device.stable.repository.get('horses', 'a')).toMatchObject({
        name: 'Ace',
        notes: 'Sore',
    });
});

test('a reset removes the server records and keeps the outbox', async () => {
    const { device, server } = await createSyncedDevice({ records: RECORDS });
    const resetResponse = await createInMemoryServer().fetch(
        new Request('http://api.invalid/sync'),
    );
    const resetPage = await resetResponse.json();
    server.intercept = ({ route }) =>
        route === 'GET /sync' ? Response.json(resetPage) : createErrorResponse(403, 'forbidden');

    const id = device.enqueueRecording('a');
    await device.sync();

    expect(device.stable.repository.list('horses')).toEqual([]);
    expect(getIds(device.stable.repository.getHorseSessions('a'))).toEqual([id]);
});

test('details that the weather changed are readable offline after the pull', async () => {
    const { device, server } = await createSyncedDevice({ records: RECORDS });
    const id = device.enqueueRecording('a');
    await device.sync();
    const weather = { tempC: 20, humidity: 50, windMs: 5, windDeg: 90 };
    server.records.put('sessions', { ...server.records.get('sessions', id), weather });

    await device.sync();
    device.setOnline(false);

    const details = await loadSessionDetails({ ...device.stable, api: device.runtime.api }, id);
    expect(details.recording.stopTimeMs).toBe(83_000);
});

test('workload agrees with the sessions after a kill at any write of a page', async () => {
    for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
        const server = createInMemoryServer({ records: RECORDS });
        const storage = createKillableStorage();
        const device = new TestDevice({ fetch: server.fetch, storage });
        await device.signIn();
        server.records.put('sessions', { ...SESSIONS[1], horseId: 'b' });
        server.records.remove('sessions', 'session0');

        storage.killAfter(writeCount);
        await device.sync().catch(() => {});
        wasKilled = storage.restore();
        device.relaunch();

        const { repository } = device.stable;
        const getWorkloadIds = () =>
            HORSES.map(({ id }) => getIds(repository.getRecentHistory(id).workload));
        expect(getWorkloadIds()).toEqual(
            HORSES.map(({ id }) => getIds(repository.getHorseSessions(id))),
        );
        await device.sync();
        expect(getWorkloadIds()).toEqual([['session2'], ['session1']]);
    }
});

test('a reset replaces the records before a screen can render', async () => {
    const { device } = await createSyncedDevice({ records: RECORDS });
    const { repository } = device.stable;
    repository.getServerRecords().updateMetadata({ cursor: null });
    const horseCounts = new Set();
    // React renders an external store's change in a microtask.
    repository.subscribe(() =>
        queueMicrotask(() => horseCounts.add(repository.list('horses').length)),
    );

    await device.sync();

    expect([...horseCounts]).toEqual([HORSES.length]);
});
