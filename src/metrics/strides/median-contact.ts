import { median } from 'simple-statistics';

/** The sample period at 104 Hz, around whose multiples the measured contact times cluster. */
const RESOLUTION_MS = 10;
const ITERATION_COUNT = 6;

/**
 * Returns the median contact time, interpolated between the clusters that sampling creates.
 *
 * A plain median lands on a cluster, and one sample is 12% of a gallop contact. Here each value
 * beyond `RESOLUTION_MS` counts only for its side, as in a plain median, and each nearer one counts
 * in proportion to its distance (Huber's estimator).
 */
export function getMedianContactMs(contactsMs: number[]): number {
    let estimateMs = median(contactsMs);
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
        let errorSumMs = 0;
        for (const contactMs of contactsMs) {
            const errorMs = contactMs - estimateMs;
            if (errorMs > RESOLUTION_MS) errorSumMs += RESOLUTION_MS;
            else errorSumMs += errorMs < -RESOLUTION_MS ? -RESOLUTION_MS : errorMs;
        }
        estimateMs += errorSumMs / contactsMs.length;
    }
    return estimateMs;
}
