import { createEmitter } from '@/services/emitter';
import type { LocationFix, LocationPermission, LocationService } from '@/services/location/types';
import type { Unsubscribe } from '@/services/types';

import type { LiveHorse } from './live-horse';
import { answerPermissionRequest, type SettingsStore } from './settings';

const APPROXIMATE_ACCURACY_M = 2000;

export interface FakeLocation extends LocationService {
    isRunning(): boolean;
}

export function createFakeLocation(settings: SettingsStore, horse: LiveHorse): FakeLocation {
    const batches = createEmitter<LocationFix[]>();
    let stopStream: Unsubscribe | null = null;

    function getPermission(): LocationPermission {
        const { locationPermission, isLocationPrecise } = settings.getState();
        return { status: locationPermission, isPrecise: isLocationPrecise };
    }

    function assertPermission(): void {
        const { status } = getPermission();
        if (status !== 'granted') throw new Error(`The location permission is ${status}`);
    }

    function deliverFix(fix: LocationFix): void {
        const { status, isPrecise } = getPermission();
        if (status !== 'granted') return;
        batches.emit([
            isPrecise ? fix : { ...fix, speedMs: -1, accuracyM: APPROXIMATE_ACCURACY_M },
        ]);
    }

    return {
        getPermission: async () => getPermission(),
        requestPermission: async () => {
            answerPermissionRequest(settings, 'locationPermission');
            return getPermission();
        },
        start: async () => {
            if (stopStream) return;
            assertPermission();
            if (!settings.getState().isForeground) {
                throw new Error('Location updates cannot start in the background');
            }
            stopStream = horse.streamFixes(deliverFix);
        },
        stop: async () => {
            stopStream?.();
            stopStream = null;
        },
        onFixes: batches.subscribe,
        getCurrentFix: async () => {
            assertPermission();
            if (settings.getState().gpsSignal === 'lost') throw new Error('No fix is available');
            return horse.getCurrentFix();
        },
        isRunning: () => stopStream !== null,
    };
}
