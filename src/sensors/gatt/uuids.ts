/** Expands a 16-bit UUID assigned by the Bluetooth SIG to its 128-bit, lower-case form. */
function expandUuid(shortUuid: string): string {
    return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export const HEART_RATE_SERVICE_UUID = expandUuid('180d');
export const HEART_RATE_MEASUREMENT_UUID = expandUuid('2a37');

export const BATTERY_SERVICE_UUID = expandUuid('180f');
export const BATTERY_LEVEL_UUID = expandUuid('2a19');

export const DEVICE_INFORMATION_SERVICE_UUID = expandUuid('180a');
export const MODEL_NUMBER_UUID = expandUuid('2a24');
export const SERIAL_NUMBER_UUID = expandUuid('2a25');
