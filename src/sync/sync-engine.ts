import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/api/client';
import { isApiError } from '@/api/errors';
import type { Services } from '@/services';
import type { CancelTimer } from '@/services/clock/types';

import { pullPage } from './pull';
import { pushOutbox } from './push';
import type { Repository } from './repository';

export interface SyncState {
    isSyncing: boolean;
    /** Why the last sync failed, or `null` when it succeeded. */
    failure: Error | null;
}

/**
 * Pushes one stable's outbox and pulls its changes. It makes one request at a time, so a pulled page
 * is never older than a push result that is already stored.
 */
export interface SyncEngine {
    store: StoreApi<SyncState>;
    start(): void;
    /** Cancels the timers. The response to a request in flight is ignored. */
    stop(): void;
    /** Starts a sync in the background, unless the phone is offline. */
    requestSync(): void;
    /** Resolves when a sync that began after this call has succeeded, and rejects when it fails. */
    syncNow(): Promise<void>;
}

export interface SyncEngineOptions {
    services: Pick<Services, 'clock' | 'network' | 'lifecycle'>;
    api: ApiClient;
    stableId: string;
    repository: Repository;
    /** False for a stable that the user has left: its outbox is still sent. */
    canPull(): boolean;
    onAccessChange(): void;
    /** The session's recording is on the server, or the user has deleted it. */
    onRecordingReleased(sessionId: string): void;
}

/** What one sync needs. `signal` aborts when the engine stops. */
export interface SyncRun extends SyncEngineOptions {
    signal: AbortSignal;
    onWeatherPending(sessionId: string): void;
}

export const SYNC_INTERVAL_MS = 60_000;
export const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 300_000;
const MAX_RETRY_AFTER_MS = 3_600_000;
/** The server looks up the weather after it has answered an upload. */
const WEATHER_POLL_DELAYS_MS = [1_000, 3_000, 10_000, 30_000];

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
    const { clock, network, lifecycle } = options.services;
    const store = createStore<SyncState>(() => ({ isSyncing: false, failure: null }));
    let controller: AbortController | null = null;
    let lastRun: Promise<void> = Promise.resolve();
    let queuedRun: Promise<void> | null = null;
    let cancelTimer: CancelTimer | null = null;
    let failureCount = 0;
    let weatherPoll: { sessionId: string; count: number } | null = null;

    function getWeatherPollDelayMs(): number | null {
        const session = weatherPoll && options.repository.get('sessions', weatherPoll.sessionId);
        if (weatherPoll === null || session?.weatherStatus !== 'pending') {
            return null;
        }
        weatherPoll.count += 1;
        return WEATHER_POLL_DELAYS_MS[weatherPoll.count - 1] ?? null;
    }

    function getRetryDelayMs(): number {
        const { failure } = store.getState();
        const retryAfterMs = isApiError(failure, 'server') ? failure.retryAfterMs : 0;
        return Math.max(
            Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS),
            Math.min(retryAfterMs, MAX_RETRY_AFTER_MS),
        );
    }

    function scheduleNextSync(): void {
        const delayMs =
            failureCount > 0 ? getRetryDelayMs() : (getWeatherPollDelayMs() ?? SYNC_INTERVAL_MS);
        cancelTimer = clock.setTimeout(() => {
            if (lifecycle.isForeground() || options.repository.outbox.list().length > 0) {
                requestSync();
            }
        }, delayMs);
    }

    async function pushAndPull(signal: AbortSignal): Promise<void> {
        const run: SyncRun = {
            ...options,
            signal,
            onWeatherPending: (sessionId) => (weatherPoll = { sessionId, count: 0 }),
        };
        let pushError = await pushOutbox(run);
        let hasMore = true;
        while (hasMore && options.canPull()) {
            ({ hasMore } = await pullPage(run));
            // A page can resolve a refusal, and a long first sync must not delay an upload.
            pushError ??= await pushOutbox(run);
        }
        if (pushError !== null) {
            throw pushError;
        }
    }

    async function runSync(): Promise<void> {
        queuedRun = null;
        const signal = controller?.signal;
        if (signal === undefined) {
            throw new Error(`The sync engine of stable ${options.stableId} is stopped`);
        }

        cancelTimer?.();
        store.setState({ isSyncing: true });
        try {
            await pushAndPull(signal);
            failureCount = 0;
            store.setState({ isSyncing: false, failure: null });
        } catch (error) {
            const isInterrupted = signal.aborted || isApiError(error, 'unauthorized');
            failureCount += 1;
            store.setState({ isSyncing: false, failure: isInterrupted ? null : (error as Error) });
            throw error;
        } finally {
            if (!signal.aborted) {
                scheduleNextSync();
            }
        }
    }

    function syncNow(): Promise<void> {
        queuedRun ??= lastRun.then(runSync, runSync);
        lastRun = queuedRun;
        return queuedRun;
    }

    function requestSync(): void {
        if (controller !== null && network.isOnline()) {
            // A failure is published in `store` and retried.
            syncNow().catch(() => undefined);
        }
    }

    return {
        store,
        syncNow,
        requestSync,
        start() {
            if (controller === null) {
                controller = new AbortController();
                failureCount = 0;
                requestSync();
            }
        },
        stop() {
            controller?.abort();
            controller = null;
            cancelTimer?.();
        },
    };
}
