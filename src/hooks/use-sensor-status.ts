import attempt from 'lodash/attempt';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Sensor } from '@/api/types';
import { useRuntime } from '@/runtime/runtime-provider';
import type { BluetoothAvailability } from '@/sensors/types';

import { useStableActions } from './use-stable-actions';

const LOW_BATTERY_PERCENT = 20;

export interface SensorStatus {
    isConnected: boolean;
    isNearby: boolean;
    /** The current reading, or else the last one that any phone took. */
    batteryPercent: number | null;
    isBatteryLow: boolean;
}

export function useBluetoothAvailability(): BluetoothAvailability {
    return useStore(useRuntime().sensorManager.store, (state) => state.bluetooth);
}

/** Returns the state of a paired sensor, and saves each new battery reading to its record. */
export function useSensorStatus({ id, serialNumber, lastBattery }: Sensor): SensorStatus {
    const { sensorManager } = useRuntime();
    const actions = useStableActions();
    const link = useStore(sensorManager.store, (state) => state.links[serialNumber]);
    const nearbySensor = useStore(sensorManager.discoveryStore, (state) =>
        state.nearbySensors.find((sensor) => sensor.serialNumber === serialNumber),
    );
    const currentPercent = link?.batteryPercent ?? nearbySensor?.batteryPercent ?? null;

    useEffect(() => {
        if (currentPercent !== null) {
            // A failed write only leaves the previous reading on other phones.
            attempt(() => actions.updateSensor(id, { lastBattery: currentPercent }));
        }
    }, [actions, id, currentPercent]);

    const batteryPercent = currentPercent ?? lastBattery;
    return {
        isConnected: link?.isConnected ?? false,
        isNearby: nearbySensor !== undefined,
        batteryPercent,
        isBatteryLow: batteryPercent !== null && batteryPercent <= LOW_BATTERY_PERCENT,
    };
}
