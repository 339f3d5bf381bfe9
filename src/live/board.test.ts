import { applyStateMessage, EXPIRY_MS, STALE_AFTER_MS, updateAges } from './board';

const createPoint = (timeMs) => ({ timeMs, lat: -33.9, lon: 151.2, speedMs: 16, gapCount: 0 });
const PROGRESS = {
    trace: [createPoint(1000)],
    sectionals: [{ rawS: 12.1 }],
    furlongSectionals: [],
};

function createSession(sessionId, overrides = {}) {
    return { sessionId, readings: { position: null }, progress: PROGRESS, ageMs: 0, ...overrides };
}

function applyMessage(board, message, nowMs = 0) {
    return applyStateMessage(
        board,
        { isReplay: false, sessions: [], endedSessionIds: [], ...message },
        nowMs,
    );
}

const BOARD = applyMessage({}, { sessions: [createSession('a'), createSession('b')] });

describe('applyStateMessage', () => {
    it('keeps the previous progress when an update has none', () => {
        const board = applyMessage(BOARD, { sessions: [createSession('a', { progress: null })] });

        expect(board.a.progress).toEqual(PROGRESS);
    });

    it('extends the trace with each new position once', () => {
        const sessions = [
            createSession('a', { progress: null, readings: { position: createPoint(2000) } }),
        ];

        const board = applyMessage(applyMessage(BOARD, { sessions }), { sessions });

        expect(board.a.progress.trace.map((point) => point.timeMs)).toEqual([1000, 2000]);
    });

    it('removes an ended session', () => {
        expect(Object.keys(applyMessage(BOARD, { endedSessionIds: ['a'] }))).toEqual(['b']);
    });

    it('drops the sessions that a replay omits', () => {
        const board = applyMessage(BOARD, { isReplay: true, sessions: [createSession('b')] });

        expect(Object.keys(board)).toEqual(['b']);
    });

    it("counts a replayed session's age from when the server received it", () => {
        const board = applyMessage({}, { sessions: [createSession('a', { ageMs: 40_000 })] }, 1000);

        expect(updateAges(board, 3000).a.staleAgeMs).toBe(42_000);
    });
});

describe('updateAges', () => {
    it('leaves a current session unchanged', () => {
        expect(updateAges(BOARD, STALE_AFTER_MS - 1).a).toBe(BOARD.a);
    });

    it('gives a stale session its age', () => {
        expect(updateAges(BOARD, STALE_AFTER_MS).a.staleAgeMs).toBe(STALE_AFTER_MS);
    });

    it('removes expired sessions', () => {
        expect(updateAges(BOARD, EXPIRY_MS)).toEqual({});
    });
});
