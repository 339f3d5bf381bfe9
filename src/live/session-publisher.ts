import type { Recorder } from '@/recording/types';
import type { CancelTimer } from '@/services/clock/types';

import { openConnection, REFUSAL_RETRY_DELAY_MS, type LiveDependencies } from './connection';
import type { LiveAck, LiveStart } from './messages';
import { buildProgress, buildReadings } from './payloads';

/** Under one second, so that every second tick of the recorder qualifies despite jitter. */
const READINGS_INTERVAL_MS = 900;
export const PROGRESS_INTERVAL_MS = 10_000;
/** After this long without a connection, the server's own expiry ends the session instead. */
export const STOP_TIMEOUT_MS = 60_000;

export interface SessionPublisher {
    /** Sends the current state if it is due and the link is free, and restores a lost link. */
    publish(): void;
    /** Tells the server that the session has ended, and then closes the connection. */
    finish(): void;
}

const INITIAL_LINK_STATE = {
    isAnnounced: false,
    isAwaitingAck: false,
    nextSendTimeMs: 0,
    nextProgressTimeMs: 0,
    sentSectionalCount: 0,
};

/**
 * Publishes one session. At most one event is unacknowledged and each is built when it is sent, so a
 * slow or broken link skips states instead of queueing them.
 */
export function createSessionPublisher(
    dependencies: LiveDependencies,
    recorder: Pick<Recorder, 'store' | 'liveStore'>,
    stableId: string,
    start: LiveStart,
): SessionPublisher {
    const { clock } = dependencies.services;
    const { sessionId } = start;
    const { socket, poll, close } = openConnection(dependencies, stableId, 'publish');
    let link = { ...INITIAL_LINK_STATE };
    let cancelStopTimeout: CancelTimer | null = null;

    function handleAck({ error }: LiveAck): void {
        if (error === null) {
            link = { ...link, isAnnounced: true, isAwaitingAck: false };
        } else {
            // For example, the horse was added offline and has not reached the server yet.
            link = {
                ...INITIAL_LINK_STATE,
                nextSendTimeMs: clock.getMonotonicTimeMs() + REFUSAL_RETRY_DELAY_MS,
            };
        }
        publish();
    }

    function sendMetrics(nowMs: number): void {
        const liveState = recorder.liveStore.getState();
        const { metrics } = liveState;
        const sectionalCount = metrics
            ? metrics.sectionals.length + metrics.furlongSectionals.length
            : 0;
        const isProgressDue =
            nowMs >= link.nextProgressTimeMs || sectionalCount !== link.sentSectionalCount;
        const readings = buildReadings(recorder.store.getState(), liveState);
        const progress = metrics && isProgressDue ? buildProgress(metrics) : null;

        link.nextSendTimeMs = nowMs + READINGS_INTERVAL_MS;
        if (progress) {
            link.nextProgressTimeMs = nowMs + PROGRESS_INTERVAL_MS;
            link.sentSectionalCount = sectionalCount;
        }
        socket.emit('session:metrics', { sessionId, readings, progress }, handleAck);
    }

    function handleStopAck(): void {
        cancelStopTimeout?.();
        close();
    }

    function publish(): void {
        const nowMs = clock.getMonotonicTimeMs();
        const isFinished = cancelStopTimeout !== null;
        if (!socket.connected || link.isAwaitingAck) return;
        if (!isFinished && nowMs < link.nextSendTimeMs) return;

        link.isAwaitingAck = true;
        if (isFinished) socket.emit('session:stop', { sessionId }, handleStopAck);
        else if (link.isAnnounced) sendMetrics(nowMs);
        else socket.emit('session:start', start, handleAck);
    }

    socket.on('connect', () => {
        link = { ...INITIAL_LINK_STATE };
        publish();
    });

    return {
        publish: () => {
            poll();
            publish();
        },
        finish: () => {
            cancelStopTimeout = clock.setTimeout(close, STOP_TIMEOUT_MS);
            publish();
        },
    };
}
