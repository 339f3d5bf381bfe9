import type { Limb } from '@/metrics/types';

import type { Horse } from './horse';
import { Imu } from './imu';
import { LimbModel } from './limb-model';
import type { Notification } from './notification';
import type { Random } from './random';

const SAMPLES_PER_PACKET = 8;
const DATA_RESPONSE = 0x02;
const CONTINUATION_RESPONSE = 0x03;
const HEADER_BYTES = 2;
const TIMESTAMP_BYTES = 4;
const MAX_FRAGMENT_BYTES = 150;
const MAX_CLOCK_DRIFT = 60e-6;
/** The chip's oscillator, which sets the true sample rate, is independent of the sensor's clock. */
const MAX_SAMPLE_RATE_ERROR = 0.015;
const LATENCY_MS = { min: 8, max: 45, retransmission: 120 };
const RETRANSMISSION_PROBABILITY = 0.01;
export const DEFAULT_LOSS_PROBABILITY = 0.002;

export interface MotionOptions {
    /** Nominal rate, as in `/Meas/IMU6/<rate>`. */
    sampleRateHz: number;
    /** The GSP reference of the subscription. Defaults to 1. */
    reference?: number;
    /** Probability that one notification is lost. Defaults to 0.002. */
    lossProbability?: number;
    /** The sensor's clock at the horse's time 0. Random by default; near 2^32 to test the wrap. */
    clockOffsetMs?: number;
}

/** One `/Meas/IMU6` subscription of a Movesense sensor in a fetlock guard. */
export class MotionSensor {
    lossProbability: number;
    private readonly limbModel: LimbModel;
    private readonly imu: Imu;
    private readonly reference: number;
    private readonly clockOffsetMs: number;
    private readonly clockRate: number;
    private readonly samplePeriodMs: number;
    private packetTimeMs: number;
    private arrivalTimeMs = 0;

    constructor(
        horse: Horse,
        limb: Limb,
        private readonly random: Random,
        options: MotionOptions,
        startTimeMs = 0,
    ) {
        this.imu = new Imu(random.fork());
        this.limbModel = new LimbModel(horse, limb, startTimeMs);
        this.reference = options.reference ?? 1;
        this.lossProbability = options.lossProbability ?? DEFAULT_LOSS_PROBABILITY;
        this.clockOffsetMs = options.clockOffsetMs ?? random.drawUniform(10_000, 100_000_000);
        this.clockRate = 1 + random.drawUniform(-MAX_CLOCK_DRIFT, MAX_CLOCK_DRIFT);
        const rateError = random.drawUniform(-MAX_SAMPLE_RATE_ERROR, MAX_SAMPLE_RATE_ERROR);
        this.samplePeriodMs = 1000 / (options.sampleRateHz * (1 + rateError));
        this.packetTimeMs = startTimeMs + random.drawUniform(0, this.samplePeriodMs);
        this.scheduleArrival();
    }

    /** Returns the notifications that have arrived by `timeMs` and were not returned before. */
    readUntil(timeMs: number): Notification[] {
        const notifications: Notification[] = [];
        while (this.arrivalTimeMs <= timeMs) {
            for (const payload of this.splitPacket(this.encodePacket())) {
                if (!this.random.drawBoolean(this.lossProbability)) {
                    notifications.push({ timeMs: Math.round(this.arrivalTimeMs), payload });
                }
            }
            this.packetTimeMs += SAMPLES_PER_PACKET * this.samplePeriodMs;
            this.scheduleArrival();
        }
        return notifications;
    }

    private scheduleArrival(): void {
        const lastSampleTimeMs = this.packetTimeMs + (SAMPLES_PER_PACKET - 1) * this.samplePeriodMs;
        const latencyMs = this.random.drawBoolean(RETRANSMISSION_PROBABILITY)
            ? LATENCY_MS.retransmission
            : this.random.drawUniform(LATENCY_MS.min, LATENCY_MS.max);
        this.arrivalTimeMs = Math.max(this.arrivalTimeMs, lastSampleTimeMs + latencyMs);
    }

    /** A uint32 timestamp, then all acceleration vectors, then all angular velocity vectors. */
    private encodePacket(): Uint8Array {
        const packet = new Uint8Array(TIMESTAMP_BYTES + 24 * SAMPLES_PER_PACKET);
        const view = new DataView(packet.buffer);
        view.setUint32(0, this.clockOffsetMs + this.packetTimeMs * this.clockRate, true);
        for (let sampleIndex = 0; sampleIndex < SAMPLES_PER_PACKET; sampleIndex++) {
            const timeMs = this.packetTimeMs + sampleIndex * this.samplePeriodMs;
            const motion = this.limbModel.sampleMotion(timeMs);
            for (let axis = 0; axis < 3; axis++) {
                const accelerationOffset = TIMESTAMP_BYTES + 12 * sampleIndex + 4 * axis;
                const rotationOffset = accelerationOffset + 12 * SAMPLES_PER_PACKET;
                view.setFloat32(accelerationOffset, this.imu.readChannel(axis, motion), true);
                view.setFloat32(rotationOffset, this.imu.readChannel(axis + 3, motion), true);
            }
        }
        return packet;
    }

    private splitPacket(packet: Uint8Array): Uint8Array[] {
        return [
            this.prependHeader(DATA_RESPONSE, packet.subarray(0, MAX_FRAGMENT_BYTES)),
            this.prependHeader(CONTINUATION_RESPONSE, packet.subarray(MAX_FRAGMENT_BYTES)),
        ];
    }

    private prependHeader(responseCode: number, fragment: Uint8Array): Uint8Array {
        const payload = new Uint8Array(HEADER_BYTES + fragment.length);
        payload[0] = responseCode;
        payload[1] = this.reference;
        payload.set(fragment, HEADER_BYTES);
        return payload;
    }
}
