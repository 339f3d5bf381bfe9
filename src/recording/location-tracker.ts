import noop from 'lodash/noop';

import { i18n } from '@/locale';
import type { Services } from '@/services';
import type { LocationPermission } from '@/services/location/types';

import type { LocationStatus } from './types';

export interface LocationTracker {
    /** Starts updates if they are permitted. Call it again when that may have changed. */
    start(): void;
    stop(): void;
    requestPermission(): Promise<void>;
}

export function getLocationStatus({ status, isPrecise }: LocationPermission): LocationStatus {
    if (status === 'granted') {
        return isPrecise ? 'active' : 'imprecise';
    }
    return status === 'undetermined' ? 'unknown' : 'denied';
}

/** Runs background location updates, and reports why when it cannot. */
export function createLocationTracker(
    { location }: Pick<Services, 'location'>,
    onStatusChange: (status: LocationStatus) => void,
): LocationTracker {
    let shouldTrack = false;
    let pendingUpdate = Promise.resolve();

    async function applyDemand(): Promise<LocationStatus> {
        if (!shouldTrack) {
            await location.stop().catch(noop);
            return 'unknown';
        }
        const permission = await location.getPermission();
        if (permission.status === 'granted') {
            await location.start({
                title: i18n.t('recording:notification.title'),
                body: i18n.t('recording:notification.body'),
            });
        }
        return getLocationStatus(permission);
    }

    /** Native calls are queued, so that a slow start cannot overtake a later stop. */
    function queueUpdate(): void {
        pendingUpdate = pendingUpdate
            .then(applyDemand)
            .then(onStatusChange, () => onStatusChange('failed'));
    }

    return {
        start() {
            shouldTrack = true;
            queueUpdate();
        },
        stop() {
            shouldTrack = false;
            queueUpdate();
        },
        async requestPermission() {
            await location.requestPermission();
            queueUpdate();
        },
    };
}
