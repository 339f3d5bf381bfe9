import type { Unsubscribe } from '@/services/types';

import type { StableContext } from './stable-context';
import type { StableManager } from './stable-manager';

/** Calls `listener` for each fully synced stable of the user: now, and after each change or pull. */
export function observeSyncedStables(
    stables: Pick<StableManager, 'store'>,
    listener: (context: StableContext) => void,
): void {
    let subscriptions: Unsubscribe[] = [];

    function notifyIfSynced(context: StableContext): void {
        if (context.repository.getServerRecords().getMetadata().isHistoryComplete) {
            listener(context);
        }
    }

    function subscribeToContexts(): void {
        const { contexts } = stables.store.getState();
        subscriptions.forEach((unsubscribe) => unsubscribe());
        subscriptions = contexts.map((context) =>
            context.repository.subscribe(() => notifyIfSynced(context)),
        );
        contexts.forEach(notifyIfSynced);
    }

    stables.store.subscribe(subscribeToContexts);
    subscribeToContexts();
}
