import { useEffect } from 'react';

import { useSyncNow } from '@/hooks/use-sync';
import { useRuntime } from '@/runtime/runtime-provider';

/** The rider's phone uploads a session as it ends. The later attempt covers a weak signal. */
const SYNC_DELAYS_MS = [2_000, 10_000];

/** Fetches the summary of each session that leaves the board, sooner than the periodic sync. */
export function useSyncAfterSessions(): void {
    const { liveViewer, services } = useRuntime();
    const syncNow = useSyncNow();

    useEffect(
        () =>
            liveViewer.store.subscribe(({ board }, previousState) => {
                if (Object.keys(previousState.board).every((sessionId) => sessionId in board))
                    return;
                SYNC_DELAYS_MS.forEach((delayMs) =>
                    services.clock.setTimeout(() => void syncNow(), delayMs),
                );
            }),
        [liveViewer, services, syncNow],
    );
}
