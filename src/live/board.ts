import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';

import type { LiveProgress, LiveSession, LiveStateMessage } from './messages';

export const STALE_AFTER_MS = 5_000;
/** Equals the server's expiry in `live/store.py`. */
export const EXPIRY_MS = 300_000;

const EMPTY_PROGRESS: LiveProgress = { trace: [], sectionals: [], furlongSectionals: [] };

export interface BoardSession extends Omit<LiveSession, 'progress' | 'ageMs'> {
    progress: LiveProgress;
    /** When the readings reached the server, on this phone's monotonic clock. */
    updatedAtMs: number;
    /** The age of the readings once they are stale, and `null` until then. */
    staleAgeMs: number | null;
}

/** Sessions by id. */
export type Board = Record<string, BoardSession>;

function getStaleAgeMs(ageMs: number): number | null {
    return ageMs >= STALE_AFTER_MS ? ageMs : null;
}

/** Extends the trace with the latest position, so that the map moves between progress updates. */
function appendPosition(progress: LiveProgress, { readings }: LiveSession): LiveProgress {
    const { position } = readings;
    const lastTimeMs = progress.trace.at(-1)?.timeMs ?? -Infinity;
    if (position === null || position.timeMs <= lastTimeMs) return progress;
    return { ...progress, trace: [...progress.trace, position] };
}

export function applyStateMessage(board: Board, message: LiveStateMessage, nowMs: number): Board {
    const updatedSessions = message.sessions.map((session): BoardSession => {
        const progress = session.progress ?? board[session.sessionId]?.progress ?? EMPTY_PROGRESS;
        return {
            ...omit(session, 'ageMs'),
            progress: appendPosition(progress, session),
            updatedAtMs: nowMs - session.ageMs,
            staleAgeMs: getStaleAgeMs(session.ageMs),
        };
    });
    const retainedSessions = message.isReplay ? {} : omit(board, message.endedSessionIds);
    return { ...retainedSessions, ...keyBy(updatedSessions, 'sessionId') };
}

/** Updates the age of stale sessions and removes expired ones. Current sessions keep their identity. */
export function updateAges(board: Board, nowMs: number): Board {
    const sessions = Object.values(board)
        .filter((session) => nowMs - session.updatedAtMs < EXPIRY_MS)
        .map((session) => {
            const staleAgeMs = getStaleAgeMs(nowMs - session.updatedAtMs);
            return staleAgeMs === null ? session : { ...session, staleAgeMs };
        });
    return keyBy(sessions, 'sessionId');
}
