import attempt from 'lodash/attempt';

import type { KeyValueStorage } from '@/services/storage/types';

const STORE_NAME = 'sensor-devices';

/** Maps serial numbers, which all phones share, to Bluetooth device ids, which are per phone. */
export interface DeviceDirectory {
    getDeviceId(serialNumber: string): string | null;
    hasDeviceId(deviceId: string): boolean;
    saveDeviceId(serialNumber: string, deviceId: string): void;
}

export function createDeviceDirectory(storage: KeyValueStorage): DeviceDirectory {
    const store = storage.open(STORE_NAME);
    const deviceIds = new Map(store.getKeys().map((key) => [key, store.get(key)]));

    return {
        getDeviceId: (serialNumber) => deviceIds.get(serialNumber) ?? null,
        hasDeviceId: (deviceId) => [...deviceIds.values()].includes(deviceId),
        saveDeviceId(serialNumber, deviceId) {
            if (deviceIds.get(serialNumber) !== deviceId) {
                deviceIds.set(serialNumber, deviceId);
                // A failed write costs one more scan after the next launch.
                attempt(() => store.set(serialNumber, deviceId));
            }
        },
    };
}
