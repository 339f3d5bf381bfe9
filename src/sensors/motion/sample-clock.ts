import type { MotionBlock } from '@/metrics/strides';

export type BlockTiming = Pick<
    MotionBlock,
    'startTimeMs' | 'samplePeriodMs' | 'sampleCount' | 'missingSampleCount'
>;

interface SampleClock {
    /**
     * Writes the packet's timing to `timing`. Returns false when the packet must be discarded: it
     * is a duplicate, its size differs from the stream's, or the sample period is not yet known.
     *
     * @param timestampMs The sensor's uint32 time of the packet's first sample.
     */
    timePacket(
        timestampMs: number,
        sampleCount: number,
        receivedTimeMs: number,
        timing: BlockTiming,
    ): boolean;
}

/** Packet intervals outside these ratios to the mean interval are a faster rate or a gap. */
const MIN_INTERVAL_RATIO = 0.65;
const MAX_INTERVAL_RATIO = 1.5;
/** This many successive packets of another size, or after a gap, mean that the rate changed. */
const RATE_CHANGE_PACKET_COUNT = 8;
/** The offset may grow by this fraction of elapsed time, to follow a slow sensor clock. */
const MAX_CLOCK_DRIFT = 0.001;

/**
 * Maps a sensor's timestamps to the phone's clock. The sample period is measured, because the true
 * rate differs from the nominal one. The offset is the smallest observed delay, because Bluetooth
 * only ever adds latency.
 */
export function createSampleClock(): SampleClock {
    let previousTimestampMs: number | null = null;
    let sensorTimeMs = 0;
    let offsetMs = Infinity;
    let streamSampleCount = 0;
    let intervalSumMs = 0;
    let intervalCount = 0;
    let irregularPacketCount = 0;

    function restartRateEstimate(timestampMs: number, sampleCount: number): false {
        previousTimestampMs = timestampMs;
        streamSampleCount = sampleCount;
        intervalSumMs = 0;
        intervalCount = 0;
        irregularPacketCount = 0;
        offsetMs = Infinity;
        return false;
    }

    return {
        timePacket(timestampMs, sampleCount, receivedTimeMs, timing) {
            if (previousTimestampMs === null) return restartRateEstimate(timestampMs, sampleCount);
            // The signed 32-bit difference is correct across a wrap, and negative after a reboot.
            const intervalMs = (timestampMs - previousTimestampMs) | 0;
            if (intervalMs === 0) return false;

            const isFirstInterval = intervalCount === 0;
            const intervalRatio = isFirstInterval
                ? 1
                : (intervalMs * intervalCount) / intervalSumMs;
            const isAfterGap = intervalRatio >= MAX_INTERVAL_RATIO;
            const isResized = sampleCount !== streamSampleCount;
            irregularPacketCount = isAfterGap || isResized ? irregularPacketCount + 1 : 0;
            const hasRateChanged =
                intervalRatio < MIN_INTERVAL_RATIO ||
                irregularPacketCount >= RATE_CHANGE_PACKET_COUNT;
            if (intervalMs < 0 || hasRateChanged) {
                return restartRateEstimate(timestampMs, sampleCount);
            }
            if (isResized) return false;

            if (!isAfterGap) {
                intervalSumMs += intervalMs;
                intervalCount += 1;
            }
            previousTimestampMs = timestampMs;
            sensorTimeMs += intervalMs;
            const samplePeriodMs = intervalSumMs / intervalCount / sampleCount;
            const lastSampleTimeMs = sensorTimeMs + (sampleCount - 1) * samplePeriodMs;
            offsetMs = Math.min(
                offsetMs + MAX_CLOCK_DRIFT * intervalMs,
                receivedTimeMs - lastSampleTimeMs,
            );

            const missingPacketCount = isAfterGap ? Math.round(intervalRatio) - 1 : 0;
            timing.startTimeMs = sensorTimeMs + offsetMs;
            timing.samplePeriodMs = samplePeriodMs;
            timing.sampleCount = sampleCount;
            timing.missingSampleCount = isFirstInterval ? null : missingPacketCount * sampleCount;
            return true;
        },
    };
}
