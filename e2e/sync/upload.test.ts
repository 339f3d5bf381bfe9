import { createSessionSetup } from '@dev/replay/session-setup';
import { createSmallStable } from '@dev/seed/builders';
import { TEST_RECORDING } from '@dev/testing/test-device';

import { unwrapResponse } from '@/api/client';
import { decodeRecording } from '@/api/session-codec';

import { setUpApiServer } from '../support/api-server';
import { createFaultyDevice } from './faulty-device';

const SESSION_DURATION_MS = 62_000;

const server = setUpApiServer();

async function setUpDevice() {
    const stable = await createSmallStable(server.url);
    const device = createFaultyDevice(server.url);
    await device.signIn(stable.trainer);
    return { stable, device };
}

async function downloadRecording({ api, params }, id) {
    const details = api.GET('/sessions/{id}', { params: { ...params, path: { id } } });
    return decodeRecording(await unwrapResponse(details));
}

async function recordUntilRecovery(device, { horse, trainer }) {
    const { recorder } = device.runtime;
    const { userId, stableId } = device.stable;
    const setup = { userId, stableId, horseId: horse.id, riderId: trainer.membershipId };
    recorder.prepare({ ...createSessionSetup(['girth']), ...setup });
    await device.services.clock.advanceAsync(2000);
    const { sessionId } = recorder.start();
    device.services.clock.advance(SESSION_DURATION_MS);
    recorder.stop();
    await device.sync();
    return sessionId;
}

test('a kill between any two writes of an upload ends in one session and no leftovers', async () => {
    const { stable, device } = await setUpDevice();
    const sessionIds = [];

    for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
        const sessionId = await recordUntilRecovery(device, stable);
        sessionIds.push(sessionId);
        device.storage.killAfter(writeCount);
        device.runtime.recorder.finishRecovery();
        await device.sync().catch(() => {});
        wasKilled = device.storage.restore();

        device.relaunch();
        await device.sync();

        const { repository, userId, stableId } = device.stable;
        const storedIds = repository.getHorseSessions(stable.horse.id).map(({ id }) => id);
        expect(storedIds.sort()).toEqual(sessionIds.sort());
        expect((await downloadRecording(stable, sessionId)).stopTimeMs).toBe(SESSION_DURATION_MS);
        expect(device.storage.open(`outbox.${userId}.${stableId}`).getKeys()).toEqual([]);
        expect(device.storage.open(`journal-${sessionId}`).getKeys()).toEqual([]);
    }
    expect(sessionIds.length).toBeGreaterThan(8);
}, 120_000);

test('an upload whose response is lost counts once', async () => {
    const { stable, device } = await setUpDevice();
    device.networkFaults.push('lostResponse');
    device.enqueueRecording(stable.horse.id);
    await expect(device.sync()).rejects.toMatchObject({ kind: 'network' });

    await device.sync();

    expect(device.stable.repository.getRecentHistory(stable.horse.id).workload).toHaveLength(1);
});

test('the server accepts a recording that holds impossible values', async () => {
    const { stable, device } = await setUpDevice();
    const impossibleFixes = [
        { timeMs: -1e13, lat: 0, lon: 0, speedMs: -1, accuracyM: Infinity },
        { timeMs: 83_500.5, lat: 91, lon: 400, speedMs: 1e12, accuracyM: 5 },
        { timeMs: 1e13, lat: NaN, lon: NaN, speedMs: NaN, accuracyM: NaN },
    ];

    const id = device.enqueueRecording(stable.horse.id, {
        ...TEST_RECORDING,
        locations: [...TEST_RECORDING.locations, ...impossibleFixes],
        heartRates: [...TEST_RECORDING.heartRates, { timeMs: 83_000, bpm: 65_535 }],
        dropouts: [{ sensorId: 'girth', limb: null, from: 0.5, to: 1e13 }],
    });
    await device.sync();

    expect((await downloadRecording(stable, id)).stopTimeMs).toBe(TEST_RECORDING.stopTimeMs);
});
