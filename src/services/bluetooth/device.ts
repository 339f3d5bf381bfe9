import noop from 'lodash/noop';
import once from 'lodash/once';
import { Platform } from 'react-native';
import {
    BleManager,
    ScanMode,
    State,
    type BleRestoredState,
    type Device,
} from 'react-native-ble-plx';

import { createEmitter } from '../emitter';
import type { KeyValueStore } from '../storage/types';
import type { PermissionStatus } from '../types';
import { hasAndroidPermission, requestAndroidPermission } from './android-permission';
import { connectDevice } from './device-connection';
import type { Advertisement, BluetoothState, BluetoothTransport } from './types';

const RESTORE_STATE_IDENTIFIER = 'firstlot-sensors';
const PERMISSION_RESULT_KEY = 'permissionResult';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
    [State.Unknown]: 'unknown',
    [State.Resetting]: 'unknown',
    [State.Unsupported]: 'unsupported',
    [State.Unauthorized]: 'unauthorized',
    [State.PoweredOff]: 'off',
    [State.PoweredOn]: 'on',
};

function toAdvertisement(device: Device): Advertisement {
    return {
        deviceId: device.id,
        name: device.localName ?? device.name,
        serviceUuids: (device.serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
        rssi: device.rssi,
    };
}

/** `store` holds the result of the last permission request, which neither platform reports. */
export function createDeviceBluetooth(store: KeyValueStore): BluetoothTransport {
    const states = createEmitter<BluetoothState>();
    const requestedDeviceIds = new Set<string>();
    let state: BluetoothState = 'unknown';

    /** iOS relaunches the app with its connections. A resumed session requests those it needs. */
    function releaseRestoredDevices(restoredState: BleRestoredState | null): void {
        restoredState?.connectedPeripherals
            .filter((device) => !requestedDeviceIds.has(device.id))
            .forEach((device) => void device.cancelConnection().catch(noop));
    }

    const getManager = once(() => {
        const manager = new BleManager({
            restoreStateIdentifier: RESTORE_STATE_IDENTIFIER,
            restoreStateFunction: releaseRestoredDevices,
        });
        manager.onStateChange((nativeState) => {
            state = BLUETOOTH_STATES[nativeState];
            states.emit(state);
        }, true);
        return manager;
    });

    function waitForKnownState(): Promise<BluetoothState> {
        getManager();
        if (state !== 'unknown') return Promise.resolve(state);
        return new Promise((resolve) => {
            const unsubscribe = states.subscribe((nextState) => {
                if (nextState === 'unknown') return;
                unsubscribe();
                resolve(nextState);
            });
        });
    }

    async function getIosPermission(): Promise<PermissionStatus> {
        return (await waitForKnownState()) === 'unauthorized' ? 'blocked' : 'granted';
    }

    // Creating the manager shows the iOS permission prompt, so the first launch defers it.
    if (Platform.OS === 'android' || store.get(PERMISSION_RESULT_KEY) !== null) getManager();

    return {
        onStateChange: (listener) => {
            listener(state);
            return states.subscribe(listener);
        },
        getPermission: async () => {
            const lastResult = store.get(PERMISSION_RESULT_KEY);
            if (Platform.OS === 'android' && (await hasAndroidPermission())) return 'granted';
            if (lastResult === null) return 'undetermined';
            if (Platform.OS === 'ios') return getIosPermission();
            return lastResult === 'blocked' ? 'blocked' : 'denied';
        },
        requestPermission: async () => {
            const result = await (Platform.OS === 'ios'
                ? getIosPermission()
                : requestAndroidPermission());
            store.set(PERMISSION_RESULT_KEY, result);
            return result;
        },
        scan: (serviceUuids, onAdvertisement, onError) => {
            const options = { scanMode: ScanMode.LowLatency, allowDuplicates: true };
            getManager()
                .startDeviceScan(serviceUuids, options, (error, device) => {
                    if (error) onError(error);
                    else if (device) onAdvertisement(toAdvertisement(device));
                })
                .catch(onError);
            return () => void getManager().stopDeviceScan().catch(noop);
        },
        connect: (deviceId, options) => {
            requestedDeviceIds.add(deviceId);
            return connectDevice(getManager(), deviceId, options);
        },
    };
}
