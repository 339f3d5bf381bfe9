import { createMemoryStorage } from '@dev/fakes/storage';
import { createInMemoryServer } from '@dev/in-memory-server';
import { buildHorse } from '@dev/in-memory-server/records';
import { createSessionSetup } from '@dev/replay/session-setup';
import { createRandom } from '@dev/simulator/random';
import { SCENARIOS } from '@dev/simulator/scenarios';
import { TestDevice } from '@dev/testing/test-device';

import { decodeRecording } from '@/api/session-codec';
import { MAX_RESUME_AGE_MS, MIN_SESSION_DURATION_MS } from '@/recording/constants';

const MAX_LOSS_MS = 2000;
const STOP_TIME_MS = 70_000;
const RECOVERY_TIME_MS = 20_000;
const HORSE = buildHorse({ id: 'horse' });

function createServer() {
    return createInMemoryServer({ records: { horses: [HORSE] } });
}

function findUpload(server) {
    return server.requests.find(({ route }) => route === 'POST /sessions')?.body;
}

/**
 * Records and uploads one session without a fault, and logs every effect that outlives the process:
 * each storage write, and the server's commit. A kill leaves a prefix of this log.
 */
async function logSession() {
    const effects = [];
    const server = createServer();
    let getTimeMs = () => 0;
    const logEffect = (effect) => void effects.push({ ...effect, timeMs: getTimeMs() });
    const storage = createMemoryStorage([], (...write) => logEffect({ write }));
    server.intercept = ({ route, body }) => route === 'POST /sessions' && logEffect({ body });

    const device = new TestDevice({ storage, fetch: server.fetch });
    const { clock, horses } = device.services;
    const { recorder } = device.runtime;
    await device.signIn();
    const { userId, stableId } = device.stable;
    recorder.prepare({ ...createSessionSetup(['girth', 'LF', 'RF']), userId, stableId });
    await clock.advanceAsync(2000);

    const startedAtMs = clock.getWallTimeMs();
    getTimeMs = () => clock.getWallTimeMs() - startedAtMs;
    horses[0].startScenario(SCENARIOS.fullWork);
    const { sessionId } = recorder.start();
    const startIndex = effects.length;
    clock.advance(STOP_TIME_MS);
    recorder.stop();
    clock.advance(RECOVERY_TIME_MS);
    await device.sync();
    const finishIndex = effects.length;
    recorder.finishRecovery();
    await device.sync();

    const recording = decodeRecording(findUpload(server));
    return { effects, startIndex, finishIndex, startedAtMs, sessionId, recording };
}

/** Launches the app on what `effects` left, and lets it finish and upload the session. */
async function relaunchAfter(effects, wallTimeMs) {
    const storage = createMemoryStorage();
    const server = createServer();
    for (const { write, body } of effects) {
        if (body) {
            const request = { method: 'POST', body: JSON.stringify(body) };
            await server.fetch(new Request('http://api.invalid/sessions', request));
        } else {
            const [name, key, value] = write;
            if (value === null) storage.open(name).remove(key);
            else storage.open(name).set(key, value);
        }
    }
    const device = new TestDevice({ storage, fetch: server.fetch, wallTimeMs });
    device.runtime.recorder.stop();
    device.runtime.recorder.finishRecovery();
    await device.sync();
    return { device, server };
}

function listSampleTimes({ heartRates, locations, strides }, endTimeMs) {
    return [heartRates, locations, strides].map((samples) =>
        samples.map(({ timeMs }) => timeMs).filter((timeMs) => timeMs <= endTimeMs),
    );
}

let log;
beforeAll(async () => {
    log = await logSession();
});

test.each([
    ['recording', 800, () => [log.startIndex, log.finishIndex]],
    ['the upload', 200, () => [log.finishIndex, log.effects.length]],
])(
    'a kill during %s, at %d seeded points, loses at most 2 s and duplicates nothing',
    async (_stage, killCount, getIndexRange) => {
        const random = createRandom(killCount);
        for (let count = 0; count < killCount; count++) {
            // The process dies just before this effect, when the most samples are unwritten.
            const effectIndex = Math.floor(random.drawUniform(...getIndexRange()));
            const killTimeMs = log.effects[effectIndex].timeMs;
            // A session that is too short to keep must be resumed, and then be long enough.
            const downtimeMs =
                killTimeMs < MIN_SESSION_DURATION_MS + MAX_LOSS_MS
                    ? random.drawUniform(MIN_SESSION_DURATION_MS, MAX_RESUME_AGE_MS - MAX_LOSS_MS)
                    : random.drawUniform(0, 2 * MAX_RESUME_AGE_MS);

            const { device, server } = await relaunchAfter(
                log.effects.slice(0, effectIndex),
                log.startedAtMs + killTimeMs + Math.round(downtimeMs),
            );

            const { repository } = device.stable;
            const keptTimeMs = killTimeMs - MAX_LOSS_MS;
            expect(listSampleTimes(decodeRecording(findUpload(server)), keptTimeMs)).toEqual(
                listSampleTimes(log.recording, keptTimeMs),
            );
            expect(server.records.list('sessions')).toMatchObject([{ id: log.sessionId }]);
            expect(repository.getHorseSessions(HORSE.id)).toMatchObject([{ id: log.sessionId }]);
            expect(repository.outbox.list()).toEqual([]);
            expect(device.services.storage.open('journals').getKeys()).toEqual([]);
        }
    },
    180_000,
);
