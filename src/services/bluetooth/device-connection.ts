import { fromByteArray, toByteArray } from 'base64-js';
import noop from 'lodash/noop';
import { Platform } from 'react-native';
import {
    ConnectionPriority,
    type BleManager,
    type Device,
    type Subscription,
} from 'react-native-ble-plx';

import { createEmitter } from '../emitter';
import type { BluetoothConnection, ConnectOptions } from './types';

function wrapDevice(device: Device): BluetoothConnection {
    const disconnects = createEmitter();
    const subscriptions = new Set<Subscription>();
    let isClosed = false;

    async function close(): Promise<void> {
        if (isClosed) return;
        isClosed = true;
        subscriptions.forEach((subscription) => subscription.remove());
        subscriptions.clear();
        // Rejects when the link is already down, which is the intended result.
        await device.cancelConnection().catch(noop);
    }

    function handleLinkLoss(): void {
        if (isClosed) return;
        void close().then(() => disconnects.emit());
    }

    subscriptions.add(device.onDisconnected(handleLinkLoss));

    return {
        mtu: device.mtu,
        read: async ({ serviceUuid, uuid }) => {
            const { value } = await device.readCharacteristicForService(serviceUuid, uuid);
            return toByteArray(value ?? '');
        },
        write: async ({ serviceUuid, uuid }, value) => {
            await device.writeCharacteristicWithResponseForService(
                serviceUuid,
                uuid,
                fromByteArray(value),
            );
        },
        subscribe: ({ serviceUuid, uuid }, listener) => {
            const subscription: Subscription = device.monitorCharacteristicForService(
                serviceUuid,
                uuid,
                (error, characteristic) => {
                    // Removing a subscription reports a cancellation error to its callback.
                    if (!subscriptions.has(subscription)) return;
                    if (error) handleLinkLoss();
                    else if (characteristic?.value) listener(toByteArray(characteristic.value));
                },
            );
            subscriptions.add(subscription);
            return () => {
                if (subscriptions.delete(subscription)) subscription.remove();
            };
        },
        onDisconnect: disconnects.subscribe,
        disconnect: close,
    };
}

export async function connectDevice(
    manager: BleManager,
    deviceId: string,
    { timeoutMs, mtu }: ConnectOptions,
): Promise<BluetoothConnection> {
    const device = await manager.connectToDevice(deviceId, { timeout: timeoutMs, requestMTU: mtu });
    try {
        if (mtu !== undefined && Platform.OS === 'android') {
            await device.requestConnectionPriority(ConnectionPriority.High);
        }
        // The returned device carries the negotiated MTU, which iOS reports only after discovery.
        return wrapDevice(await device.discoverAllServicesAndCharacteristics());
    } catch (error) {
        await device.cancelConnection().catch(noop);
        throw error;
    }
}
