import type { Sample } from '@/metrics/types';
import type { SessionTrace } from '@/screens/shared/use-session-trace';

import { mapPair, type Pair } from './comparison';

type OverlaidTrace = Pick<SessionTrace, 'samples' | 'range' | 'fastestEffort'>;

export interface OverlaySample extends Pick<Sample, 'speedMs' | 'hr'> {
    x: number;
}

export interface Overlay {
    /** `distance`: x is metres from the finish, at most 0. `time`: x is milliseconds from Start. */
    axis: 'distance' | 'time';
    curves: Pair<OverlaySample[]>;
}

/** A sample in a GPS gap has no distance. It keeps the preceding x, so that the curve breaks there. */
function alignAtFinish({ samples, fastestEffort }: OverlaidTrace): OverlaySample[] | null {
    if (fastestEffort === null) return null;
    const { startTimeMs, finishTimeMs, startDistanceM, distanceM } = fastestEffort;
    let x = -distanceM;
    return samples
        .filter(({ timeMs }) => timeMs >= startTimeMs && timeMs <= finishTimeMs)
        .map((sample) => {
            if (sample.distanceM === null) return { x, speedMs: null, hr: null };
            x = Math.min(0, sample.distanceM - startDistanceM - distanceM);
            return { x, speedMs: sample.speedMs, hr: sample.hr };
        });
}

function alignAtStart({ samples, range }: OverlaidTrace): OverlaySample[] {
    return samples.map(({ timeMs, speedMs, hr }) => ({
        x: timeMs - range.startTimeMs,
        speedMs,
        hr,
    }));
}

/** Aligns the fastest efforts at their finish, or the whole sessions when either has no effort. */
export function buildOverlay(traces: Pair<OverlaidTrace>): Overlay {
    const [first, second] = mapPair(traces, alignAtFinish);
    return first && second
        ? { axis: 'distance', curves: [first, second] }
        : { axis: 'time', curves: mapPair(traces, alignAtStart) };
}
