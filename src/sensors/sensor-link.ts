import noop from 'lodash/noop';

import type { Services } from '@/services';
import type { BluetoothConnection } from '@/services/bluetooth/types';
import type { Unsubscribe } from '@/services/types';

import { readBatteryLevel } from './inspect-sensor';
import type { LinkState } from './types';

const CONNECT_TIMEOUT_MS = 10_000;
/** The least time between the starts of two connection attempts. */
const RETRY_INTERVAL_MS = 1000;
/** A connection that delivers no packet for this long is replaced. */
const STALL_TIMEOUT_MS = 10_000;
/** After this many failures without a connection, the saved device id may be obsolete. */
const FAILURES_BEFORE_SCAN = 2;

/** The protocol of one kind of sensor. */
export interface SensorStream {
    mtu?: number;
    /** Subscribes on a new connection, and calls `onPacket` for each valid packet. */
    start(connection: BluetoothConnection, onPacket: () => void): Promise<Unsubscribe>;
}

export interface SensorLink {
    /** Starts a due connection attempt, or ends a stalled connection. */
    poll(): void;
    needsScan(): boolean;
    close(): void;
}

interface SensorLinkOptions {
    stream: SensorStream;
    /** Returns `null` while no connection can be attempted. */
    getDeviceId(): string | null;
    onStateChange(state: Partial<LinkState>): void;
}

/**
 * Keeps one sensor connected and subscribed until `close`. It sets no timer, because Android stops
 * timers in the background: failures and disconnects retry directly, and `poll` does the rest.
 */
export function createSensorLink(
    { bluetooth, clock }: Pick<Services, 'bluetooth' | 'clock'>,
    { stream, getDeviceId, onStateChange }: SensorLinkOptions,
): SensorLink {
    let connection: BluetoothConnection | null = null;
    let subscriptions: Unsubscribe[] = [];
    let isConnecting = false;
    let isClosed = false;
    let hasConnected = false;
    let failureCount = 0;
    let attemptTimeMs = -Infinity;
    let packetTimeMs = 0;

    function recordPacket(): void {
        packetTimeMs = clock.getMonotonicTimeMs();
    }

    function endConnection(endedConnection: BluetoothConnection): void {
        if (connection !== endedConnection) {
            return;
        }
        connection = null;
        subscriptions.forEach((unsubscribe) => unsubscribe());
        subscriptions = [];
        onStateChange({ isConnected: false });

        // The disconnect must finish first, or it would cancel the next connection.
        isConnecting = true;
        void endedConnection.disconnect().catch(noop).then(finishAttempt);
    }

    function finishAttempt(): void {
        isConnecting = false;
        poll();
    }

    async function subscribe(newConnection: BluetoothConnection): Promise<void> {
        const stopStream = await stream.start(newConnection, recordPacket);
        if (connection !== newConnection) {
            stopStream();
            return;
        }
        subscriptions.push(stopStream);
        onStateChange({ isConnected: true });

        const batteryPercent = await readBatteryLevel(newConnection);
        if (batteryPercent !== null && connection === newConnection) {
            onStateChange({ batteryPercent });
        }
    }

    function handleConnection(newConnection: BluetoothConnection): void {
        isConnecting = false;
        hasConnected = true;
        connection = newConnection;
        if (isClosed) {
            endConnection(newConnection);
            return;
        }
        recordPacket();
        subscriptions.push(newConnection.onDisconnect(() => endConnection(newConnection)));
        subscribe(newConnection).catch(() => endConnection(newConnection));
    }

    function handleFailure(): void {
        failureCount += 1;
        finishAttempt();
    }

    function poll(): void {
        const nowMs = clock.getMonotonicTimeMs();
        if (connection) {
            if (nowMs - packetTimeMs > STALL_TIMEOUT_MS) {
                endConnection(connection);
            }
            return;
        }
        const deviceId = getDeviceId();
        if (deviceId && !isClosed && !isConnecting && nowMs - attemptTimeMs >= RETRY_INTERVAL_MS) {
            isConnecting = true;
            attemptTimeMs = nowMs;
            bluetooth
                .connect(deviceId, { timeoutMs: CONNECT_TIMEOUT_MS, mtu: stream.mtu })
                .then(handleConnection, handleFailure);
        }
    }

    return {
        poll,
        needsScan: () =>
            !hasConnected && (getDeviceId() === null || failureCount >= FAILURES_BEFORE_SCAN),
        close() {
            isClosed = true;
            if (connection) {
                endConnection(connection);
            }
        },
    };
}
