import { GpsReceiver } from '@dev/simulator/gps-receiver';
import { createRandom } from '@dev/simulator/random';

import { findNearest } from '@/metrics/time-series';
import type { LocationSample } from '@/metrics/types';

import type { RacePoint, Runner } from './race-file';

/** A fix needs a row of the race this close to it; a longer hole in the feed stays a GPS gap. */
const ROW_TOLERANCE_MS = 250;

/** The fixes that a phone would have recorded on `runner`: 1 Hz, with the simulator's GPS noise. */
export function simulatePhoneFixes({ points }: Runner, seed: number): LocationSample[] {
    const getPoint = (timeMs: number): RacePoint =>
        findNearest(points, timeMs, Infinity) ?? points[0];
    const receiver = new GpsReceiver(
        { getPosition: getPoint, getState: getPoint },
        createRandom(seed),
    );
    return receiver
        .readUntil(points[points.length - 1].timeMs)
        .filter(({ timeMs }) => findNearest(points, timeMs, ROW_TOLERANCE_MS) !== null);
}
