import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services';

import type { DeviceDirectory } from './device-directory';
import { inspectSensor } from './inspect-sensor';
import type { AdvertisedSensor } from './types';

/** A sensor that has not advertised for this long is no longer nearby. */
const NEARBY_TIMEOUT_MS = 30_000;
const INSPECTION_RETRY_INTERVAL_MS = 10_000;

export interface NearbySensor extends AdvertisedSensor {
    batteryPercent: number | null;
}

export interface DiscoveryState {
    /** In order of discovery. */
    nearbySensors: NearbySensor[];
}

export interface SensorDiscovery {
    readonly store: StoreApi<DiscoveryState>;
    addAdvertisement(sensor: AdvertisedSensor): void;
    /** Removes sensors that have left, and inspects the next one that `shouldInspect` accepts. */
    poll(shouldInspect: (sensor: NearbySensor) => boolean): void;
    clear(): void;
}

interface ScanEntry {
    sensor: NearbySensor;
    advertisedTimeMs: number;
    nextInspectionTimeMs: number;
}

/** Lists the sensors that a scan finds, and saves the device id of each serial number. */
export function createSensorDiscovery(
    { bluetooth, clock }: Pick<Services, 'bluetooth' | 'clock'>,
    directory: DeviceDirectory,
): SensorDiscovery {
    const store = createStore<DiscoveryState>(() => ({ nearbySensors: [] }));
    const scanEntries = new Map<string, ScanEntry>();
    let isInspecting = false;

    function publishScanEntries(): void {
        store.setState({ nearbySensors: [...scanEntries.values()].map(({ sensor }) => sensor) });
    }

    async function inspectScanEntry(entry: ScanEntry): Promise<void> {
        isInspecting = true;
        try {
            const inspection = await inspectSensor(bluetooth, entry.sensor);
            directory.saveDeviceId(inspection.serialNumber, entry.sensor.deviceId);
            entry.sensor = { ...entry.sensor, ...inspection };
            entry.nextInspectionTimeMs = Infinity;
            publishScanEntries();
        } catch {
            entry.nextInspectionTimeMs = clock.getMonotonicTimeMs() + INSPECTION_RETRY_INTERVAL_MS;
        } finally {
            isInspecting = false;
        }
    }

    return {
        store,
        addAdvertisement(sensor) {
            const advertisedTimeMs = clock.getMonotonicTimeMs();
            const entry = scanEntries.get(sensor.deviceId);
            // The name can arrive in a later advertisement, and change the classification.
            if (entry && (sensor.name === null || sensor.name === entry.sensor.name)) {
                entry.advertisedTimeMs = advertisedTimeMs;
                return;
            }
            if (sensor.serialNumber) {
                directory.saveDeviceId(sensor.serialNumber, sensor.deviceId);
            }
            scanEntries.set(sensor.deviceId, {
                sensor: { ...sensor, batteryPercent: null },
                advertisedTimeMs,
                nextInspectionTimeMs: advertisedTimeMs,
            });
            publishScanEntries();
        },
        poll(shouldInspect) {
            const nowMs = clock.getMonotonicTimeMs();
            scanEntries.forEach((entry, deviceId) => {
                if (nowMs - entry.advertisedTimeMs > NEARBY_TIMEOUT_MS) {
                    scanEntries.delete(deviceId);
                    publishScanEntries();
                } else if (
                    !isInspecting &&
                    nowMs >= entry.nextInspectionTimeMs &&
                    shouldInspect(entry.sensor)
                ) {
                    void inspectScanEntry(entry);
                }
            });
        },
        clear() {
            if (scanEntries.size > 0) {
                scanEntries.clear();
                publishScanEntries();
            }
        },
    };
}
