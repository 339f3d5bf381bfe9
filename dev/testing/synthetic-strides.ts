import times from 'lodash/times';

import { LIMBS, type Limb, type StrideEvent } from '@/metrics/types';

const GAITS = {
    walk: { periodMs: 1250, contactMs: 810, phases: { LF: 0.25, RF: 0.75, LH: 0, RH: 0.5 } },
    trot: { periodMs: 750, contactMs: 350, phases: { LF: 0, RF: 0.5, LH: 0.5, RH: 0 } },
    canter: { periodMs: 550, contactMs: 240, phases: { LF: 0.5, RF: 0.25, LH: 0.22, RH: 0 } },
    gallop: { periodMs: 400, contactMs: 80, phases: { LF: 0.5, RF: 0.33, LH: 0.16, RH: 0 } },
};

interface StrideOptions {
    startTimeMs?: number;
    limbs?: readonly Limb[];
    overrides?: Partial<Record<Limb, Partial<StrideEvent>>>;
}

/** Creates perfectly regular strides for tests, on the left lead and with a load of 4 g. */
export function createStrides(
    gait: keyof typeof GAITS,
    strideCount: number,
    { startTimeMs = 0, limbs = LIMBS, overrides = {} }: StrideOptions = {},
): StrideEvent[] {
    const { periodMs, contactMs, phases } = GAITS[gait];
    return times(strideCount).flatMap((index) =>
        limbs.map((limb) => ({
            timeMs: Math.round(startTimeMs + (index + phases[limb]) * periodMs),
            limb,
            contactMs,
            peakLoadG: 4,
            loadCurve: times(16, (point) => Math.round(100 * Math.sin((Math.PI * point) / 16))),
            isSaturated: false,
            ...overrides[limb],
        })),
    );
}
