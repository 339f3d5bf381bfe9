/**
 * Kinematics of one cannon bone, on which the fetlock guard sits.
 *
 * In stance the limb vaults over the planted hoof, so it retracts at roughly speed / limb length.
 * After toe-off it folds back, swings forward past its landing angle, and is already retracting
 * when the hoof lands. Impact completes the change of rate abruptly and makes the limb ring.
 * The bone's frame is x forward, y to the left and z along the bone, upward.
 */
import sortedIndexBy from 'lodash/sortedIndexBy';

import type { Limb } from '@/metrics/types';

import type { Footfall } from './footfalls';
import type { Horse } from './horse';

const { asin, cos, exp, min, sin, PI } = Math;

const GRAVITY_MS2 = 9.80665;
const RADIANS_PER_DEGREE = PI / 180;
/** A longer interval between two stance phases is standing, not a swing. */
const MAX_SWING_MS = 900;
/** Duration of the first swing from standing, and of the step that squares up after the last. */
const STANDING_STEP_MS = 400;
/** The share of the stance sweep that lies ahead of the vertical. */
const PROTRACTION_SHARE = 0.45;
/** The stance rate dips while the fetlock sinks, and rises through breakover. */
const STANCE_RATE_MODULATION = 0.18;
/** The tendons' recoil raises the retraction rate at toe-off by this ratio. */
const TOE_OFF_RATE_RATIO = 1.45;
const PEAK_FLEXION_PHASE = 0.3;
const PEAK_PROTRACTION_PHASE = 0.86;
const SENSOR_HEIGHT_M = 0.06;
const HOOF_LIFT_M = 0.18;
/** The share of the stride length that the fetlock covers while accelerating and braking. */
const SWING_TRAVEL_SHARE = 0.65;
const IMPACT = { frequencyHz: 70, decayS: 0.007, ringingDecayS: 0.012, ringingDegPerSPerG: 5 };

/** Specific force in m/s² and angular velocity in deg/s, each as x, y, z. */
export type LimbMotion = [number, number, number, number, number, number];

interface Pose {
    timeMs: number;
    /** From the vertical; positive when protracted. */
    angleDeg: number;
    rateDegPerS: number;
}

export class LimbModel {
    private readonly motion: LimbMotion = [0, 0, 0, 0, 0, 0];
    private readonly footfalls: readonly Footfall[];
    private nextIndex: number;

    constructor(
        private readonly horse: Horse,
        private readonly limb: Limb,
        startTimeMs: number,
    ) {
        horse.advanceTo(startTimeMs);
        this.footfalls = horse.footfalls[limb];
        this.nextIndex = sortedIndexBy<{ timeMs: number }>(
            this.footfalls,
            { timeMs: startTimeMs },
            'timeMs',
        );
    }

    /** `timeMs` must not decrease between calls. The next call overwrites the returned array. */
    sampleMotion(timeMs: number): LimbMotion {
        this.horse.advanceTo(timeMs);
        while (this.footfalls[this.nextIndex]?.timeMs <= timeMs) this.nextIndex += 1;
        const previous: Footfall | undefined = this.footfalls[this.nextIndex - 1];
        const next: Footfall | undefined = this.footfalls[this.nextIndex];
        const toeOffTimeMs = previous ? previous.timeMs + previous.contactMs : -Infinity;

        this.motion.fill(0);
        if (previous && timeMs < toeOffTimeMs) {
            this.addStance(previous, timeMs);
        } else if (previous && next && next.timeMs - toeOffTimeMs <= MAX_SWING_MS) {
            this.addSwing(this.getToeOffPose(previous), next, timeMs);
        } else if (next && timeMs >= next.timeMs - STANDING_STEP_MS) {
            this.addSwing(getStandingPose(next.timeMs - STANDING_STEP_MS), next, timeMs);
        } else if (previous && timeMs < toeOffTimeMs + STANDING_STEP_MS) {
            const standingPose = getStandingPose(toeOffTimeMs + STANDING_STEP_MS);
            this.addPose(interpolatePose(this.getToeOffPose(previous), standingPose, timeMs), 0, 0);
        } else {
            this.addPose(getStandingPose(timeMs), 0, 0);
        }
        return this.motion;
    }

    private getSweepDeg({ speedMs, contactMs }: Footfall): number {
        const contactLengthM = (speedMs * contactMs) / 1000;
        const halfSweep = asin(min(0.7, contactLengthM / (2 * this.horse.profile.limbLengthM)));
        return (2 * halfSweep) / RADIANS_PER_DEGREE;
    }

    private getStancePose(footfall: Footfall, phase: number): Pose {
        const sweepDeg = this.getSweepDeg(footfall);
        const progress = phase + (STANCE_RATE_MODULATION * sin(2 * PI * phase)) / (2 * PI);
        const relativeRate = 1 + STANCE_RATE_MODULATION * cos(2 * PI * phase);
        return {
            timeMs: footfall.timeMs + phase * footfall.contactMs,
            angleDeg: sweepDeg * (PROTRACTION_SHARE - progress),
            rateDegPerS: (-1000 * sweepDeg * relativeRate) / footfall.contactMs,
        };
    }

    private getToeOffPose(footfall: Footfall): Pose {
        const pose = this.getStancePose(footfall, 1);
        pose.rateDegPerS *= TOE_OFF_RATE_RATIO;
        return pose;
    }

    private addStance(footfall: Footfall, timeMs: number): void {
        const { motion } = this;
        const { offAxisFactor, ringingHz } = this.horse.profile.limbs[this.limb];
        const elapsedS = (timeMs - footfall.timeMs) / 1000;
        const phase = (timeMs - footfall.timeMs) / footfall.contactMs;
        const pose = this.getStancePose(footfall, phase);
        this.addPose(pose, 0, 0);

        // Loading is a half sine along the bone; braking, then propulsion, acts across it.
        const loadMs2 = (footfall.peakLoadG - 1) * GRAVITY_MS2;
        motion[0] -= 0.12 * loadMs2 * sin(2 * PI * phase);
        motion[1] += 0.05 * loadMs2 * offAxisFactor * sin(PI * phase);
        motion[2] += loadMs2 * sin(PI * phase);
        motion[3] += 0.06 * pose.rateDegPerS * offAxisFactor * sin(2 * PI * phase);
        motion[5] += 0.08 * pose.rateDegPerS * offAxisFactor * sin(PI * phase);

        const shockMs2 =
            footfall.impactG *
            GRAVITY_MS2 *
            exp(-elapsedS / IMPACT.decayS) *
            sin(2 * PI * IMPACT.frequencyHz * elapsedS);
        motion[0] -= 0.5 * shockMs2;
        motion[1] += 0.2 * shockMs2 * offAxisFactor;
        motion[2] += shockMs2;

        const ringingDegPerS =
            footfall.impactG *
            IMPACT.ringingDegPerSPerG *
            exp(-elapsedS / IMPACT.ringingDecayS) *
            sin(2 * PI * ringingHz * elapsedS);
        motion[3] += 0.4 * ringingDegPerS * offAxisFactor;
        motion[4] += ringingDegPerS;
        motion[5] += 0.3 * ringingDegPerS * offAxisFactor;
    }

    private addSwing(toeOff: Pose, landing: Footfall, timeMs: number): void {
        const { profile } = this.horse;
        const touchdown = this.getStancePose(landing, 0);
        touchdown.rateDegPerS *= profile.touchdownRateRatio;
        const swingMs = touchdown.timeMs - toeOff.timeMs;
        const phase = (timeMs - toeOff.timeMs) / swingMs;
        const retractionS = ((1 - PEAK_PROTRACTION_PHASE) * swingMs) / 1000;
        const flexed: Pose = {
            timeMs: toeOff.timeMs + PEAK_FLEXION_PHASE * swingMs,
            angleDeg: toeOff.angleDeg - landing.swingFlexionDeg,
            rateDegPerS: 0,
        };
        const protracted: Pose = {
            timeMs: toeOff.timeMs + PEAK_PROTRACTION_PHASE * swingMs,
            angleDeg: touchdown.angleDeg - 0.6 * touchdown.rateDegPerS * retractionS,
            rateDegPerS: 0,
        };
        const from = phase < PEAK_FLEXION_PHASE ? toeOff : flexed;
        const pose =
            phase < PEAK_PROTRACTION_PHASE
                ? interpolatePose(from, from === toeOff ? flexed : protracted, timeMs)
                : interpolatePose(protracted, touchdown, timeMs);

        // The fetlock travels forward on a cycloid, and rises by `liftM * sin^4`.
        const swingS = swingMs / 1000;
        const travelM = (SWING_TRAVEL_SHARE * landing.speedMs) / landing.strideRateHz;
        const liftM = HOOF_LIFT_M * min(1, landing.speedMs / 4);
        const arch = sin(PI * phase) ** 2;
        const forwardMs2 = (2 * PI * travelM * sin(2 * PI * phase)) / swingS ** 2;
        const upwardMs2 = liftM * (PI / swingS) ** 2 * arch * (12 - 16 * arch);
        this.addPose(pose, forwardMs2, upwardMs2);

        const deviation = profile.limbs[this.limb].offAxisFactor * arch;
        const swingRateDegPerS = (protracted.angleDeg - flexed.angleDeg) / swingS;
        this.motion[1] += 0.1 * forwardMs2 * deviation;
        this.motion[3] += 0.35 * swingRateDegPerS * deviation * sin(2 * PI * phase);
        this.motion[5] += 0.45 * swingRateDegPerS * deviation * sin(3 * PI * phase);
    }

    /** Adds the sagittal rotation, and gravity plus the fetlock's acceleration in the bone's frame. */
    private addPose(pose: Pose, forwardMs2: number, upwardMs2: number): void {
        const angle = pose.angleDeg * RADIANS_PER_DEGREE;
        const verticalMs2 = upwardMs2 + GRAVITY_MS2;
        const centripetalMs2 = SENSOR_HEIGHT_M * (pose.rateDegPerS * RADIANS_PER_DEGREE) ** 2;
        this.motion[0] += forwardMs2 * cos(angle) + verticalMs2 * sin(angle);
        this.motion[2] += verticalMs2 * cos(angle) - forwardMs2 * sin(angle) - centripetalMs2;
        this.motion[4] -= pose.rateDegPerS;
    }
}

function getStandingPose(timeMs: number): Pose {
    return { timeMs, angleDeg: 0, rateDegPerS: 0 };
}

/** Cubic Hermite interpolation. */
function interpolatePose(from: Pose, to: Pose, timeMs: number): Pose {
    const durationS = (to.timeMs - from.timeMs) / 1000;
    const elapsedS = (timeMs - from.timeMs) / 1000;
    const meanRate = (to.angleDeg - from.angleDeg) / durationS;
    const quadratic = (3 * meanRate - 2 * from.rateDegPerS - to.rateDegPerS) / durationS;
    const cubic = (from.rateDegPerS + to.rateDegPerS - 2 * meanRate) / durationS ** 2;
    return {
        timeMs,
        angleDeg:
            from.angleDeg +
            elapsedS * (from.rateDegPerS + elapsedS * (quadratic + elapsedS * cubic)),
        rateDegPerS: from.rateDegPerS + elapsedS * (2 * quadratic + 3 * elapsedS * cubic),
    };
}
