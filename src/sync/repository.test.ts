import { buildHorse, buildHrvReading, buildSession } from '@dev/in-memory-server/records';
import { createSyncedDevice } from '@dev/testing/test-device';

import { StorageWriteError } from '@/storage/json';

const HORSES = [buildHorse({ id: 'a' }), buildHorse({ id: 'b' })];
const SESSION = buildSession({ id: 'session', horseId: 'a', localDate: '2027-01-05' });

const getIds = (records) => records.map(({ id }) => id);

async function createOfflineDevice(records = {}) {
    const { device } = await createSyncedDevice({
        records: { horses: HORSES, sessions: [SESSION], ...records },
    });
    device.setOnline(false);
    return device;
}

test('an offline change is visible after a relaunch', async () => {
    const device = await createOfflineDevice();
    device.stable.actions.createHorse({ name: 'Ace' });

    device.relaunch();

    const names = device.stable.repository.list('horses').map(({ name }) => name);
    expect(names).toEqual(['Ace', 'Horse a', 'Horse b']);
});

test('a change that cannot be stored throws and is not shown', async () => {
    const device = await createOfflineDevice();
    const { actions, repository } = device.stable;
    device.services.settings.setState({ isStorageFull: true });

    expect(() => actions.updateHorse('a', { notes: 'Sore' })).toThrow(StorageWriteError);
    expect(repository.get('horses', 'a').notes).toBe('');
});

test('a pending move takes the session and its load to the other horse', async () => {
    const { actions, repository } = (await createOfflineDevice()).stable;

    actions.updateSession('session', { horseId: 'b' });

    expect(repository.getHorseSessions('a')).toEqual([]);
    expect(repository.getRecentHistory('a').workload).toEqual([]);
    expect(repository.getRecentHistory('b').workload).toMatchObject([{ id: 'session', load: 20 }]);
});

test('a pending deletion of a horse hides its sessions of the day', async () => {
    const { actions, repository } = (await createOfflineDevice()).stable;
    expect(getIds(repository.getSessionsOfDate('2027-01-05'))).toEqual(['session']);

    actions.deleteHorse('a');

    expect(repository.getSessionsOfDate('2027-01-05')).toEqual([]);
});

test('a pending reading replaces the reading of its date', async () => {
    const reading = buildHrvReading({ id: 'reading', horseId: 'a', date: '2027-01-10' });
    const { actions, repository } = (await createOfflineDevice({ hrvReadings: [reading] })).stable;

    actions.saveHrvReading({ ...reading, rmssdMs: 61 });

    expect(repository.getHrvReadings('a')).toMatchObject([{ rmssdMs: 61 }]);
});

test('recent workload holds 60 days and the last three assessed sessions of any age', async () => {
    const metrics = { ...SESSION.metrics, symmetryIndex: 12 };
    const oldSessions = ['2025-01-01', '2025-02-01', '2025-03-01', '2025-04-01'].map((localDate) =>
        buildSession({ id: localDate, horseId: 'a', localDate, metrics }),
    );
    const boundarySessions = ['2026-11-10', '2026-11-11'].map((localDate) =>
        buildSession({ id: localDate, horseId: 'a', localDate }),
    );

    const device = await createOfflineDevice({ sessions: [...oldSessions, ...boundarySessions] });

    expect(getIds(device.stable.repository.getRecentHistory('a').workload)).toEqual([
        '2025-02-01',
        '2025-03-01',
        '2025-04-01',
        '2026-11-11',
    ]);
});

test('a change keeps the references of unrelated results', async () => {
    const { device } = await createSyncedDevice({
        records: { horses: HORSES, sessions: [SESSION] },
    });
    const { repository } = device.stable;
    const selectResults = () => [
        repository.getStable(),
        repository.list('horses'),
        repository.getHorseSessions('a'),
        repository.getRecentHistory('a'),
    ];
    const previousResults = selectResults();

    device.enqueueRecording('b');
    await device.sync();

    selectResults().forEach((result, index) => expect(result).toBe(previousResults[index]));
});
