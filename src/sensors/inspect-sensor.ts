import type { BluetoothConnection, BluetoothTransport } from '@/services/bluetooth/types';

import { decodeBatteryLevel } from './gatt/battery-level';
import { BATTERY_LEVEL, SERIAL_NUMBER } from './gatt/characteristics';
import { decodeDeviceInformation } from './gatt/device-information';
import type { AdvertisedSensor, SensorInspection } from './types';

const INSPECTION_TIMEOUT_MS = 8000;

/** Resolves to `null` when the sensor has no battery service or the read fails. */
export function readBatteryLevel(connection: BluetoothConnection): Promise<number | null> {
    return connection.read(BATTERY_LEVEL).then(decodeBatteryLevel, () => null);
}

/**
 * Connects, reads the battery level and serial number, and disconnects. Subscribes to nothing.
 * A sensor without a serial number is identified by its device id.
 */
export async function inspectSensor(
    bluetooth: BluetoothTransport,
    sensor: AdvertisedSensor,
): Promise<SensorInspection> {
    const connection = await bluetooth.connect(sensor.deviceId, {
        timeoutMs: INSPECTION_TIMEOUT_MS,
    });
    let isLinkLost = false;
    connection.onDisconnect(() => (isLinkLost = true));

    const batteryPercent = await readBatteryLevel(connection);
    const serialNumber =
        sensor.serialNumber ??
        (await connection.read(SERIAL_NUMBER).then(decodeDeviceInformation, () => null));
    await connection.disconnect();
    if (isLinkLost) {
        throw new Error(`Device ${sensor.deviceId} disconnected during inspection`);
    }
    return { serialNumber: serialNumber ?? sensor.deviceId, batteryPercent };
}
