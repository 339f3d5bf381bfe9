import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime, useServices } from '@/runtime/runtime-provider';
import { isBatteryReport, type WritableResource } from '@/sync/outbox-entry';
import type { SyncState } from '@/sync/sync-engine';

import { useOutboxEntryCount } from './use-outbox-entries';
import { subscribeToNothing, useRepositorySelector, useStableContext } from './use-stable-context';

export type PendingState = 'pending' | 'refused';

export interface SyncStatus extends SyncState {
    /** Epoch milliseconds. */
    lastSyncedAt: number | null;
    /** Counts the changes in all the user's stables, without the refused ones. */
    pendingCount: number;
    refusedCount: number;
}

const IDLE_STATE: SyncState = { isSyncing: false, failure: null };

export function useIsOnline(): boolean {
    const { network } = useServices();
    return useSyncExternalStore(network.onOnlineChange, network.isOnline);
}

/** Returns `null` once the server has accepted every change to the record. */
export function usePendingState(resource: WritableResource, id: string): PendingState | null {
    return useRepositorySelector(({ outbox }) => {
        const entry = outbox.find(resource, id);
        if (entry === null || isBatteryReport(entry)) {
            return null;
        }
        return entry.refusal === null ? 'pending' : 'refused';
    }, null);
}

export function useSyncStatus(): SyncStatus {
    const store = useStableContext()?.syncEngine.store;
    const state = useSyncExternalStore(
        store?.subscribe ?? subscribeToNothing,
        () => store?.getState() ?? IDLE_STATE,
    );
    const pendingCount = useOutboxEntryCount(({ refusal }) => refusal === null);
    const refusedCount = useOutboxEntryCount(({ refusal }) => refusal !== null);
    const lastSyncedAt = useRepositorySelector(
        (repository) => repository.getServerRecords().getMetadata().lastSyncedAtMs,
        null,
    );
    return { ...state, lastSyncedAt, pendingCount, refusedCount };
}

/** Syncs all of the user's stables. The promise never rejects: `useSyncStatus` has the failure. */
export function useSyncNow(): () => Promise<void> {
    const { store } = useRuntime().stables;
    return useCallback(async () => {
        const { contexts } = store.getState();
        await Promise.allSettled(contexts.map(({ syncEngine }) => syncEngine.syncNow()));
    }, [store]);
}
