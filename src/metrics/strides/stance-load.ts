import type { StrideEvent } from '@/metrics/types';

import { SIGNAL_CAPACITY, type LimbSignal } from './limb-signal';
import type { Stance } from './stance';

const GRAVITY_MS2 = 9.80665;
const CURVE_POINT_COUNT = 16;
/** The low-pass filter is a moving average over this fraction of stance on each side. */
const FILTER_RADIUS_FRACTION = 0.1;
/** The peak is taken from these points, which follow the ringing of the hoof impact. */
const FIRST_PEAK_POINT = 5;
const LAST_PEAK_POINT = 12;
/** An axis at this fraction of the range has clipped: calibration moves the limit by a few percent. */
const CLIPPING_FRACTION = 0.95;

/** Running sums of the stance's acceleration, so that each average takes one subtraction. */
const sumsX = new Float64Array(SIGNAL_CAPACITY);
const sumsY = new Float64Array(SIGNAL_CAPACITY);
const sumsZ = new Float64Array(SIGNAL_CAPACITY);

function accumulateAcceleration(signal: LimbSignal, startIndex: number, sampleCount: number): void {
    const { accelerationX, accelerationY, accelerationZ, mask } = signal;
    for (let offset = 0; offset < sampleCount; offset++) {
        const position = (startIndex + offset) & mask;
        sumsX[offset + 1] = sumsX[offset] + accelerationX[position];
        sumsY[offset + 1] = sumsY[offset] + accelerationY[position];
        sumsZ[offset + 1] = sumsZ[offset] + accelerationZ[position];
    }
}

function hasClipped(
    { accelerationX, accelerationY, accelerationZ, mask }: LimbSignal,
    startIndex: number,
    endIndex: number,
    rangeG: number,
): boolean {
    const squaredLimit = (CLIPPING_FRACTION * rangeG * GRAVITY_MS2) ** 2;
    for (let index = startIndex; index < endIndex; index++) {
        const x = accelerationX[index & mask];
        const y = accelerationY[index & mask];
        const z = accelerationZ[index & mask];
        if (x * x > squaredLimit || y * y > squaredLimit || z * z > squaredLimit) return true;
    }
    return false;
}

/** Measures the magnitude of the low-pass filtered acceleration over `stance`. */
export function measureLoad(
    signal: LimbSignal,
    { hoofOnIndex, hoofOffIndex }: Stance,
    accelerationRangeG: number,
): Pick<StrideEvent, 'peakLoadG' | 'loadCurve' | 'isSaturated'> {
    const startIndex = Math.ceil(hoofOnIndex);
    const sampleCount = Math.ceil(hoofOffIndex) - startIndex;
    const pointSpacing = (sampleCount - 1) / (CURVE_POINT_COUNT - 1);
    const radius = Math.max(0.5, FILTER_RADIUS_FRACTION * sampleCount);
    accumulateAcceleration(signal, startIndex, sampleCount);

    const loadsG: number[] = [];
    let peakLoadG = 0;
    for (let point = 0; point < CURVE_POINT_COUNT; point++) {
        const from = Math.max(0, Math.ceil(point * pointSpacing - radius));
        const to = Math.min(sampleCount, Math.floor(point * pointSpacing + radius) + 1);
        const x = sumsX[to] - sumsX[from];
        const y = sumsY[to] - sumsY[from];
        const z = sumsZ[to] - sumsZ[from];
        const loadG = Math.sqrt(x * x + y * y + z * z) / (to - from) / GRAVITY_MS2;
        loadsG.push(loadG);
        if (point >= FIRST_PEAK_POINT && point <= LAST_PEAK_POINT && loadG > peakLoadG) {
            peakLoadG = loadG;
        }
    }

    return {
        peakLoadG: Math.round(100 * peakLoadG) / 100,
        loadCurve: loadsG.map((loadG) =>
            loadG < peakLoadG ? Math.round((100 * loadG) / peakLoadG) : 100,
        ),
        isSaturated: hasClipped(
            signal,
            startIndex + Math.ceil(FIRST_PEAK_POINT * pointSpacing - radius),
            startIndex + Math.floor(LAST_PEAK_POINT * pointSpacing + radius) + 1,
            accelerationRangeG,
        ),
    };
}
