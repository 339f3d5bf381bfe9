import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/runtime-provider';
import { isBatteryReport, type OutboxEntry } from '@/sync/outbox-entry';
import type { StableContext } from '@/sync/stable-context';

/** Lists every stable of the user on this phone, those that the user has left included. */
export function useStableContexts(): StableContext[] {
    return useStore(useRuntime().stables.store, (state) => state.contexts);
}

/** Lists the changes that the user has made and the server has yet to accept. */
export function useOutboxEntries({ repository }: StableContext): OutboxEntry[] {
    const entries = useSyncExternalStore(repository.subscribe, repository.outbox.list);
    return entries.filter((entry) => !isBatteryReport(entry));
}

/** Counts the user's changes that match `predicate` in all of their stables. */
export function useOutboxEntryCount(
    predicate: (entry: OutboxEntry) => boolean = () => true,
): number {
    const contexts = useStableContexts();
    const subscribe = useCallback(
        (listener: () => void) => {
            const subscriptions = contexts.map(({ repository }) => repository.subscribe(listener));
            return () => subscriptions.forEach((unsubscribe) => unsubscribe());
        },
        [contexts],
    );
    return useSyncExternalStore(
        subscribe,
        () =>
            contexts
                .flatMap(({ repository }) => repository.outbox.list())
                .filter((entry) => !isBatteryReport(entry) && predicate(entry)).length,
    );
}
