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

interface Sighting {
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
    const sightings = new Map<string, Sighting>();
    let isInspecting = false;

    function publishSightings(): void {
        store.setState({ nearbySensors: [...sightings.values()].map(({ sensor }) => sensor) });
    }

    async function inspectSighting(sighting: Sighting): Promise<void> {
        isInspecting = true;
        try {
            const inspection = await inspectSensor(bluetooth, sighting.sensor);
            directory.saveDeviceId(inspection.serialNumber, sighting.sensor.deviceId);
            sighting.sensor = { ...sighting.sensor, ...inspection };
            sighting.nextInspectionTimeMs = Infinity;
            publishSightings();
        } catch {
            sighting.nextInspectionTimeMs =
                clock.getMonotonicTimeMs() + INSPECTION_RETRY_INTERVAL_MS;
        } finally {
            isInspecting = false;
        }
    }

    return {
        store,
        addAdvertisement(sensor) {
            const advertisedTimeMs = clock.getMonotonicTimeMs();
            const sighting = sightings.get(sensor.deviceId);
            // The name can arrive in a later advertisement, and change the classification.
            if (sighting && (sensor.name === null || sensor.name === sighting.sensor.name)) {
                sighting.advertisedTimeMs = advertisedTimeMs;
                return;
            }
            if (sensor.serialNumber) {
                directory.saveDeviceId(sensor.serialNumber, sensor.deviceId);
            }
            sightings.set(sensor.deviceId, {
                sensor: { ...sensor, batteryPercent: null },
                advertisedTimeMs,
                nextInspectionTimeMs: advertisedTimeMs,
            });
            publishSightings();
        },
        poll(shouldInspect) {
            const nowMs = clock.getMonotonicTimeMs();
            sightings.forEach((sighting, deviceId) => {
                if (nowMs - sighting.advertisedTimeMs > NEARBY_TIMEOUT_MS) {
                    sightings.delete(deviceId);
                    publishSightings();
                } else if (
                    !isInspecting &&
                    nowMs >= sighting.nextInspectionTimeMs &&
                    shouldInspect(sighting.sensor)
                ) {
                    void inspectSighting(sighting);
                }
            });
        },
        clear() {
            if (sightings.size > 0) {
                sightings.clear();
                publishSightings();
            }
        },
    };
}
