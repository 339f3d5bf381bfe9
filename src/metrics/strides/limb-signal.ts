import type { MotionBlock } from './motion-block';

/** Holds the longest stance at the highest sample rate. A power of two. */
export const SIGNAL_CAPACITY = 4096;

/** Differences span this time, so that they measure the same thing at every sample rate. */
const DIFFERENCE_LAG_MS = 10;
/** A slower rotation is noise or swaying, and says nothing about the mounting. */
const MIN_MOVING_RATE_DEG_PER_S = 30;
/** About two strides. */
const MIN_CALIBRATION_ROTATION_DEG = 250;
/** About 20 strides, so that the estimate follows a guard that turns on the limb. */
const CALIBRATION_MEMORY_DEG = 4000;
/** Weight of squared acceleration beside shock. It decides when soft footing damps the impact. */
const LOAD_WEIGHT = 0.004;
/** The direction reverses only on evidence that is stronger by this ratio. */
const DIRECTION_HYSTERESIS_RATIO = 1.2;

/**
 * The last seconds of one limb's motion, independent of how the sensor is mounted.
 *
 * The limb rotates mostly about one axis, which power iteration finds from the gyroscope. Of the
 * two directions about it, the backward one contains the hoof impact and the load.
 */
export class LimbSignal {
    /** `index & mask` is a sample's position in the ring buffers. */
    readonly mask = SIGNAL_CAPACITY - 1;
    /** Rotation rate in the sagittal plane in deg/s; positive when the limb swings forward. */
    readonly rate = new Float32Array(SIGNAL_CAPACITY);
    /** Squared second difference of the acceleration vector, in (m/s²)². */
    readonly shock = new Float32Array(SIGNAL_CAPACITY);
    readonly accelerationX = new Float32Array(SIGNAL_CAPACITY);
    readonly accelerationY = new Float32Array(SIGNAL_CAPACITY);
    readonly accelerationZ = new Float32Array(SIGNAL_CAPACITY);
    /** The samples from `startIndex` up to `endIndex` are consecutive and calibrated. */
    startIndex = 0;
    endIndex = 0;
    samplePeriodMs = 0;
    /** `DIFFERENCE_LAG_MS` in samples. */
    lag = 1;

    /** The sagittal axis, weighted by the motion seen. Any oblique direction can start it. */
    private readonly axis = { x: 0.6, y: 0.64, z: 0.48 };
    private forward = { rotationDeg: 0, shock: 0 };
    private backward = { rotationDeg: 0, shock: 0 };

    append(block: MotionBlock): void {
        const blockIndex = this.endIndex;
        this.endIndex += block.sampleCount;
        this.samplePeriodMs = block.samplePeriodMs;
        if (block.missingSampleCount !== 0) {
            this.startIndex = blockIndex;
            this.lag = Math.max(1, Math.round(DIFFERENCE_LAG_MS / block.samplePeriodMs));
        }
        this.appendRate(block.angularVelocity, blockIndex);
        this.appendAcceleration(block.acceleration, blockIndex);
        this.updateDirection(blockIndex);
    }

    private appendRate(values: Float32Array, blockIndex: number): void {
        const { axis, rate, endIndex, mask } = this;
        let { x: sumX, y: sumY, z: sumZ } = axis;
        const norm = Math.sqrt(sumX * sumX + sumY * sumY + sumZ * sumZ);
        const unitX = sumX / norm;
        const unitY = sumY / norm;
        const unitZ = sumZ / norm;
        for (let index = blockIndex, offset = 0; index < endIndex; index++, offset += 3) {
            const x = values[offset];
            const y = values[offset + 1];
            const z = values[offset + 2];
            const projection = x * unitX + y * unitY + z * unitZ;
            rate[index & mask] = projection;
            sumX += projection * x;
            sumY += projection * y;
            sumZ += projection * z;
        }
        axis.x = sumX;
        axis.y = sumY;
        axis.z = sumZ;
    }

    private appendAcceleration(values: Float32Array, blockIndex: number): void {
        const { accelerationX, accelerationY, accelerationZ, shock, lag, endIndex, mask } = this;
        const firstShockIndex = this.startIndex + 2 * lag;
        for (let index = blockIndex, offset = 0; index < endIndex; index++, offset += 3) {
            const current = index & mask;
            const previous = (index - lag) & mask;
            const earliest = (previous - lag) & mask;
            const x = (accelerationX[current] = values[offset]);
            const y = (accelerationY[current] = values[offset + 1]);
            const z = (accelerationZ[current] = values[offset + 2]);
            const shockX = x - 2 * accelerationX[previous] + accelerationX[earliest];
            const shockY = y - 2 * accelerationY[previous] + accelerationY[earliest];
            const shockZ = z - 2 * accelerationZ[previous] + accelerationZ[earliest];
            shock[current] =
                index < firstShockIndex ? 0 : shockX * shockX + shockY * shockY + shockZ * shockZ;
        }
    }

    private updateDirection(blockIndex: number): void {
        const { axis, forward, backward, rate, shock, endIndex, mask } = this;
        const { accelerationX, accelerationY, accelerationZ } = this;
        const samplePeriodS = this.samplePeriodMs / 1000;
        let blockRotationDeg = 0;
        for (let index = blockIndex; index < endIndex; index++) {
            const position = index & mask;
            const value = rate[position];
            const magnitude = value < 0 ? -value : value;
            if (magnitude < MIN_MOVING_RATE_DEG_PER_S) continue;
            const evidence = value < 0 ? backward : forward;
            const rotationDeg = magnitude * samplePeriodS;
            evidence.rotationDeg += rotationDeg;
            const x = accelerationX[position];
            const y = accelerationY[position];
            const z = accelerationZ[position];
            evidence.shock += shock[position] + LOAD_WEIGHT * (x * x + y * y + z * z);
            blockRotationDeg += rotationDeg;
        }

        const retention = 1 / (1 + blockRotationDeg / CALIBRATION_MEMORY_DEG);
        forward.rotationDeg *= retention;
        forward.shock *= retention;
        backward.rotationDeg *= retention;
        backward.shock *= retention;

        const isReversed = this.isDirectionReversed();
        const axisFactor = isReversed ? -retention : retention;
        axis.x *= axisFactor;
        axis.y *= axisFactor;
        axis.z *= axisFactor;
        if (isReversed) [this.forward, this.backward] = [backward, forward];
        const isCalibrated =
            forward.rotationDeg + backward.rotationDeg >= MIN_CALIBRATION_ROTATION_DEG;
        if (isReversed || !isCalibrated) this.startIndex = endIndex;
    }

    /** The forward swing is the direction with more rotation per unit of shock. */
    private isDirectionReversed(): boolean {
        const { forward, backward } = this;
        // The shared term keeps a direction in which the limb barely moves from looking smooth.
        const sharedShock = 1 + (forward.shock + backward.shock) / 4;
        return (
            backward.rotationDeg / (backward.shock + sharedShock) >
            (DIRECTION_HYSTERESIS_RATIO * forward.rotationDeg) / (forward.shock + sharedShock)
        );
    }
}
