import type { Limb, StrideEvent } from '@/metrics/types';

import { LimbSignal } from './limb-signal';
import type { MotionBlock } from './motion-block';
import { findStance, getStanceMargin } from './stance';
import { measureLoad } from './stance-load';
import { MIN_STRIDE_PERIOD_MS } from './stride-rate';

interface StrideDetector {
    addBlock(block: MotionBlock): void;
}

/** A forward swing exceeds this rate throughout, and covers at least this angle. */
const MIN_SWING_RATE_DEG_PER_S = 50;
const MIN_SWING_ANGLE_DEG = 15;
/** A longer time between two forward swings is standing. */
const MAX_SWING_INTERVAL_MS = 1400;
/** A slower rate cannot resolve a contact. */
const MAX_SAMPLE_PERIOD_MS = 25;

/**
 * Detects the strides of one limb. A stance is reported early in the swing that follows it, and
 * only when no sample is missing between that swing and the preceding one.
 */
export function createStrideDetector(
    limb: Limb,
    onStride: (stride: StrideEvent) => void,
): StrideDetector {
    const signal = new LimbSignal();
    /** The index after the last sample of the latest complete swing. */
    let swingEndIndex = -Infinity;
    /** The current run of forward rotation, which is a swing once it covers enough of an angle. */
    let runStartIndex = 0;
    let runRateSum = 0;
    let isStancePending = false;
    let previousTimeMs = -Infinity;

    function reportStance(block: MotionBlock): void {
        const { samplePeriodMs } = block;
        const isContinuous = swingEndIndex - 2 * getStanceMargin(signal) >= signal.startIndex;
        const intervalMs = (runStartIndex - swingEndIndex) * samplePeriodMs;
        if (!signal.isCalibrated || !isContinuous || intervalMs > MAX_SWING_INTERVAL_MS) return;
        const stance = findStance(signal, swingEndIndex, runStartIndex);
        if (stance === null) return;

        const blockIndex = signal.endIndex - block.sampleCount;
        const timeMs = block.startTimeMs + (stance.hoofOnIndex - blockIndex) * samplePeriodMs;
        if (timeMs - previousTimeMs < MIN_STRIDE_PERIOD_MS) return;
        previousTimeMs = timeMs;
        const contactMs = (stance.hoofOffIndex - stance.hoofOnIndex) * samplePeriodMs;
        const load = measureLoad(signal, stance, block.accelerationRangeG);
        onStride({
            timeMs: Math.round(timeMs),
            limb,
            contactMs: Math.round(10 * contactMs) / 10,
            peakLoadG: load.peakLoadG,
            loadCurve: load.loadCurve,
            isSaturated: load.isSaturated,
        });
    }

    return {
        addBlock(block) {
            signal.append(block);
            if (block.samplePeriodMs > MAX_SAMPLE_PERIOD_MS) return;
            const { rate, endIndex, mask } = signal;
            const minRateSum = (1000 * MIN_SWING_ANGLE_DEG) / block.samplePeriodMs;
            const margin = getStanceMargin(signal);
            for (let index = endIndex - block.sampleCount; index < endIndex; index++) {
                const value = rate[index & mask];
                if (value < MIN_SWING_RATE_DEG_PER_S) {
                    if (runRateSum >= minRateSum) {
                        swingEndIndex = index;
                        isStancePending = true;
                    }
                    runStartIndex = index + 1;
                    runRateSum = 0;
                    continue;
                }
                runRateSum += value;
                if (
                    isStancePending &&
                    runRateSum >= minRateSum &&
                    index >= runStartIndex + margin
                ) {
                    isStancePending = false;
                    reportStance(block);
                }
            }
        },
    };
}
