/** Consecutive samples of one inertial sensor. The producer reuses it: do not retain it. */
export interface MotionBlock {
    /** Time of the first sample on the phone's clock. */
    startTimeMs: number;
    samplePeriodMs: number;
    sampleCount: number;
    /** Samples lost since the previous block, or `null` when the stream has restarted. */
    missingSampleCount: number | null;
    /** x, y and z of each sample in m/s², including gravity. */
    acceleration: Float32Array;
    /** x, y and z of each sample in deg/s. */
    angularVelocity: Float32Array;
    /** The accelerometer clips each axis at this magnitude. */
    accelerationRangeG: number;
}
