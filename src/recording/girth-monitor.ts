import { DROPOUT_TIMEOUT_MS } from '@/sensors/dropout-tracker';
import { getValidBpm, type HeartRateMeasurement } from '@/sensors/gatt/heart-rate-measurement';
import type { Clock } from '@/services/clock/types';

export interface GirthReading {
    /** `null` without a reading in the last 3 s. */
    heartRateBpm: number | null;
    /** The sensor sends packets but detects no beat. */
    isGirthContactLost: boolean;
}

export interface GirthMonitor {
    addMeasurement(measurement: HeartRateMeasurement): void;
    getReading(): GirthReading;
}

export const NO_GIRTH_READING: GirthReading = { heartRateBpm: null, isGirthContactLost: false };

/** Holds the latest girth reading, until it is as old as a dropout. */
export function createGirthMonitor(clock: Clock): GirthMonitor {
    let heartRateBpm: number | null = null;
    let packetTimeMs = -Infinity;

    return {
        addMeasurement(measurement) {
            heartRateBpm = getValidBpm(measurement);
            packetTimeMs = clock.getMonotonicTimeMs();
        },
        getReading: () =>
            clock.getMonotonicTimeMs() - packetTimeMs > DROPOUT_TIMEOUT_MS
                ? NO_GIRTH_READING
                : { heartRateBpm, isGirthContactLost: heartRateBpm === null },
    };
}
