import { useCallback, useSyncExternalStore } from 'react';

import { getLocalDate } from '@/locale';
import { useServices } from '@/runtime/runtime-provider';

const DATE_CHECK_INTERVAL_MS = 60_000;

/** The phone's local date as `YYYY-MM-DD`. Updates after midnight and on return to the foreground. */
export function useToday(): string {
    const { clock, lifecycle } = useServices();
    const subscribe = useCallback(
        (listener: () => void) => {
            const cancelInterval = clock.setInterval(listener, DATE_CHECK_INTERVAL_MS);
            const unsubscribe = lifecycle.onForegroundChange(listener);
            return () => {
                cancelInterval();
                unsubscribe();
            };
        },
        [clock, lifecycle],
    );
    return useSyncExternalStore(subscribe, () => getLocalDate(clock));
}
