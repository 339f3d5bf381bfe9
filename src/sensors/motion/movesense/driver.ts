import noop from 'lodash/noop';

import type { MotionBlock } from '@/metrics/strides';
import type {
    Advertisement,
    BluetoothConnection,
    Characteristic,
} from '@/services/bluetooth/types';
import type { Unsubscribe } from '@/services/types';

import { createLossMonitor } from '../loss-monitor';
import { createSampleClock } from '../sample-clock';
import type { MotionDriver, MotionListener } from '../types';
import { createImuDecoder, decodeStatus, encodeSubscribe, encodeUnsubscribe } from './codec';

const GSP_SERVICE_UUID = '34802252-7185-4d5d-b431-630e7050e8f0';
const COMMANDS: Characteristic = {
    serviceUuid: GSP_SERVICE_UUID,
    uuid: '34800001-7185-4d5d-b431-630e7050e8f0',
};
const NOTIFICATIONS: Characteristic = {
    serviceUuid: GSP_SERVICE_UUID,
    uuid: '34800002-7185-4d5d-b431-630e7050e8f0',
};
const ADVERTISED_NAME_PATTERN = /^Movesense (\d{12})$/;

/** A smaller MTU truncates the 152-byte notifications. */
const MIN_MTU = 155;
const REQUESTED_MTU = 185;
const REFERENCE = 1;
const PREFERRED_RATE_HZ = 208;
const FALLBACK_RATE_HZ = 104;
/** The default range, which GSP cannot change. */
const ACCELERATION_RANGE_G = 8;

function getSerialNumber({ name }: Advertisement): string | null {
    return name?.match(ADVERTISED_NAME_PATTERN)?.[1] ?? null;
}

/** Returns a function that turns each notification into the block that it completes, if any. */
function createBlockReader(
    listener: MotionListener,
): (notification: Uint8Array) => MotionBlock | null {
    const decodePacket = createImuDecoder(REFERENCE);
    const clock = createSampleClock();
    const block: MotionBlock = {
        startTimeMs: 0,
        samplePeriodMs: 0,
        sampleCount: 0,
        missingSampleCount: null,
        acceleration: new Float32Array(),
        angularVelocity: new Float32Array(),
        accelerationRangeG: ACCELERATION_RANGE_G,
    };

    return (notification) => {
        const packet = decodePacket(notification);
        if (packet === null) return null;
        if (
            !clock.timePacket(packet.timestampMs, packet.sampleCount, listener.getTimeMs(), block)
        ) {
            return null;
        }
        block.acceleration = packet.acceleration;
        block.angularVelocity = packet.angularVelocity;
        return block;
    };
}

async function subscribeAtFallbackRate(connection: BluetoothConnection): Promise<void> {
    await connection.write(COMMANDS, encodeUnsubscribe(REFERENCE));
    await connection.write(COMMANDS, encodeSubscribe(REFERENCE, FALLBACK_RATE_HZ));
}

async function startStream(
    connection: BluetoothConnection,
    listener: MotionListener,
): Promise<Unsubscribe> {
    if (connection.mtu < MIN_MTU) {
        throw new Error(`Movesense needs an MTU of at least ${MIN_MTU}, got ${connection.mtu}`);
    }
    const readBlock = createBlockReader(listener);
    const isLinkOverloaded = createLossMonitor();
    let isStreaming = false;
    let hasFallenBack = false;

    return new Promise((resolve, reject) => {
        function confirmStream(): void {
            isStreaming = true;
            resolve(unsubscribe);
        }

        function failStream(error: unknown): void {
            if (isStreaming) return;
            unsubscribe();
            reject(error);
        }

        function handleBlock(block: MotionBlock): void {
            // Older firmware sends data without acknowledging the subscription.
            if (!isStreaming) confirmStream();
            listener.onBlock(block);
            if (!hasFallenBack && isLinkOverloaded(block)) {
                hasFallenBack = true;
                // A failed write leaves the sensor silent, which the caller sees as a dropout.
                subscribeAtFallbackRate(connection).catch(noop);
            }
        }

        function handleStatus(status: number | null): void {
            if (status === null) return;
            if (status >= 200 && status < 300) confirmStream();
            else failStream(new Error(`Movesense refused the subscription with status ${status}`));
        }

        const unsubscribe = connection.subscribe(NOTIFICATIONS, (notification) => {
            const block = readBlock(notification);
            if (block !== null) handleBlock(block);
            else if (!isStreaming) handleStatus(decodeStatus(notification, REFERENCE));
        });
        connection.write(COMMANDS, encodeSubscribe(REFERENCE, PREFERRED_RATE_HZ)).catch(failStream);
    });
}

export const movesenseDriver: MotionDriver = {
    model: 'Movesense',
    advertisedServiceUuids: ['0000fdf3-0000-1000-8000-00805f9b34fb'],
    requestedMtu: REQUESTED_MTU,
    matchesAdvertisement: ({ name }) => name?.startsWith('Movesense') ?? false,
    getSerialNumber,
    startStream,
};
