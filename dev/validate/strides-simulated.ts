import { mean, median } from 'simple-statistics';

import { createStrideRateLookup, getSymmetryFlag } from '@/metrics/strides';
import { LIMB_PAIRS, PAIR_LIMBS } from '@/metrics/strides/limbs';
import { LIMBS, type Limb, type LimbPair, type StrideEvent } from '@/metrics/types';
import { simulateSession, type Asymmetry, type Footfall, type Workout } from '@dev/simulator';
import { createRandom } from '@dev/simulator/random';

import type { Check } from './check';
import { assessSimulatedSymmetry, detectStrides } from './strides-pipeline';

/** Tuning and unit tests use seeds below 10,000. */
const FIRST_SEED = 500_000;
const HORSE_COUNT = 200;
const SAMPLE_RATES_HZ = [208, 104];
const ASYMMETRY_PERCENT = 20;
/** Until then the limbs shift into the gait's pattern, and so depart from its true stride rate. */
const GAIT_SETTLED_TIME_MS = 8000;
const MIN_GALLOP_SPEED_MS = 11;

const MAX_RATE_ERROR_PERCENT = 1;
const MAX_CONTACT_ERROR_POINTS = 3;
const MAX_FALSE_FLAG_PERCENT = 2;
const MIN_DETECTION_PERCENT = 95;

type Basis = 'trot' | 'gallop';

interface Trial {
    isSound: boolean;
    rateErrorPercent: number;
    contactErrorPoints: number;
    isFlagged: boolean;
    isAffectedLimbNamed: boolean;
}

/** Only the forelimbs are compared at gallop, so only they wear sensors in its trials. */
const ASSESSED_PAIRS: Record<Basis, readonly LimbPair[]> = { trot: LIMB_PAIRS, gallop: ['fore'] };

function drawWorkout(basis: Basis, seed: number): Workout {
    const random = createRandom(seed);
    return basis === 'trot'
        ? [{ speedMs: random.drawUniform(3, 4.6), durationS: 40 }]
        : [{ speedMs: random.drawUniform(13, 17.5), distanceM: 1000 }];
}

/** Alternates contact and load over the assessed limbs. Load can saturate at gallop. */
function selectAsymmetry(basis: Basis, index: number): Asymmetry {
    const limbCount = 2 * ASSESSED_PAIRS[basis].length;
    const isLoad = basis === 'trot' && Math.floor(index / limbCount) % 2 === 0;
    return {
        limb: LIMBS[index % limbCount],
        measure: isLoad ? 'load' : 'contact',
        percent: ASYMMETRY_PERCENT,
    };
}

function getDifferencePercent(left: number, right: number): number {
    return (200 * (left - right)) / (left + right);
}

function getRateErrorPercent(strides: StrideEvent[], footfalls: Footfall[]): number {
    const getStrideRateHz = createStrideRateLookup(strides);
    const ratios = footfalls.flatMap(({ timeMs, strideRateHz }) => {
        const measuredHz = getStrideRateHz(timeMs);
        return measuredHz === null || timeMs < GAIT_SETTLED_TIME_MS
            ? []
            : [measuredHz / strideRateHz];
    });
    return ratios.length === 0 ? Infinity : 100 * Math.abs(mean(ratios) - 1);
}

async function runTrial(
    basis: Basis,
    sampleRateHz: number,
    seed: number,
    asymmetry: Asymmetry | null,
): Promise<Trial> {
    const pairs = ASSESSED_PAIRS[basis];
    const session = simulateSession({
        seed,
        workout: drawWorkout(basis, seed),
        profile: { asymmetry },
        motion: { sampleRateHz, limbs: pairs.flatMap((pair) => Object.values(PAIR_LIMBS[pair])) },
    });
    const strides = await detectStrides(session);
    const assessment = assessSimulatedSymmetry(session, strides);

    const getTrueFootfalls = (limb: Limb): Footfall[] =>
        session.truth.footfalls[limb].filter(({ gait, speedMs }) =>
            basis === 'trot' ? gait === 'trot' : speedMs > MIN_GALLOP_SPEED_MS,
        );
    const getTrueContactMs = (limb: Limb): number =>
        median(getTrueFootfalls(limb).map((footfall) => footfall.contactMs));
    const getContactErrorPoints = (pair: LimbPair): number => {
        const measured = assessment?.comparisons.find(
            (comparison) => comparison.pair === pair && comparison.measure === 'contact',
        );
        if (!measured) return Infinity;
        const { left, right } = PAIR_LIMBS[pair];
        return Math.abs(
            getDifferencePercent(measured.left, measured.right) -
                getDifferencePercent(getTrueContactMs(left), getTrueContactMs(right)),
        );
    };

    return {
        isSound: asymmetry === null,
        rateErrorPercent: getRateErrorPercent(strides, getTrueFootfalls('LF')),
        contactErrorPoints: Math.max(...pairs.map(getContactErrorPoints)),
        isFlagged: getSymmetryFlag([assessment?.indexPercent ?? null]) !== null,
        isAffectedLimbNamed: assessment?.affectedLimb === asymmetry?.limb,
    };
}

function getPercent(trials: Trial[], isCounted: (trial: Trial) => boolean): number {
    return (100 * trials.filter(isCounted).length) / trials.length;
}

function summarizeTrials(label: string, trials: Trial[]): Check[] {
    const rateError = Math.max(...trials.map((trial) => trial.rateErrorPercent));
    const contactError = Math.max(...trials.map((trial) => trial.contactErrorPoints));
    const falseFlagPercent = getPercent(
        trials.filter((trial) => trial.isSound),
        (trial) => trial.isFlagged,
    );
    const detectionPercent = getPercent(
        trials.filter((trial) => !trial.isSound),
        (trial) => trial.isFlagged && trial.isAffectedLimbNamed,
    );
    return [
        {
            name: `${label}: stride rate error, worst horse`,
            measured: `${rateError.toFixed(2)}%`,
            target: `at most ${MAX_RATE_ERROR_PERCENT}%`,
            isPassed: rateError <= MAX_RATE_ERROR_PERCENT,
        },
        {
            name: `${label}: left-right contact error, worst horse`,
            measured: `${contactError.toFixed(1)} points`,
            target: `at most ${MAX_CONTACT_ERROR_POINTS} points`,
            isPassed: contactError <= MAX_CONTACT_ERROR_POINTS,
        },
        {
            name: `${label}: sound horses flagged`,
            measured: `${falseFlagPercent.toFixed(1)}%`,
            target: `at most ${MAX_FALSE_FLAG_PERCENT}%`,
            isPassed: falseFlagPercent <= MAX_FALSE_FLAG_PERCENT,
        },
        {
            name: `${label}: ${ASYMMETRY_PERCENT}% asymmetry flagged on its limb`,
            measured: `${detectionPercent.toFixed(1)}%`,
            target: `at least ${MIN_DETECTION_PERCENT}%`,
            isPassed: detectionPercent >= MIN_DETECTION_PERCENT,
        },
    ];
}

/** Runs each horse at trot and at gallop: sound at one rate, and asymmetric at the other. */
export async function validateSimulatedStrides(
    horseCount = HORSE_COUNT,
    firstSeed = FIRST_SEED,
): Promise<Check[]> {
    const checks: Check[] = [];
    for (const basis of ['trot', 'gallop'] as const) {
        for (const [rateIndex, sampleRateHz] of SAMPLE_RATES_HZ.entries()) {
            const trials: Trial[] = [];
            for (let seed = firstSeed; seed < firstSeed + horseCount; seed++) {
                const isSound = (seed + rateIndex) % 2 === 0;
                const asymmetry = isSound ? null : selectAsymmetry(basis, Math.floor(seed / 2));
                trials.push(await runTrial(basis, sampleRateHz, seed, asymmetry));
            }
            checks.push(...summarizeTrials(`Simulated ${basis} at ${sampleRateHz} Hz`, trials));
        }
    }
    return checks;
}
