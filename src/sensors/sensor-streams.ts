import type { MotionBlock } from '@/metrics/strides';
import type { Clock } from '@/services/clock/types';

import { HEART_RATE_MEASUREMENT } from './gatt/characteristics';
import {
    decodeHeartRateMeasurement,
    type HeartRateMeasurement,
} from './gatt/heart-rate-measurement';
import { getMotionDriver } from './motion';
import type { SensorStream } from './sensor-link';
import type { PairedSensor } from './types';

export interface SensorListener {
    onHeartRate?(measurement: HeartRateMeasurement): void;
    /** `block` is reused between calls, and its times are monotonic. */
    onMotion?(block: MotionBlock): void;
}

/** Returns the sensor's protocol, or `null` when this version has no driver for its model. */
export function createSensorStream(
    sensor: PairedSensor,
    clock: Clock,
    listener: Required<SensorListener>,
): SensorStream | null {
    if (sensor.type === 'hr') {
        return {
            start: async (connection, onPacket) =>
                connection.subscribe(HEART_RATE_MEASUREMENT, (bytes) => {
                    const measurement = decodeHeartRateMeasurement(bytes);
                    if (measurement) {
                        onPacket();
                        listener.onHeartRate(measurement);
                    }
                }),
        };
    }

    const driver = getMotionDriver(sensor.model);
    return (
        driver && {
            mtu: driver.requestedMtu,
            start: (connection, onPacket) =>
                driver.startStream(connection, {
                    getTimeMs: () => clock.getMonotonicTimeMs(),
                    onBlock(block) {
                        onPacket();
                        listener.onMotion(block);
                    },
                }),
        }
    );
}
