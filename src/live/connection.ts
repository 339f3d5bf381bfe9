import type { Services } from '@/services';
import type { CancelTimer } from '@/services/clock/types';

import type { LiveAuth, LiveSocket } from './messages';

export const REFUSAL_RETRY_DELAY_MS = 10_000;
/** Equals Socket.IO's connection timeout. */
export const BACKGROUND_RETRY_INTERVAL_MS = 20_000;

export interface LiveDependencies {
    services: Pick<Services, 'clock' | 'lifecycle' | 'network' | 'realtime'>;
    getToken: () => Promise<string | null>;
}

export interface LiveConnection {
    socket: LiveSocket;
    /** Reconnects when it is due. Call it on events: Android stops Socket.IO's timers in the background. */
    poll(): void;
    close(): void;
}

/** Keeps a socket connected whenever the phone is online, until `close()` is called. */
export function openConnection(
    { services: { clock, lifecycle, network, realtime }, getToken }: LiveDependencies,
    stableId: string,
    mode: LiveAuth['mode'],
): LiveConnection {
    const socket: LiveSocket = realtime.createSocket(async (): Promise<LiveAuth> => ({
        token: (await getToken()) ?? '',
        stableId,
        mode,
    }));
    let cancelRetry: CancelTimer | undefined;
    let waitStartTimeMs = clock.getMonotonicTimeMs();

    function applyOnlineState(isOnline: boolean): void {
        cancelRetry?.();
        if (isOnline) socket.connect();
        else socket.disconnect();
    }

    // Socket.IO reconnects by itself, except after a refusal, which an outage can also cause.
    function scheduleRetry(): void {
        cancelRetry?.();
        cancelRetry = clock.setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }

    function poll(): void {
        const nowMs = clock.getMonotonicTimeMs();
        if (socket.connected || !network.isOnline() || lifecycle.isForeground()) {
            waitStartTimeMs = nowMs;
        } else if (nowMs - waitStartTimeMs >= BACKGROUND_RETRY_INTERVAL_MS) {
            waitStartTimeMs = nowMs;
            // `connect()` alone does nothing while Socket.IO waits for its own backoff timer.
            socket.disconnect();
            socket.connect();
        }
    }

    socket.on('connect_error', () => {
        if (!socket.active) scheduleRetry();
    });
    socket.on('disconnect', (reason) => {
        if (reason === 'io server disconnect') scheduleRetry();
    });
    const unsubscribe = network.onOnlineChange(applyOnlineState);
    applyOnlineState(network.isOnline());

    return {
        socket,
        poll,
        close: () => {
            unsubscribe();
            applyOnlineState(false);
        },
    };
}
