import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services';
import type { Unsubscribe } from '@/services/types';

import type { RecorderState } from './types';

/**
 * On Android, only the location service keeps the process running behind a locked screen. Without
 * it, the screen is held on for the length of a session.
 */
export function startScreenWakeLock(
    { lifecycle }: Pick<Services, 'lifecycle'>,
    store: StoreApi<RecorderState>,
): void {
    let releaseScreen: Unsubscribe | null = null;

    store.subscribe(({ phase, locationStatus, isScreenHeldAwake }) => {
        const shouldHoldScreen =
            lifecycle.platform === 'android' &&
            (phase === 'live' || phase === 'recovering') &&
            (locationStatus === 'denied' || locationStatus === 'failed');
        if (shouldHoldScreen !== isScreenHeldAwake) {
            releaseScreen?.();
            releaseScreen = shouldHoldScreen ? lifecycle.keepAwake() : null;
            store.setState({ isScreenHeldAwake: shouldHoldScreen });
        }
    });
}
