import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/runtime-provider';
import type { OutboxEntry } from '@/sync/outbox-entry';
import type { StableContext } from '@/sync/stable-context';

/** Lists every stable of the user on this phone, those that the user has left included. */
export function useStableContexts(): StableContext[] {
    return useStore(useRuntime().stables.store, (state) => state.contexts);
}

export function useOutboxEntries({ repository }: StableContext): OutboxEntry[] {
    return useSyncExternalStore(repository.subscribe, repository.outbox.list);
}

/** Counts the entries that match `predicate` in the outboxes of all the user's stables. */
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
            contexts.flatMap(({ repository }) => repository.outbox.list()).filter(predicate).length,
    );
}
