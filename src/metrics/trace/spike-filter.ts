import { median } from 'simple-statistics';

import type { Coordinate } from '../types';

/** One wrong position changes two steps, so the median needs five. */
const WINDOW_SIZE = 5;
const WINDOW_RADIUS = (WINDOW_SIZE - 1) / 2;
/** The median of fewer steps does not identify a spike. */
const MIN_WINDOW_SIZE = 3;
/** A step that differs by less from the speeds around it is never a spike. */
const MIN_SPIKE_MS = 4;

/** The travel from the preceding fix to a position. */
export interface Step extends Coordinate {
    timeMs: number;
    speedMs: number;
    /** `verified` when Doppler speed and positions agree; `gap` when the path was not observed. */
    kind: 'verified' | 'unverified' | 'gap';
}

export interface SpikeFilter {
    addStep(step: Step): void;
    /** Emits the held steps. */
    flush(): void;
}

/**
 * Replaces the speed of a spike with the median of the steps around it (a Hampel filter), so that
 * a wrong position within reach sets no top speed or best. A step that is verified or continues the
 * preceding speed is emitted at once; any other is held until its window is complete.
 *
 * @param getSpeedNoiseMs Returns the bound of ordinary noise, which is not a spike.
 */
export function createSpikeFilter(
    getSpeedNoiseMs: () => number,
    onStep: (step: Step) => void,
): SpikeFilter {
    const heldSteps: Step[] = [];
    /** The speeds of the latest emitted steps since the last gap. */
    let emittedSpeedsMs: number[] = [];

    function isPlausible({ kind, speedMs }: Step): boolean {
        const previousMs = emittedSpeedsMs.at(-1) ?? Infinity;
        return kind === 'verified' || Math.abs(speedMs - previousMs) <= MIN_SPIKE_MS;
    }

    function isWindowComplete(): boolean {
        const stepCount = emittedSpeedsMs.length + heldSteps.length;
        return heldSteps.length > WINDOW_RADIUS && stepCount >= WINDOW_SIZE;
    }

    function getFilteredSpeedMs(step: Step): number {
        if (isPlausible(step)) {
            return step.speedMs;
        }
        const heldSpeedsMs = heldSteps.map(({ speedMs }) => speedMs);
        const window = [...emittedSpeedsMs, ...heldSpeedsMs].slice(-WINDOW_SIZE);
        const medianMs = window.length >= MIN_WINDOW_SIZE ? median(window) : step.speedMs;
        const isCentered =
            emittedSpeedsMs.length >= WINDOW_RADIUS && heldSteps.length > WINDOW_RADIUS;
        // A slow step at either end of the trace is the horse moving off or halting.
        if (!isCentered && step.speedMs < medianMs) {
            return step.speedMs;
        }
        // Noise cancels over the steps of a moving horse, but only adds to those of a standing one.
        const toleranceMs = Math.max(MIN_SPIKE_MS, medianMs > 0 ? getSpeedNoiseMs() : 0);
        return Math.abs(step.speedMs - medianMs) > toleranceMs ? medianMs : step.speedMs;
    }

    function emitOldestStep(): void {
        const step = heldSteps[0];
        step.speedMs = getFilteredSpeedMs(step);
        heldSteps.shift();
        emittedSpeedsMs.push(step.speedMs);
        if (emittedSpeedsMs.length > WINDOW_SIZE) {
            emittedSpeedsMs.shift();
        }
        onStep(step);
    }

    function flush(): void {
        while (heldSteps.length > 0) {
            emitOldestStep();
        }
    }

    return {
        addStep(step) {
            if (step.kind === 'gap') {
                flush();
                emittedSpeedsMs = [];
                onStep(step);
                return;
            }
            heldSteps.push(step);
            while (heldSteps.length > 0 && (isPlausible(heldSteps[0]) || isWindowComplete())) {
                emitOldestStep();
            }
        },
        flush,
    };
}
