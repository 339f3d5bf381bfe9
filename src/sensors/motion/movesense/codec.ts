/** The Movesense GATT SensorData Protocol (GSP). All values are little-endian. */

import { strToU8 } from 'fflate';

interface ImuPacket {
    /** uint32 milliseconds since the sensor booted, for the first sample. */
    timestampMs: number;
    sampleCount: number;
    /** x, y and z of each sample in m/s². */
    acceleration: Float32Array;
    /** x, y and z of each sample in deg/s. */
    angularVelocity: Float32Array;
}

const COMMAND_SUBSCRIBE = 0x01;
const COMMAND_UNSUBSCRIBE = 0x02;
const NOTIFICATION_RESPONSE = 0x01;
const NOTIFICATION_DATA = 0x02;
const NOTIFICATION_CONTINUATION = 0x03;

const HEADER_BYTES = 2;
const RESPONSE_BYTES = 4;
const TIMESTAMP_BYTES = 4;
const SAMPLE_BYTES = 24;
const MAX_SAMPLE_COUNT = 64;
/** Far outside the range of both instruments, in either unit: a larger value is corrupt. */
const MAX_MAGNITUDE = 10_000;

export function encodeSubscribe(reference: number, rateHz: number): Uint8Array {
    return Uint8Array.of(COMMAND_SUBSCRIBE, reference, ...strToU8(`/Meas/IMU6/${rateHz}`), 0);
}

export function encodeUnsubscribe(reference: number): Uint8Array {
    return Uint8Array.of(COMMAND_UNSUBSCRIBE, reference);
}

/** Returns the HTTP status of a response to `reference`, or `null` for any other notification. */
export function decodeStatus(notification: Uint8Array, reference: number): number | null {
    const isResponse =
        notification[0] === NOTIFICATION_RESPONSE &&
        notification[1] === reference &&
        notification.length >= RESPONSE_BYTES;
    return isResponse ? notification[2] | (notification[3] << 8) : null;
}

/**
 * Returns a function that takes each notification and returns the IMU6 packet that it completes,
 * or `null`. The packet and its arrays are overwritten by the next call.
 */
export function createImuDecoder(
    reference: number,
): (notification: Uint8Array) => ImuPacket | null {
    // Typed views of the reassembled payload decode it without a call per value. They use the
    // platform's byte order, which is little-endian on every Android and iOS device.
    const payload = new Uint8Array(TIMESTAMP_BYTES + MAX_SAMPLE_COUNT * SAMPLE_BYTES);
    const timestamps = new Uint32Array(payload.buffer, 0, 1);
    const values = new Float32Array(payload.buffer, TIMESTAMP_BYTES);
    const packet: ImuPacket = {
        timestampMs: 0,
        sampleCount: 0,
        acceleration: values.subarray(0, 0),
        angularVelocity: values.subarray(0, 0),
    };
    let pendingByteCount = 0;

    function readPacket(sampleCount: number): ImuPacket | null {
        const valueCount = 6 * sampleCount;
        for (let index = 0; index < valueCount; index++) {
            const value = values[index];
            // The negated comparison also refuses NaN.
            if (!(value < MAX_MAGNITUDE && value > -MAX_MAGNITUDE)) return null;
        }
        if (sampleCount !== packet.sampleCount) {
            packet.sampleCount = sampleCount;
            packet.acceleration = values.subarray(0, valueCount / 2);
            packet.angularVelocity = values.subarray(valueCount / 2, valueCount);
        }
        packet.timestampMs = timestamps[0];
        return packet;
    }

    return (notification) => {
        const type = notification[0];
        const isFirstFragment = type === NOTIFICATION_DATA;
        const isContinuation = type === NOTIFICATION_CONTINUATION && pendingByteCount > 0;
        if (notification[1] !== reference || !(isFirstFragment || isContinuation)) return null;

        const offset = isFirstFragment ? 0 : pendingByteCount;
        const byteCount = offset + notification.length - HEADER_BYTES;
        pendingByteCount = 0;
        if (byteCount > payload.length) return null;
        payload.set(notification.subarray(HEADER_BYTES), offset);

        const sampleCount = (byteCount - TIMESTAMP_BYTES) / SAMPLE_BYTES;
        if (sampleCount >= 1 && sampleCount % 1 === 0) return readPacket(sampleCount);
        pendingByteCount = byteCount;
        return null;
    };
}
