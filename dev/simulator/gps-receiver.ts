import { applyOffset } from '@/metrics/geo';
import type { Coordinate, LocationSample } from '@/metrics/types';

import type { Random } from './random';

const FIX_PERIOD_MS = 1000;
const DRIFT_TIME_CONSTANT_MS = 20_000;
const DRIFT_RETENTION = Math.exp(-FIX_PERIOD_MS / DRIFT_TIME_CONSTANT_MS);
const NOISE = {
    good: { driftM: 3, whiteM: 1, speedMs: 0.3, accuracyM: 4 },
    poor: { driftM: 12, whiteM: 4, speedMs: 1, accuracyM: 18 },
};

export type GpsSignal = 'good' | 'poor' | 'lost';

/** What the receiver travels with: a simulated horse, or a real runner's trace. */
interface Carrier {
    getPosition(timeMs: number): Coordinate;
    getState(timeMs: number): { speedMs: number };
}

/** A phone's receiver: one fix a second, with drift, white noise and noisy Doppler speed. */
export class GpsReceiver {
    signal: GpsSignal = 'good';
    private nextTimeMs: number;
    /** In standard deviations. */
    private drift: { east: number; north: number };

    constructor(
        private readonly carrier: Carrier,
        private readonly random: Random,
        startTimeMs = 0,
    ) {
        this.nextTimeMs = Math.ceil(startTimeMs / FIX_PERIOD_MS) * FIX_PERIOD_MS;
        this.drift = { east: random.drawNormal(0, 1), north: random.drawNormal(0, 1) };
    }

    /** Returns the fixes that were taken by `timeMs` and were not returned before. */
    readUntil(timeMs: number): LocationSample[] {
        const fixes: LocationSample[] = [];
        for (; this.nextTimeMs <= timeMs; this.nextTimeMs += FIX_PERIOD_MS) {
            if (this.signal !== 'lost') fixes.push(this.measure(this.nextTimeMs, this.signal));
        }
        return fixes;
    }

    private measure(timeMs: number, signal: keyof typeof NOISE): LocationSample {
        const { random } = this;
        const noise = NOISE[signal];
        const innovation = Math.sqrt(1 - DRIFT_RETENTION ** 2);
        this.drift = {
            east: random.drawNormal(this.drift.east * DRIFT_RETENTION, innovation),
            north: random.drawNormal(this.drift.north * DRIFT_RETENTION, innovation),
        };
        const { lat, lon } = applyOffset(this.carrier.getPosition(timeMs), {
            eastM: random.drawNormal(this.drift.east * noise.driftM, noise.whiteM),
            northM: random.drawNormal(this.drift.north * noise.driftM, noise.whiteM),
        });
        return {
            timeMs,
            lat,
            lon,
            speedMs: Math.max(
                0,
                random.drawNormal(this.carrier.getState(timeMs).speedMs, noise.speedMs),
            ),
            accuracyM: noise.accuracyM * random.drawUniform(0.8, 1.3),
        };
    }
}
