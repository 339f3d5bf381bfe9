import type { PermissionStatus, Unsubscribe } from '../types';

export type BluetoothState = 'unknown' | 'unsupported' | 'unauthorized' | 'off' | 'on';

export interface Advertisement {
    /** A MAC address on Android and a per-phone UUID on iOS, so it is valid on one phone only. */
    deviceId: string;
    name: string | null;
    /** Lower-case 128-bit UUIDs. */
    serviceUuids: string[];
    rssi: number | null;
}

/** Both UUIDs are lower-case and 128-bit. */
export interface Characteristic {
    serviceUuid: string;
    uuid: string;
}

export interface ConnectOptions {
    timeoutMs: number;
    /** Requests this MTU and a short connection interval on Android. iOS negotiates both itself. */
    mtu?: number;
}

/** One connection. After a disconnect it is unusable and its subscriptions have ended. */
export interface BluetoothConnection {
    readonly mtu: number;
    read(characteristic: Characteristic): Promise<Uint8Array>;
    /** Writes with response. */
    write(characteristic: Characteristic, value: Uint8Array): Promise<void>;
    subscribe(characteristic: Characteristic, listener: (value: Uint8Array) => void): Unsubscribe;
    /** Fires once when the link is lost or a subscription fails, but not after `disconnect()`. */
    onDisconnect(listener: () => void): Unsubscribe;
    disconnect(): Promise<void>;
}

export interface BluetoothTransport {
    /** Calls `listener` with the current state, possibly asynchronously, and on every change. */
    onStateChange(listener: (state: BluetoothState) => void): Unsubscribe;
    getPermission(): Promise<PermissionStatus>;
    requestPermission(): Promise<PermissionStatus>;
    /** Reports devices that advertise any of `serviceUuids`. One scan can run at a time. */
    scan(
        serviceUuids: string[],
        onAdvertisement: (advertisement: Advertisement) => void,
        onError: (error: Error) => void,
    ): Unsubscribe;
    /** Resolves after service discovery; rejects on failure or after `options.timeoutMs`. */
    connect(deviceId: string, options: ConnectOptions): Promise<BluetoothConnection>;
}
