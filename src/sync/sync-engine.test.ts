import { createErrorResponse } from '@dev/in-memory-server';
import { buildHorse } from '@dev/in-memory-server/records';
import { createSyncedDevice } from '@dev/testing/test-device';

import { StorageWriteError } from '@/storage/json';

import { INITIAL_BACKOFF_MS, SYNC_INTERVAL_MS } from './sync-engine';

const RECORDS = { horses: [buildHorse({ id: 'a' })] };

/** Advances the clock, and waits for a sync that this starts, without starting one itself. */
async function advanceTime(device, durationMs) {
    device.services.clock.advance(durationMs);
    do {
        await new Promise(setImmediate);
    } while (device.stable.syncEngine.store.getState().isSyncing);
}

test.each([
    ['the interval', (device) => device.services.clock.advance(SYNC_INTERVAL_MS)],
    ['a local change', (device) => device.stable.actions.updateHorse('a', { notes: 'Sore' })],
    ['reconnection', (device) => [false, true].forEach((isOnline) => device.setOnline(isOnline))],
    [
        'a return to the foreground',
        ({ services }) =>
            [false, true].forEach((isForeground) => services.settings.setState({ isForeground })),
    ],
])('%s starts a sync', async (_trigger, triggerSync) => {
    const { device, server } = await createSyncedDevice({ records: RECORDS });
    server.records.put('horses', buildHorse({ id: 'b' }));

    triggerSync(device);
    await advanceTime(device, 0);

    expect(device.stable.repository.get('horses', 'b')).not.toBeNull();
});

test('the retry delay doubles with each failure', async () => {
    const { device, server } = await createSyncedDevice();
    server.intercept = () => createErrorResponse(429, 'rate_limited');
    await device.sync().catch(() => {});

    const requestCounts = [];
    for (let step = 0; step < 7; step++) {
        await advanceTime(device, INITIAL_BACKOFF_MS);
        requestCounts.push(server.requests.length);
    }

    expect(requestCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
});

test('a retry waits for the delay that Retry-After names', async () => {
    const { device, server } = await createSyncedDevice();
    server.intercept = () => new Response('', { status: 429, headers: { 'Retry-After': '90' } });
    await device.sync().catch(() => {});

    await advanceTime(device, 89_000);
    const earlyCount = server.requests.length;
    await advanceTime(device, 1_000);

    expect([earlyCount, server.requests.length]).toEqual([1, 2]);
});

test('pulls again soon after an upload whose weather is pending', async () => {
    const { device, server } = await createSyncedDevice({ records: RECORDS });
    const id = device.enqueueRecording('a');
    await device.sync();
    const session = server.records.get('sessions', id);
    server.records.put('sessions', { ...session, weatherStatus: 'unavailable' });

    await advanceTime(device, 1000);

    expect(device.stable.repository.get('sessions', id).weatherStatus).toBe('unavailable');
});

test('reports full storage and keeps the entry', async () => {
    const { device } = await createSyncedDevice({ records: RECORDS });
    device.enqueueRecording('a');
    device.services.settings.setState({ isStorageFull: true });

    await advanceTime(device, 0);

    expect(device.stable.syncEngine.store.getState().failure).toBeInstanceOf(StorageWriteError);
    expect(device.stable.repository.outbox.list()).toHaveLength(1);
});
