import noop from 'lodash/noop';
import once from 'lodash/once';

import type { BluetoothConnection, Characteristic } from '@/services/bluetooth/types';
import { createEmitter } from '@/services/emitter';
import type { Unsubscribe } from '@/services/types';

import type { FakePeripheral } from './peripherals';

const ATT_HEADER_BYTES = 3;

export class FakeConnection implements BluetoothConnection {
    private readonly disconnects = createEmitter();
    private readonly subscriptions = new Set<Unsubscribe>();
    private isOpen = true;

    constructor(
        readonly peripheral: FakePeripheral,
        readonly mtu: number,
        private readonly onClose: () => void,
    ) {}

    onDisconnect = this.disconnects.subscribe;

    read = async ({ uuid }: Characteristic): Promise<Uint8Array> =>
        this.getCharacteristic(this.peripheral.readable, uuid);

    write = async ({ uuid }: Characteristic, value: Uint8Array): Promise<void> => {
        const handleWrite = this.getCharacteristic(this.peripheral.writable, uuid);
        // A response never arrives before `write` has returned.
        await undefined;
        if (this.isOpen) handleWrite(value);
    };

    subscribe = ({ uuid }: Characteristic, listener: (value: Uint8Array) => void): Unsubscribe => {
        const enableNotifications = this.peripheral.notifying[uuid];
        if (!this.isOpen || !enableNotifications) {
            void Promise.resolve().then(() => this.drop());
            return noop;
        }
        const unsubscribe = once(
            enableNotifications((value) =>
                listener(value.subarray(0, this.mtu - ATT_HEADER_BYTES)),
            ),
        );
        this.subscriptions.add(unsubscribe);
        return unsubscribe;
    };

    disconnect = async (): Promise<void> => this.close();

    /** Ends every notification without telling the phone, as when the sensor loses power. */
    stopNotifications(): void {
        this.subscriptions.forEach((unsubscribe) => unsubscribe());
    }

    /** Ends the connection from the far side. */
    drop(): void {
        if (!this.isOpen) return;
        this.close();
        this.disconnects.emit();
    }

    private close(): void {
        if (!this.isOpen) return;
        this.isOpen = false;
        this.stopNotifications();
        this.onClose();
    }

    private getCharacteristic<Value>(
        table: Record<string, Value | undefined>,
        uuid: string,
    ): Value {
        const { deviceId } = this.peripheral.advertisement;
        const characteristic = table[uuid];
        if (!this.isOpen) throw new Error(`Device ${deviceId} is not connected`);
        if (!characteristic) throw new Error(`Device ${deviceId} has no characteristic ${uuid}`);
        return characteristic;
    }
}
