import fc from 'fast-check';

import { analyzeRecording } from '@/metrics/analyze-recording';
import { isPendingRecording } from '@/sync/outbox-entry';
import { addHorse, createStable } from '@dev/seed/builders';
import { TEST_RECORDING } from '@dev/testing/test-device';

import { setUpApiServer } from '../support/api-server';
import { createFaultyDevice } from './faulty-device';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 4, endOnFailure: true };
const STEP_COUNT = 70;
/** Few names, so that devices collide on them. */
const HORSE_NAMES = ['Ace', 'King', 'Queen', 'Jack'];
const TRIM = { startTimeMs: 10_000, endTimeMs: 80_000 };

const server = setUpApiServer({ FIRSTLOT_SYNC_PAGE_SIZE: '3' });

/** Each command makes one change. `history` tracks what the users asked for. */
const COMMANDS = {
    record({ device, horse, history }) {
        history.horseIdsBySession.set(device.enqueueRecording(horse.id), [horse.id]);
    },
    editNotes: ({ actions, session, value }) =>
        session && actions.updateSession(session.id, { notes: `Note ${value}` }),
    trim({ actions, session }) {
        const analysis = analyzeRecording(TEST_RECORDING, { finishLine: null, trim: TRIM });
        if (session) actions.trimSession(session.id, TRIM, analysis);
    },
    move({ actions, session, horse, history }) {
        if (!session) return;
        actions.updateSession(session.id, { horseId: horse.id });
        history.horseIdsBySession.get(session.id).push(horse.id);
    },
    deleteSession({ actions, session, history }) {
        if (!session) return;
        actions.deleteSession(session.id);
        history.deletedIds.add(session.id);
    },
    saveReading: ({ actions, horse, value }) =>
        actions.saveHrvReading({
            horseId: horse.id,
            date: '2027-01-10',
            measuredAt: new Date(Date.UTC(2027, 0, 10, 0, value)).toISOString(),
            rmssdMs: value,
        }),
    createHorse: ({ actions, value }) =>
        actions.createHorse({ name: getCyclicItem(HORSE_NAMES, value) }),
    renameHorse: ({ actions, horse, value }) =>
        actions.updateHorse(horse.id, { name: getCyclicItem(HORSE_NAMES, value) }),
    deleteHorse({ actions, horse, history }) {
        if (horse.id === history.permanentHorseId) return;
        actions.deleteHorse(horse.id);
        history.deletedIds.add(horse.id);
    },
    restart: ({ device }) => device.relaunch(),
    async sync({ device, networkFaults, killAfterWriteCount }) {
        device.networkFaults.splice(0, Infinity, ...networkFaults);
        device.storage.killAfter(killAfterWriteCount ?? Infinity);
        device.setOnline(true);
        await device.sync().catch(() => {});
        device.setOnline(false);
        if (device.storage.restore()) device.relaunch();
    },
};

const step = fc.record({
    deviceIndex: fc.nat(2),
    command: fc.oneof(
        { weight: 4, arbitrary: fc.constant('sync') },
        { weight: 2, arbitrary: fc.constant('record') },
        { weight: 7, arbitrary: fc.constantFrom(...Object.keys(COMMANDS)) },
    ),
    horseIndex: fc.nat(99),
    sessionIndex: fc.nat(99),
    value: fc.nat(99),
    networkFaults: fc.array(fc.constantFrom('none', 'none', 'lostRequest', 'lostResponse'), {
        maxLength: 4,
    }),
    killAfterWriteCount: fc.option(fc.nat(12), { freq: 2 }),
});

function getCyclicItem(items, index) {
    return items[index % items.length];
}

function listSessions(repository) {
    return repository.list('horses').flatMap(({ id }) => repository.getHorseSessions(id));
}

function getSnapshot({ stable: { repository } }) {
    return repository.list('horses').map((horse) => ({
        horse,
        sessions: repository.getHorseSessions(horse.id),
        recentHistory: repository.getRecentHistory(horse.id),
    }));
}

async function signInDevice(credentials) {
    const device = createFaultyDevice(server.url);
    await device.signIn(credentials);
    return device;
}

/** Does what the Sync screen offers: moves refused recordings, and discards other refused changes. */
async function drainOutbox(device, permanentHorseId) {
    const { repository, actions } = device.stable;
    device.networkFaults.length = 0;
    device.setOnline(true);
    for (let round = 0; round < 5 && repository.outbox.list().length > 0; round++) {
        await device.sync();
        for (const entry of repository.outbox.list().filter(({ refusal }) => refusal !== null)) {
            if (isPendingRecording(entry)) {
                actions.updateSession(entry.recordId, { horseId: permanentHorseId });
            } else {
                actions.discardEntry(entry);
            }
        }
    }
    expect(repository.outbox.list()).toEqual([]);
}

async function runSteps(steps) {
    const stable = await createStable(server.url, { plan: 'hobby' });
    const permanentHorseId = (await addHorse(stable, { name: 'Harbour Light' })).id;
    const history = { permanentHorseId, horseIdsBySession: new Map(), deletedIds: new Set() };
    const devices = await Promise.all([0, 1, 2].map(() => signInDevice(stable.trainer)));
    devices.forEach((device) => device.setOnline(false));

    for (const { deviceIndex, command, horseIndex, sessionIndex, ...values } of steps) {
        const device = devices[deviceIndex];
        const { repository, actions } = device.stable;
        const horse = getCyclicItem(repository.list('horses'), horseIndex);
        const session = getCyclicItem(listSessions(repository), sessionIndex);
        // A kill during a reset can leave a device without horses until its next sync.
        if (horse || command === 'sync') {
            await COMMANDS[command]({ device, actions, horse, session, history, ...values });
        }
    }
    for (const device of devices) await drainOutbox(device, permanentHorseId);
    return { stable, devices, history };
}

/** Returns a new device, once the server has finished its weather lookups. */
async function signInAfterWeatherLookups(credentials) {
    const device = await signInDevice(credentials);
    const isPending = ({ weatherStatus }) => weatherStatus === 'pending';
    while (listSessions(device.stable.repository).some(isPending)) await device.sync();
    return device;
}

test('three devices converge, with no session lost or duplicated', async () => {
    const steps = fc.array(step, { minLength: STEP_COUNT, maxLength: STEP_COUNT });

    await fc.assert(
        fc.asyncProperty(fc.noBias(steps), async (generatedSteps) => {
            const { stable, devices, history } = await runSteps(generatedSteps);
            const newDevice = await signInAfterWeatherLookups(stable.trainer);
            await Promise.all(devices.map((device) => device.sync()));

            const { horseIdsBySession, deletedIds } = history;
            const serverIds = listSessions(newDevice.stable.repository).map(({ id }) => id);
            const permittedIds = [...horseIdsBySession.keys()].filter((id) => !deletedIds.has(id));
            // Deleting a horse deletes the sessions that it has at that moment.
            const requiredIds = permittedIds.filter(
                (id) => !horseIdsBySession.get(id).some((horseId) => deletedIds.has(horseId)),
            );
            expect(serverIds).toEqual(expect.arrayContaining(requiredIds));
            expect(permittedIds).toEqual(expect.arrayContaining(serverIds));
            expect(new Set(serverIds).size).toBe(serverIds.length);
            devices.forEach((device) =>
                expect(getSnapshot(device)).toEqual(getSnapshot(newDevice)),
            );
        }),
        PROPERTY_OPTIONS,
    );
}, 180_000);
