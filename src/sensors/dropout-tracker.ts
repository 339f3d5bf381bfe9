import type { Dropout, Limb } from '@/metrics/types';

import type { PairedSensor } from './types';

/** A sensor is lost after this long without a packet. */
export const DROPOUT_TIMEOUT_MS = 3000;

export interface LostSensor {
    sensorId: string;
    /** `null` for the girth sensor. */
    limb: Limb | null;
    /** The time of the sensor's last packet. */
    sinceTimeMs: number;
}

/** The time of each sensor's latest packet, by sensor id. */
export type PacketTimes = Record<string, number>;

export interface DropoutTracker {
    readonly packetTimesMs: PacketTimes;
    /** Returns the dropout that this packet ends, if any. */
    addPacket(sensor: PairedSensor, timeMs: number): Dropout | null;
    getLostSensors(sensors: PairedSensor[], timeMs: number): LostSensor[];
}

/** Derives dropouts from packet times alone. A sensor without a packet is silent since time 0. */
export function createDropoutTracker(initialPacketTimesMs: PacketTimes = {}): DropoutTracker {
    const packetTimesMs = { ...initialPacketTimesMs };

    return {
        packetTimesMs,
        addPacket({ id, limb }, timeMs) {
            const from = packetTimesMs[id] ?? 0;
            packetTimesMs[id] = timeMs;
            return timeMs - from > DROPOUT_TIMEOUT_MS
                ? { sensorId: id, limb, from, to: timeMs }
                : null;
        },
        getLostSensors: (sensors, timeMs) =>
            sensors
                .map(({ id, limb }) => ({
                    sensorId: id,
                    limb,
                    sinceTimeMs: packetTimesMs[id] ?? 0,
                }))
                .filter(({ sinceTimeMs }) => timeMs - sinceTimeMs > DROPOUT_TIMEOUT_MS),
    };
}
