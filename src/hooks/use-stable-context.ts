import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/runtime/runtime-provider';
import type { Unsubscribe } from '@/services/types';
import type { Repository } from '@/sync/repository';
import type { StableContext } from '@/sync/stable-context';

/** Returns the open stable, or `null`: screens stay mounted for a moment after a sign-out. */
export function useStableContext(): StableContext | null {
    return useStore(useRuntime().stables.store, (state) => state.current);
}

/** The `subscribe` argument of `useSyncExternalStore` while there is no store. */
export function subscribeToNothing(): Unsubscribe {
    return () => undefined;
}

/**
 * Renders again only when the result of `select` changes, which must therefore be a primitive or a
 * reference that the repository holds. Returns `fallback` while no stable is open.
 */
export function useRepositorySelector<Value, Fallback = Value>(
    select: (repository: Repository) => Value,
    fallback: Fallback,
): Value | Fallback {
    const repository = useStableContext()?.repository;
    return useSyncExternalStore(repository?.subscribe ?? subscribeToNothing, () =>
        repository ? select(repository) : fallback,
    );
}
