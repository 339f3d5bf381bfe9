import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createEmitter } from '../emitter';
import { toPermissionStatus } from '../permissions';
import type { LocationFix, LocationPermission, LocationService, TrackingNotice } from './types';

const TASK_NAME = 'firstlot-location';
const UPDATE_INTERVAL_MS = 1000;

const fixBatches = createEmitter<LocationFix[]>();

function toFix({ timestamp, coords }: Location.LocationObject): LocationFix {
    return {
        timestampMs: timestamp,
        lat: coords.latitude,
        lon: coords.longitude,
        speedMs: coords.speed,
        accuracyM: coords.accuracy,
    };
}

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
    return {
        status: toPermissionStatus(response),
        isPrecise: response.ios?.accuracy !== 'reduced' && response.android?.accuracy !== 'coarse',
    };
}

// Defined at module scope, because the system can launch the app for this task without any view.
TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TASK_NAME,
    async ({ data, error }) => {
        // An error means that no fix is available yet. Updates continue, and the recorder sees a gap.
        if (!error) fixBatches.emit(data.locations.map(toFix));
    },
);

async function startUpdates(notice: TrackingNotice): Promise<void> {
    try {
        await Location.startLocationUpdatesAsync(TASK_NAME, {
            accuracy: Location.Accuracy.BestForNavigation,
            activityType: Location.ActivityType.Fitness,
            distanceInterval: 0,
            timeInterval: UPDATE_INTERVAL_MS,
            pausesUpdatesAutomatically: false,
            showsBackgroundLocationIndicator: true,
            foregroundService: { notificationTitle: notice.title, notificationBody: notice.body },
        });
    } catch (error) {
        // Android refuses the call in the background, even when the task is already running.
        if (!(await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) throw error;
    }
}

async function stopUpdates(): Promise<void> {
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
}

export function createDeviceLocation(): LocationService {
    let lastOperation: Promise<void> = Promise.resolve();

    /** Serializes start and stop, so that a slow stop cannot end updates that were started later. */
    function enqueueOperation(operation: () => Promise<void>): Promise<void> {
        lastOperation = lastOperation.then(operation, operation);
        return lastOperation;
    }

    return {
        getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
        requestPermission: async () =>
            toPermission(await Location.requestForegroundPermissionsAsync()),
        start: (notice) => enqueueOperation(() => startUpdates(notice)),
        stop: () => enqueueOperation(stopUpdates),
        onFixes: fixBatches.subscribe,
        getCurrentFix: async () =>
            toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Highest })),
    };
}
