import times from 'lodash/times';

import type { LimbMotion } from './limb-model';
import type { Random } from './random';

const { max, min, round } = Math;

/** Full scale and resolution at the sensor's default ranges, 8 g and 2000 deg/s. */
const ACCELEROMETER = { range: 78.45, resolution: 0.002393, noise: 0.12, bias: 0.2 };
const GYROSCOPE = { range: 2000, resolution: 0.07, noise: 1.5, bias: 2.5 };
const MAX_GAIN_ERROR = 0.01;

type Vector = [number, number, number];

interface Channel {
    /** The channel's axis in the bone's frame, scaled by its gain. */
    axis: Vector;
    /** Index of the x component in `LimbMotion`. */
    offset: number;
    bias: number;
    limits: typeof ACCELEROMETER;
}

/** Draws a rotation matrix uniformly, from a random unit quaternion. */
function drawRotation(random: Random): Vector[] {
    const components = times(4, () => random.drawNormal(0, 1));
    const [w, x, y, z] = components.map((value) => value / Math.hypot(...components));
    return [
        [1 - 2 * (y * y + z * z), 2 * (x * y - z * w), 2 * (x * z + y * w)],
        [2 * (x * y + z * w), 1 - 2 * (x * x + z * z), 2 * (y * z - x * w)],
        [2 * (x * z - y * w), 2 * (y * z + x * w), 1 - 2 * (x * x + y * y)],
    ];
}

/** An arbitrarily mounted six-axis chip, with gain error, bias, noise, quantisation and clipping. */
export class Imu {
    private readonly channels: Channel[];

    constructor(private readonly random: Random) {
        const rotation = drawRotation(random);
        this.channels = [ACCELEROMETER, GYROSCOPE].flatMap((limits, index) =>
            rotation.map(([x, y, z]): Channel => {
                const gain = 1 + random.drawUniform(-MAX_GAIN_ERROR, MAX_GAIN_ERROR);
                const bias = random.drawUniform(-limits.bias, limits.bias);
                return { axis: [gain * x, gain * y, gain * z], offset: 3 * index, bias, limits };
            }),
        );
    }

    /** Channels 0 to 2 are acceleration in m/s², and 3 to 5 angular velocity in deg/s. */
    readChannel(channelIndex: number, motion: LimbMotion): number {
        const { axis, offset, bias, limits } = this.channels[channelIndex];
        const value =
            axis[0] * motion[offset] +
            axis[1] * motion[offset + 1] +
            axis[2] * motion[offset + 2] +
            bias +
            this.random.drawUniform(-limits.noise, limits.noise);
        const quantized = round(value / limits.resolution) * limits.resolution;
        return min(limits.range, max(-limits.range, quantized));
    }
}
