import type { MotionBlock } from './motion-block';

/** Holds the longest stance at the highest sample rate. A power of two. */
export const SIGNAL_CAPACITY = 4096;

/** Differences span this time, so that they measure the same thing at every sample rate. */
const DIFFERENCE_LAG_MS = 10;
/** A slower rotation is noise or swaying, and says nothing about the mounting. */
const MIN_MOVING_RATE_DEG_PER_S = 30;
/** Two or three strides. */
const MIN_CALIBRATION_ROTATION_DEG = 400;
/** About 20 strides, so that the estimate follows a guard that turns on the limb. */
const CALIBRATION_MEMORY_DEG = 4000;
/** Noise levels, which keep one silent instrument from cancelling the other in an event score. */
const SQUARED_RATE_NOISE = 20 ** 2;
const SQUARED_ACCELERATION_NOISE = 1;
/** The event score that noise alone does not reach. */
export const MIN_EVENT_SCORE = 10 * SQUARED_RATE_NOISE * SQUARED_ACCELERATION_NOISE;
/** A sample above 1.6 g counts as a weak event, which decides when soft footing damps impact. */
const LOADED_SQUARED_ACCELERATION = 250;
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
    /** How far `rate` departs from the parabola through its three preceding values, in deg/s. */
    readonly rateError = new Float32Array(SIGNAL_CAPACITY);
    /** High where rotation and acceleration both change abruptly. */
    readonly eventScore = new Float32Array(SIGNAL_CAPACITY);
    readonly accelerationX = new Float32Array(SIGNAL_CAPACITY);
    readonly accelerationY = new Float32Array(SIGNAL_CAPACITY);
    readonly accelerationZ = new Float32Array(SIGNAL_CAPACITY);
    /** The samples from `startIndex` up to `endIndex` are consecutive. */
    startIndex = 0;
    endIndex = 0;
    samplePeriodMs = 0;
    /** `DIFFERENCE_LAG_MS` in samples. */
    lag = 1;

    /** The sagittal axis, weighted by the motion seen. Any oblique direction can start it. */
    private readonly axis = { x: 0.6, y: 0.64, z: 0.48 };
    private forward = { rotationDeg: 0, score: 0 };
    private backward = { rotationDeg: 0, score: 0 };

    get isCalibrated(): boolean {
        return this.forward.rotationDeg + this.backward.rotationDeg >= MIN_CALIBRATION_ROTATION_DEG;
    }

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
        const firstScoredIndex = Math.max(blockIndex, this.startIndex + 3 * this.lag);
        this.scoreEvents(firstScoredIndex);
        this.updateDirection(firstScoredIndex);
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
        const { accelerationX, accelerationY, accelerationZ, endIndex, mask } = this;
        for (let index = blockIndex, offset = 0; index < endIndex; index++, offset += 3) {
            accelerationX[index & mask] = values[offset];
            accelerationY[index & mask] = values[offset + 1];
            accelerationZ[index & mask] = values[offset + 2];
        }
    }

    /** Multiplies the squared third difference of the rate and second difference of acceleration. */
    private scoreEvents(startIndex: number): void {
        const { accelerationX, accelerationY, accelerationZ, rate, rateError, eventScore } = this;
        const { lag, endIndex, mask } = this;
        for (let index = startIndex; index < endIndex; index++) {
            const now = index & mask;
            const lag1 = (now - lag) & mask;
            const lag2 = (lag1 - lag) & mask;
            const lag3 = (lag2 - lag) & mask;
            const error = rate[now] - 3 * (rate[lag1] - rate[lag2]) - rate[lag3];
            const x = accelerationX[now] - 2 * accelerationX[lag1] + accelerationX[lag2];
            const y = accelerationY[now] - 2 * accelerationY[lag1] + accelerationY[lag2];
            const z = accelerationZ[now] - 2 * accelerationZ[lag1] + accelerationZ[lag2];
            rateError[now] = error < 0 ? -error : error;
            eventScore[now] =
                (error * error + SQUARED_RATE_NOISE) *
                (x * x + y * y + z * z + SQUARED_ACCELERATION_NOISE);
        }
    }

    private updateDirection(startIndex: number): void {
        const { axis, forward, backward, rate, eventScore, endIndex, mask } = this;
        const { accelerationX, accelerationY, accelerationZ } = this;
        const samplePeriodS = this.samplePeriodMs / 1000;
        let blockRotationDeg = 0;
        for (let index = startIndex; index < endIndex; index++) {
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
            const isLoaded = x * x + y * y + z * z > LOADED_SQUARED_ACCELERATION;
            evidence.score += eventScore[position] + (isLoaded ? MIN_EVENT_SCORE : 0);
            blockRotationDeg += rotationDeg;
        }

        const retention = 1 / (1 + blockRotationDeg / CALIBRATION_MEMORY_DEG);
        forward.rotationDeg *= retention;
        forward.score *= retention;
        backward.rotationDeg *= retention;
        backward.score *= retention;

        const isReversed = this.isDirectionReversed();
        const axisFactor = isReversed ? -retention : retention;
        axis.x *= axisFactor;
        axis.y *= axisFactor;
        axis.z *= axisFactor;
        if (isReversed) [this.forward, this.backward] = [backward, forward];
        if (isReversed) this.startIndex = endIndex;
    }

    /** The forward swing is the direction with more rotation per unit of event score. */
    private isDirectionReversed(): boolean {
        const { forward, backward } = this;
        // The shared term keeps a direction in which the limb barely moves from looking smooth.
        const sharedScore = 1 + (forward.score + backward.score) / 4;
        return (
            backward.rotationDeg / (backward.score + sharedScore) >
            (DIRECTION_HYSTERESIS_RATIO * forward.rotationDeg) / (forward.score + sharedScore)
        );
    }
}
