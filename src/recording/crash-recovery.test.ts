import { createMemoryStorage } from '@dev/fakes/storage';
import { createRandom } from '@dev/simulator/random';
import { createRecorderFixture } from '@dev/testing/recorder-fixture';

const STOP_TIME_MS = 70_000;

async function recordSession(durationMs, storage = createMemoryStorage()) {
    const fixture = createRecorderFixture({ storage });
    await fixture.startSession();
    await fixture.clock.advanceAsync(durationMs);
    const { sessionId } = fixture.recorder.store.getState();
    return {
        ...fixture,
        sessionId,
        journal: storage.open(`journal-${sessionId}`),
        relaunch: (downtimeMs = 0) =>
            createRecorderFixture({
                storage,
                wallTimeMs: fixture.clock.getWallTimeMs() + downtimeMs,
            }),
    };
}

function finishSession({ recorder, getSessions }) {
    recorder.stop();
    recorder.finishRecovery();
    return getSessions();
}

/** Wraps `storage` so that nothing changes it from write number `writeLimit` on, as after a kill. */
function limitWriteCount(storage, writeLimit) {
    let writeCount = 0;
    const guardWrite =
        (write) =>
        (...args) => {
            writeCount += 1;
            if (writeCount <= writeLimit) write(...args);
        };
    return {
        getWriteCount: () => writeCount,
        delete: guardWrite(storage.delete),
        open(name) {
            const store = storage.open(name);
            return { ...store, set: guardWrite(store.set), remove: guardWrite(store.remove) };
        },
    };
}

describe('a killed process', () => {
    test('loses at most 2 s and yields one session, at 100 seeded times', async () => {
        const random = createRandom(1);
        for (let count = 0; count < 100; count++) {
            const killTimeMs = Math.round(random.drawUniform(62_000, 100_000));
            const killed = await recordSession(Math.min(killTimeMs, STOP_TIME_MS));
            if (killTimeMs > STOP_TIME_MS) {
                killed.recorder.stop();
                await killed.clock.advanceAsync(killTimeMs - STOP_TIME_MS);
            }

            const sessions = finishSession(killed.relaunch(random.drawUniform(0, 600_000)));

            expect(sessions).toHaveLength(1);
            const { heartRates, locations } = sessions[0].recording;
            expect(killTimeMs - heartRates.at(-1).timeMs).toBeLessThanOrEqual(2000);
            expect(heartRates).toHaveLength(Math.floor(heartRates.at(-1).timeMs / 1000) + 1);
            expect(locations.at(-1).timeMs).toBeGreaterThanOrEqual(
                Math.min(killTimeMs, STOP_TIME_MS) - 2000,
            );
        }
    });

    test('yields one session after any write from Stop to the hand-over', async () => {
        const unlimitedStorage = limitWriteCount(createMemoryStorage(), Infinity);
        const reference = await recordSession(STOP_TIME_MS, unlimitedStorage);
        const firstWriteLimit = unlimitedStorage.getWriteCount();
        finishSession(reference);

        for (let limit = firstWriteLimit; limit <= unlimitedStorage.getWriteCount(); limit++) {
            const storage = createMemoryStorage();
            const killed = await recordSession(STOP_TIME_MS, limitWriteCount(storage, limit));
            finishSession(killed);

            const wallTimeMs = killed.clock.getWallTimeMs();
            const sessions = finishSession(createRecorderFixture({ storage, wallTimeMs }));

            expect(sessions.map((session) => session.id)).toEqual([killed.sessionId]);
        }
    });

    test.each([
        [290_000, 'live'],
        [301_000, 'complete'],
    ])('is followed after %d ms by a session that is %s', async (downtimeMs, phase) => {
        const { relaunch } = await recordSession(STOP_TIME_MS);

        expect(relaunch(downtimeMs).recorder.store.getState()).toMatchObject({
            phase,
            isRestored: true,
        });
    });

    test('aborts an old session that is under 60 s', async () => {
        const { relaunch } = await recordSession(30_000);

        const { recorder, getSessions } = relaunch(600_000);

        expect(recorder.store.getState().phase).toBe('aborted');
        expect(getSessions()).toEqual([]);
    });
});

describe('an enqueued session', () => {
    test('keeps its journal while the upload is pending', async () => {
        const session = await recordSession(STOP_TIME_MS);
        finishSession(session);

        const { recorder, storage } = session.relaunch();

        expect(recorder.store.getState().phase).toBe('idle');
        expect(storage.open('journals').getKeys()).toEqual([session.sessionId]);
    });

    test('loses its journal at the launch after the upload', async () => {
        const session = await recordSession(STOP_TIME_MS);
        finishSession(session);
        session.storage.open('outbox').remove(session.sessionId);

        const { storage, getSessions } = session.relaunch();

        expect(storage.open('journals').getKeys()).toEqual([]);
        expect(getSessions()).toEqual([]);
    });
});

describe('a corrupt journal', () => {
    test.each([
        [
            'altered',
            (journal) =>
                journal.set('chunk:40', journal.get('chunk:40').replace('timeMs":', 'timeMs":1')),
        ],
        ['truncated', (journal) => journal.set('chunk:40', journal.get('chunk:40').slice(0, 50))],
        ['missing', (journal) => journal.remove('chunk:40')],
    ])('with one chunk %s is reported, and the rest is kept', async (_, corruptJournal) => {
        const { journal, relaunch } = await recordSession(STOP_TIME_MS);
        corruptJournal(journal);

        const relaunched = relaunch();

        expect(relaunched.recorder.store.getState().journalFault).toBe('damaged');
        expect(finishSession(relaunched)[0].recording.heartRates.length).toBeGreaterThanOrEqual(68);
    });

    test('resumes from the copy of its header', async () => {
        const { journal, relaunch } = await recordSession(STOP_TIME_MS);
        journal.set('header', 'corrupt');

        expect(relaunch().recorder.store.getState().phase).toBe('live');
    });

    test('without a header is reported and kept', async () => {
        const { journal, relaunch } = await recordSession(STOP_TIME_MS);
        journal.remove('header');
        journal.remove('header-copy');

        expect(relaunch().recorder.store.getState().journalFault).toBe('unreadable');
        expect(journal.get('chunk:0')).not.toBeNull();
    });
});

describe('full storage', () => {
    test('is reported until a write succeeds, and the journal then catches up', async () => {
        const { recorder, clock, settings, relaunch } = await recordSession(10_000);

        settings.setState({ isStorageFull: true });
        await clock.advanceAsync(55_000);
        expect(recorder.store.getState().journalFault).toBe('storageFull');
        settings.setState({ isStorageFull: false });
        await clock.advanceAsync(5000);

        expect(recorder.store.getState().journalFault).toBeNull();
        expect(finishSession(relaunch())[0].recording.heartRates.length).toBeGreaterThanOrEqual(69);
    });

    test('keeps a finished session until it can be saved', async () => {
        const fixture = createRecorderFixture({ settings: { isStorageFull: true } });
        await fixture.startSession();
        await fixture.clock.advanceAsync(STOP_TIME_MS);
        finishSession(fixture);
        expect(fixture.recorder.store.getState().unsavedSessionCount).toBe(1);

        fixture.settings.setState({ isStorageFull: false });
        fixture.recorder.retrySave();

        expect(fixture.recorder.store.getState().unsavedSessionCount).toBe(0);
        expect(fixture.getSessions()[0].recording.heartRates).toHaveLength(70);
    });
});
