import type { HorseProfile } from './horse-profile';
import { interpolateCurve, type Curve } from './interpolate';
import type { Random } from './random';

/** Steady-state heart rate above rest, over speed in m/s, before the limit of `maxHr`. */
// prettier-ignore
const DEMAND_BPM: Curve = [[0, 0], [1.5, 40], [3.6, 78], [6.5, 112], [13.7, 167], [17, 200]];
/** The share of demand above a walk that builds and decays slowly, like an oxygen debt. */
const SLOW_SHARE = 0.26;
const WALK_DEMAND_BPM = 40;
const TIME_CONSTANTS_S = { fastRise: 8, fastDecay: 40, slowRise: 20, slowDecay: 240 };
/** Second-degree AV block, which is normal in a fit horse at rest. */
const DROPPED_BEAT_PROBABILITY = 0.012;
const DROPPED_BEAT_MAX_BPM = 45;

export interface Beat {
    timeMs: number;
    intervalMs: number;
}

/** Two-component heart rate kinetics, and the beats that follow from them. */
export class Heart {
    readonly beats: Beat[] = [];
    private fastBpm = 0;
    private slowBpm = 0;
    private lastBeatTimeMs = 0;

    constructor(
        private readonly profile: HorseProfile,
        private readonly random: Random,
    ) {}

    get bpm(): number {
        return Math.min(this.profile.maxHr, this.profile.restingHr + this.fastBpm + this.slowBpm);
    }

    /** Advances by `stepS` seconds at `speedMs`, ending at `timeMs`. */
    step(timeMs: number, stepS: number, speedMs: number): void {
        const { fitnessFactor } = this.profile;
        const { fastRise, fastDecay, slowRise, slowDecay } = TIME_CONSTANTS_S;
        const demandBpm = interpolateCurve(DEMAND_BPM, speedMs) / fitnessFactor;
        const slowTargetBpm = SLOW_SHARE * Math.max(0, demandBpm - WALK_DEMAND_BPM);
        const fastError = demandBpm - slowTargetBpm - this.fastBpm;
        const slowError = slowTargetBpm - this.slowBpm;
        const recoveryFactor = fitnessFactor ** 4;
        this.fastBpm +=
            (fastError * stepS) / (fastError > 0 ? fastRise : fastDecay / recoveryFactor);
        this.slowBpm +=
            (slowError * stepS) / (slowError > 0 ? slowRise : slowDecay / recoveryFactor);

        while (this.lastBeatTimeMs < timeMs) {
            const intervalMs = this.drawInterval();
            this.lastBeatTimeMs += intervalMs;
            this.beats.push({ timeMs: this.lastBeatTimeMs, intervalMs });
        }
    }

    private drawInterval(): number {
        const { bpm, profile, random } = this;
        // Independent intervals with standard deviation s have an RMSSD of s * sqrt(2).
        const deviationMs = (profile.restingRmssdMs / Math.SQRT2) * (profile.restingHr / bpm) ** 2;
        const intervalMs = random.drawNormal(60_000 / bpm, deviationMs);
        const isDropped =
            bpm < DROPPED_BEAT_MAX_BPM && random.drawBoolean(DROPPED_BEAT_PROBABILITY);
        return isDropped ? 2 * intervalMs : intervalMs;
    }
}
