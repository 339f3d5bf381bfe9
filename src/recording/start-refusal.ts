import type { SensorManagerState } from '@/sensors/sensor-manager';

import type { RecorderState, StartRefusal } from './types';

/** Returns why a session cannot start now, or `null` when it can. */
export function getStartRefusal(
    { phase, setup }: Pick<RecorderState, 'phase' | 'setup'>,
    { bluetooth, links }: SensorManagerState,
): StartRefusal | null {
    if (phase === 'live' || phase === 'recovering') {
        return 'sessionActive';
    }
    if (phase !== 'draft' || !setup) {
        return 'notPrepared';
    }
    if (bluetooth === 'permissionDenied') {
        return 'bluetoothDenied';
    }
    if (bluetooth === 'off' || bluetooth === 'unsupported') {
        return 'bluetoothOff';
    }
    const girth = setup.sensors.find((sensor) => sensor.type === 'hr');
    if (!girth) {
        return 'noGirthSensor';
    }
    return links[girth.serialNumber]?.isConnected ? null : 'girthNotConnected';
}
