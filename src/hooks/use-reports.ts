import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Report } from '@/api/types';
import { isReportUnread } from '@/sync/read-receipts';
import type { StableContext } from '@/sync/stable-context';

import { useStableContexts } from './use-outbox-entries';

/** Joins the results of `select` for all of the user's stables. Items are compared by reference. */
function useStablesSelector<Item>(select: (context: StableContext) => Item[]): Item[] {
    const contexts = useStableContexts();
    const subscribe = useCallback(
        (listener: () => void) => {
            const subscriptions = contexts.flatMap(({ repository, choices }) => [
                repository.subscribe(listener),
                choices.subscribe(listener),
            ]);
            return () => subscriptions.forEach((unsubscribe) => unsubscribe());
        },
        [contexts],
    );
    const getItems = useShallow<void, Item[]>(() => contexts.flatMap(select));
    return useSyncExternalStore(subscribe, getItems);
}

/** Lists the reports of all the user's stables. */
export function useReports(): Report[] {
    return useStablesSelector(({ repository }) => repository.list('reports'));
}

export function useUnreadReportIds(): string[] {
    return useStablesSelector((context) =>
        context.repository
            .list('reports')
            .filter((report) => isReportUnread(context, report))
            .map(({ id }) => id),
    );
}
