import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { scaleLinear } from 'd3-scale';
import { max, mean, median, quantile } from 'simple-statistics';

import { analyzeRecording } from '@/metrics/analyze-recording';
import { SECTIONAL_LENGTH_M } from '@/metrics/constants';

import { type Check, createObservation } from './check';
import { simulatePhoneFixes } from './phone-noise';
import { parseRaceFile, type Runner } from './race-file';

const SEEDS_PER_RUNNER = 30;
const MAX_SECTIONAL_ERROR_S = 0.2;
const MIN_ACCURATE_SECTIONAL_RATIO = 0.95;
const MAX_MEDIAN_FINISH_ERROR_M = 30;
const TOP_SPEED_WINDOW_MS = 3000;

/** The provider's figures. Distance is the integral of its speed, as its `P` is nominal. */
interface Reference {
    getDistanceM(timeMs: number): number;
    getTimeMs(distanceM: number): number;
    topSpeedMs: number;
    /** `null` for a runner that did not finish. */
    postDistanceM: number | null;
}

interface ReplayErrors {
    sectionalsS: number[];
    topSpeedMs: number | null;
    finishM: number | null;
}

function createReference({ points }: Runner): Reference {
    const timesMs = points.map(({ timeMs }) => timeMs);
    const distancesM = [0];
    for (let index = 1; index < points.length; index += 1) {
        const meanSpeedMs = (points[index - 1].speedMs + points[index].speedMs) / 2;
        const intervalS = (timesMs[index] - timesMs[index - 1]) / 1000;
        distancesM.push(distancesM[index - 1] + meanSpeedMs * intervalS);
    }
    const getDistanceM = scaleLinear(timesMs, distancesM).clamp(true);
    const windowDistancesM = timesMs.map(
        (timeMs) => getDistanceM(timeMs) - getDistanceM(timeMs - TOP_SPEED_WINDOW_MS),
    );
    const lastBeforePost = points.findIndex(
        (point, index) => point.remainingM > 0 && points[index + 1]?.remainingM <= 0,
    );
    return {
        getDistanceM,
        getTimeMs: scaleLinear(distancesM, timesMs),
        topSpeedMs: (max(windowDistancesM) * 1000) / TOP_SPEED_WINDOW_MS,
        postDistanceM:
            lastBeforePost < 0
                ? null
                : distancesM[lastBeforePost] + points[lastBeforePost].remainingM,
    };
}

function replayRunner(runner: Runner, reference: Reference, seed: number): ReplayErrors {
    const locations = simulatePhoneFixes(runner, seed);
    const stopTimeMs = runner.points[runner.points.length - 1].timeMs;
    const { metrics, breakdown } = analyzeRecording(
        { stopTimeMs, locations, heartRates: [], strides: [], dropouts: [] },
        { finishLine: null, trim: null },
    );
    const finishDistanceM = reference.getDistanceM(breakdown.efforts.at(-1)?.finishTimeMs ?? 0);
    const { postDistanceM } = reference;
    const sectionalsS = breakdown.sectionals
        .filter(({ distanceM }) => distanceM <= reference.getDistanceM(stopTimeMs))
        .map(({ distanceM, rawS }) => {
            const startTimeMs = reference.getTimeMs(distanceM - SECTIONAL_LENGTH_M.metric);
            return Math.abs(rawS - (reference.getTimeMs(distanceM) - startTimeMs) / 1000);
        });
    return {
        sectionalsS,
        topSpeedMs: metrics.topSpeedMs === null ? null : metrics.topSpeedMs - reference.topSpeedMs,
        finishM: postDistanceM === null ? null : Math.abs(finishDistanceM - postDistanceM),
    };
}

function checkSectionals(errorsS: number[]): Check[] {
    const accurateCount = errorsS.filter((errorS) => errorS <= MAX_SECTIONAL_ERROR_S).length;
    const accurateRatio = accurateCount / errorsS.length;
    return [
        {
            name: `Sectionals within ${MAX_SECTIONAL_ERROR_S} s`,
            measured: `${(accurateRatio * 100).toFixed(1)}% of ${errorsS.length}`,
            target: `>= ${MIN_ACCURATE_SECTIONAL_RATIO * 100}%`,
            isPassed: accurateRatio >= MIN_ACCURATE_SECTIONAL_RATIO,
        },
        createObservation(
            'Sectional error: mean, 95th percentile',
            `${mean(errorsS).toFixed(2)} s, ${quantile(errorsS, 0.95).toFixed(2)} s`,
        ),
    ];
}

function checkFinishes(errorsM: number[]): Check {
    if (errorsM.length === 0) {
        return createObservation('Finish', 'no runner reached the post');
    }
    return {
        name: 'Finish to post: median, maximum',
        measured: `${median(errorsM).toFixed(0)} m, ${max(errorsM).toFixed(0)} m`,
        target: `median <= ${MAX_MEDIAN_FINISH_ERROR_M} m`,
        isPassed: median(errorsM) <= MAX_MEDIAN_FINISH_ERROR_M,
    };
}

/** Replays every runner of every race file in `directory`, each with several noise seeds. */
export function validateRaces(directory: string): Check[] {
    const runners = readdirSync(directory)
        .filter((name) => name.startsWith('Race') || name.endsWith('.json'))
        .sort()
        .flatMap((name) => parseRaceFile(readFileSync(path.join(directory, name), 'utf8')))
        .filter(({ points }) => points.length > 1);
    if (runners.length === 0) {
        throw new Error(`No race file in ${directory}`);
    }
    const replays = runners.flatMap((runner, runnerIndex) => {
        const reference = createReference(runner);
        return Array.from({ length: SEEDS_PER_RUNNER }, (_, index) =>
            replayRunner(runner, reference, runnerIndex * SEEDS_PER_RUNNER + index),
        );
    });
    const topSpeedErrorMs = mean(replays.flatMap(({ topSpeedMs }) => topSpeedMs ?? []));
    return [
        createObservation('Runners x noise seeds', `${runners.length} x ${SEEDS_PER_RUNNER}`),
        ...checkSectionals(replays.flatMap(({ sectionalsS }) => sectionalsS)),
        checkFinishes(replays.flatMap(({ finishM }) => finishM ?? [])),
        createObservation('Top speed error: mean', `${topSpeedErrorMs.toFixed(2)} m/s`),
    ];
}
