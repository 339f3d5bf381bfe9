import type {
    BluetoothConnection,
    BluetoothState,
    BluetoothTransport,
    ConnectOptions,
} from '@/services/bluetooth/types';
import type { Clock } from '@/services/clock/types';

import { FakeConnection } from './bluetooth-connection';
import { FAKE_KITS } from './kits';
import type { FakePeripheral } from './peripherals';
import {
    answerPermissionRequest,
    subscribeToSetting,
    type FakeSettings,
    type SettingsStore,
} from './settings';

const ADVERTISING_INTERVAL_MS = 500;
/** How long the phone takes to notice that a silent sensor has gone. */
const SUPERVISION_TIMEOUT_MS = 4000;
const ANDROID_DEFAULT_MTU = 23;

export interface FakeBluetooth extends BluetoothTransport {
    getConnectedSerialNumbers(): string[];
}

function selectState({ bluetoothPermission, isBluetoothOn }: FakeSettings): BluetoothState {
    if (bluetoothPermission !== 'granted') return 'unauthorized';
    return isBluetoothOn ? 'on' : 'off';
}

export function createFakeBluetooth(
    clock: Clock,
    settings: SettingsStore,
    peripherals: FakePeripheral[],
): FakeBluetooth {
    const connections = new Map<FakePeripheral, FakeConnection>();
    const isRadioOn = (): boolean => selectState(settings.getState()) === 'on';
    const isPowered = ({ slot, serialNumber }: FakePeripheral): boolean =>
        serialNumber !== FAKE_KITS[0].serialNumbers[slot] ||
        !settings.getState().offSensors.includes(slot);
    const isAdvertising = (peripheral: FakePeripheral): boolean =>
        isRadioOn() && isPowered(peripheral) && !connections.has(peripheral);

    settings.subscribe(() => {
        for (const connection of [...connections.values()]) {
            if (!isRadioOn()) {
                connection.drop();
            } else if (!isPowered(connection.peripheral)) {
                connection.stopNotifications();
                clock.setTimeout(() => connection.drop(), SUPERVISION_TIMEOUT_MS);
            }
        }
    });

    async function connect(
        deviceId: string,
        options: ConnectOptions,
    ): Promise<BluetoothConnection> {
        const peripheral = peripherals.find(
            ({ advertisement }) => advertisement.deviceId === deviceId,
        );
        const deadlineMs = clock.getMonotonicTimeMs() + options.timeoutMs;
        while (!peripheral || !isAdvertising(peripheral)) {
            if (!isRadioOn()) throw new Error(`Cannot connect to ${deviceId}: Bluetooth is not on`);
            if (clock.getMonotonicTimeMs() >= deadlineMs) {
                throw new Error(
                    `Connection to ${deviceId} timed out after ${options.timeoutMs} ms`,
                );
            }
            await new Promise<void>((resolve) =>
                clock.setTimeout(resolve, ADVERTISING_INTERVAL_MS),
            );
        }

        const isIos = settings.getState().platform === 'ios';
        const phoneMtu = isIos ? Infinity : (options.mtu ?? ANDROID_DEFAULT_MTU);
        const mtu = Math.min(phoneMtu, peripheral.maxMtu);
        const connection = new FakeConnection(peripheral, mtu, () =>
            connections.delete(peripheral),
        );
        connections.set(peripheral, connection);
        return connection;
    }

    return {
        connect,
        getPermission: async () => settings.getState().bluetoothPermission,
        requestPermission: async () => answerPermissionRequest(settings, 'bluetoothPermission'),
        onStateChange: (listener) => {
            listener(selectState(settings.getState()));
            return subscribeToSetting(settings, selectState, listener);
        },
        scan: (serviceUuids, onAdvertisement, onError) =>
            clock.setInterval(() => {
                if (!isRadioOn()) onError(new Error('Cannot scan: Bluetooth is not on'));
                for (const { advertisement } of peripherals.filter(isAdvertising)) {
                    if (advertisement.serviceUuids.some((uuid) => serviceUuids.includes(uuid))) {
                        onAdvertisement(advertisement);
                    }
                }
            }, ADVERTISING_INTERVAL_MS),
        getConnectedSerialNumbers: () =>
            [...connections.keys()].map((peripheral) => peripheral.serialNumber),
    };
}
