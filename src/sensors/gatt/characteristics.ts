import type { Characteristic } from '@/services/bluetooth/types';

/** Expands a 16-bit UUID assigned by the Bluetooth SIG to its 128-bit, lower-case form. */
function expandUuid(shortUuid: string): string {
    return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

function createCharacteristic(serviceUuid: string, uuid: string): Characteristic {
    return { serviceUuid: expandUuid(serviceUuid), uuid: expandUuid(uuid) };
}

export const HEART_RATE_MEASUREMENT = createCharacteristic('180d', '2a37');
export const BATTERY_LEVEL = createCharacteristic('180f', '2a19');
export const SERIAL_NUMBER = createCharacteristic('180a', '2a25');
