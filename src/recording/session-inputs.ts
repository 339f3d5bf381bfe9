import type { MotionBlock } from '@/metrics/strides';
import { getValidBpm } from '@/sensors/gatt/heart-rate-measurement';
import type { SensorManager } from '@/sensors/sensor-manager';
import type { PairedSensor } from '@/sensors/types';
import type { Services } from '@/services';
import type { CancelTimer } from '@/services/clock/types';
import type { LocationFix } from '@/services/location/types';
import type { Unsubscribe } from '@/services/types';

import { TICK_INTERVAL_MS } from './constants';
import { createGirthMonitor, type GirthReading } from './girth-monitor';
import { createLocationTracker } from './location-tracker';
import type { LocationStatus } from './types';

/** The accuracy of an older fix is no longer shown. */
const FIX_TIMEOUT_MS = 10_000;

export interface InputListener {
    onHeartRate(sensor: PairedSensor, bpm: number | null): void;
    onMotion(sensor: PairedSensor, block: MotionBlock): void;
    onFixes(fixes: LocationFix[]): void;
    onLocationStatus(status: LocationStatus): void;
    /** Called every `TICK_INTERVAL_MS` by a timer or, when timers are stopped, by the next event. */
    onTick(): void;
}

/** The sensors, location updates and timer that a prepared or running session needs. */
export interface SessionInputs {
    /** Starts the inputs, or changes their sensors. A sensor that stays keeps its connection. */
    open(sensors: PairedSensor[]): void;
    close(): void;
    requestPermissions(): Promise<void>;
    getGirthReading(): GirthReading;
    getGpsAccuracyM(): number | null;
}

export function createSessionInputs(
    services: Pick<Services, 'clock' | 'lifecycle' | 'location'>,
    sensorManager: SensorManager,
    listener: InputListener,
): SessionInputs {
    const { clock, lifecycle, location } = services;
    const girthMonitor = createGirthMonitor(clock);
    const locationTracker = createLocationTracker(services, listener.onLocationStatus);
    let sensorReleases: Unsubscribe[] = [];
    let cancelTimer: CancelTimer | null = null;
    let tickTimeMs = -Infinity;
    let latestFix: { accuracyM: number | null; receivedTimeMs: number } | null = null;

    function runTick(): void {
        tickTimeMs = clock.getMonotonicTimeMs();
        sensorManager.poll();
        listener.onTick();
    }

    function runTickIfDue(): void {
        if (clock.getMonotonicTimeMs() - tickTimeMs >= TICK_INTERVAL_MS) {
            runTick();
        }
    }

    function connectSensor(sensor: PairedSensor): Unsubscribe {
        return sensorManager.connect(sensor, {
            onHeartRate(measurement) {
                girthMonitor.addMeasurement(measurement);
                listener.onHeartRate(sensor, getValidBpm(measurement));
                runTickIfDue();
            },
            onMotion(block) {
                listener.onMotion(sensor, block);
                runTickIfDue();
            },
        });
    }

    function replaceSensors(sensors: PairedSensor[]): void {
        const previousReleases = sensorReleases;
        sensorReleases = sensors.map(connectSensor);
        previousReleases.forEach((release) => release());
    }

    location.onFixes((fixes) => {
        if (cancelTimer) {
            const accuracyM = fixes.at(-1)?.accuracyM ?? null;
            latestFix = { accuracyM, receivedTimeMs: clock.getMonotonicTimeMs() };
            listener.onFixes(fixes);
            runTick();
        }
    });

    // Location updates can start only in the foreground, and the permission may have changed.
    lifecycle.onForegroundChange((isForeground) => {
        if (cancelTimer) {
            if (isForeground) {
                locationTracker.start();
            }
            runTick();
        }
    });

    return {
        open(sensors) {
            replaceSensors(sensors);
            if (!cancelTimer) {
                cancelTimer = clock.setInterval(runTick, TICK_INTERVAL_MS);
                locationTracker.start();
            }
        },
        close() {
            replaceSensors([]);
            cancelTimer?.();
            cancelTimer = null;
            latestFix = null;
            locationTracker.stop();
        },
        async requestPermissions() {
            await sensorManager.requestPermission();
            await locationTracker.requestPermission();
        },
        getGirthReading: girthMonitor.getReading,
        getGpsAccuracyM: () =>
            latestFix && clock.getMonotonicTimeMs() - latestFix.receivedTimeMs <= FIX_TIMEOUT_MS
                ? latestFix.accuracyM
                : null,
    };
}
