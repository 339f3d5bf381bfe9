import type { BlockTiming } from './sample-clock';

const WINDOW_MS = 10_000;
const MAX_LOST_FRACTION = 0.05;
/** Fewer gaps are an obstruction of the signal, which a lower rate would not prevent. */
const MIN_GAP_COUNT = 3;

/** Returns a function that takes each block and reports when the link cannot carry the rate. */
export function createLossMonitor(): (block: BlockTiming) => boolean {
    let receivedMs = 0;
    let lostMs = 0;
    let gapCount = 0;

    return ({ sampleCount, missingSampleCount, samplePeriodMs }) => {
        receivedMs += sampleCount * samplePeriodMs;
        if (missingSampleCount) {
            lostMs += missingSampleCount * samplePeriodMs;
            gapCount += 1;
        }
        const elapsedMs = receivedMs + lostMs;
        if (elapsedMs < WINDOW_MS) return false;

        const isOverloaded = gapCount >= MIN_GAP_COUNT && lostMs / elapsedMs > MAX_LOST_FRACTION;
        receivedMs = 0;
        lostMs = 0;
        gapCount = 0;
        return isOverloaded;
    };
}
