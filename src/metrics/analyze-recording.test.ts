import fc from 'fast-check';

import {
    analyzeParts,
    createFixes,
    createHeartRates,
    createRecording,
    ORIGIN,
} from '@dev/testing/synthetic-recording';

import { getDestination } from './geo';
import { buildSamples } from './samples';
import { findTimedDistance } from './timed-distances';

const getBreakdown = (locations, options?) => analyzeParts({ locations }, options).breakdown;
const removeFixes = (locations, afterS, beforeS) =>
    locations.filter(({ timeMs }) => timeMs <= afterS * 1000 || timeMs >= beforeS * 1000);

function createFinishLine(distanceM) {
    const post = getDestination(ORIGIN, 90, distanceM);
    return { from: getDestination(post, 0, 20), to: getDestination(post, 180, 20) };
}

describe('sectionals', () => {
    test('have interpolated crossing times and their own bearing', () => {
        expect(getBreakdown(createFixes([16, 63])).sectionals[0]).toEqual({
            index: 0,
            distanceM: 200,
            endTimeMs: 12_500,
            rawS: 12.5,
            adjustedS: 12.5,
            bearingDeg: 90,
            isEstimated: false,
        });
    });

    test('count a remainder of 190 m or more, scaled to 200 m', () => {
        const { sectionals } = getBreakdown(createFixes([16, 62]));

        expect(sectionals.map(({ rawS }) => rawS)).toEqual([12.5, 12.5, 12.5, 12.5, 12.5]);
    });

    test('omit a shorter remainder', () => {
        expect(getBreakdown(createFixes([16, 61])).sectionals).toHaveLength(4);
    });

    test('are measured separately in furlongs', () => {
        const [first] = getBreakdown(createFixes([16, 63])).furlongSectionals;

        expect(first).toMatchObject({ distanceM: 201.168, rawS: 12.57 });
    });

    test('add up to the time of their distance', () => {
        const phases = fc.array(
            fc.tuple(fc.integer({ min: 2, max: 18 }), fc.integer({ min: 5, max: 40 })),
            { minLength: 1 },
        );
        fc.assert(
            fc.property(phases, (speeds) => {
                const sectionals = getBreakdown(createFixes(...speeds)).sectionals.slice(0, -1);
                const totalS = sectionals.reduce((total, { rawS }) => total + rawS, 0);
                expect(totalS).toBeCloseTo((sectionals.at(-1)?.endTimeMs ?? 0) / 1000, 0);
            }),
            { seed: 1, numRuns: 40 },
        );
    });
});

describe('a GPS gap above 5 s', () => {
    const { metrics, breakdown } = analyzeParts({
        locations: removeFixes(createFixes([16, 63]), 28, 36),
    });

    test('marks only the sectional that spans it as estimated', () => {
        const flags = breakdown.sectionals.map(({ isEstimated }) => isEstimated);

        expect(flags).toEqual([false, false, true, false, false]);
    });

    test('sets no best that spans it', () => {
        expect(metrics.bests.map(({ distanceM }) => distanceM)).toEqual([
            200, 400, 201.168, 402.336,
        ]);
    });

    test('marks the closing time that spans it as estimated', () => {
        expect(findTimedDistance(metrics.closingTimes, 600).isEstimated).toBe(true);
    });

    test('does not end the effort', () => {
        expect(breakdown.efforts).toHaveLength(1);
    });
});

describe('efforts', () => {
    test('bridge a dip under 5 s', () => {
        expect(getBreakdown(createFixes([14, 20], [6, 4], [14, 20])).efforts).toHaveLength(1);
    });

    test('are split by a longer dip, and the fastest is named', () => {
        const breakdown = getBreakdown(createFixes([14, 20], [6, 6], [16, 20]));

        expect(breakdown.efforts).toHaveLength(2);
        expect(breakdown.fastestEffortIndex).toBe(1);
    });

    test('need 200 m', () => {
        expect(getBreakdown(createFixes([3, 20], [14, 12], [3, 20])).efforts).toEqual([]);
    });

    test('finish when the horse is eased, and end when it drops below 8 m/s', () => {
        const [effort] = getBreakdown(createFixes([16, 50], [10, 8], [3, 20])).efforts;

        expect(effort).toMatchObject({ finishTimeMs: 50_000, endTimeMs: 58_000, distanceM: 800 });
    });

    test('keep a tiring finish', () => {
        const fading = [17, 16.5, 16, 15.5, 15, 14.5, 14, 13.5, 13].map((speedMs) => [speedMs, 8]);
        const [effort] = getBreakdown(createFixes(...fading, [3, 20])).efforts;

        expect(effort.finishTimeMs).toBe(72_000);
    });

    test('finish at the finish line when they cross it', () => {
        const finishLine = createFinishLine(712);
        const [effort] = getBreakdown(createFixes([16, 50], [3, 20]), { finishLine }).efforts;

        expect(effort.finishTimeMs).toBe(44_500);
    });

    test('ignore a finish line that they do not reach', () => {
        const finishLine = createFinishLine(2000);
        const [effort] = getBreakdown(createFixes([16, 50], [3, 20]), { finishLine }).efforts;

        expect(effort.finishTimeMs).toBe(50_000);
    });

    test('count closing times back from the finish', () => {
        const { metrics } = analyzeParts({ locations: createFixes([10, 40], [16, 25], [3, 20]) });

        expect(findTimedDistance(metrics.closingTimes, 600)).toMatchObject({
            rawS: 45,
            bearingsDeg: [90, 90, 90],
        });
    });
});

test('a best is rolling, not aligned to sectionals', () => {
    const { metrics } = analyzeParts({ locations: createFixes([10, 10], [20, 10], [10, 10]) });

    expect(findTimedDistance(metrics.bests, 200).rawS).toBe(10);
});

test('top speed is the highest 3 s mean', () => {
    const { metrics } = analyzeParts({ locations: createFixes([10, 10], [19, 1], [10, 10]) });

    expect(metrics.topSpeedMs).toBe(13);
});

test('fast-work distance counts 13.3 m/s and above', () => {
    const { metrics } = analyzeParts({ locations: createFixes([7, 30], [14, 30], [7, 30]) });

    expect(metrics.fastWorkDistanceM).toBe(420);
});

test('a session without location has null figures, not zeros', () => {
    const { metrics } = analyzeParts({
        stopTimeMs: 60_000,
        heartRates: createHeartRates([100, 60]),
    });

    expect(metrics).toMatchObject({ distanceM: null, topSpeedMs: null, bests: [], load: 1 });
});

describe('V200', () => {
    const heartRates = createHeartRates([100, 60], [140, 60], [180, 60]);

    test('is read from the line through steady segments', () => {
        const locations = createFixes([4, 60], [8, 60], [12, 60]);

        expect(analyzeParts({ locations, heartRates }).metrics.v200Ms).toBeCloseTo(14, 0);
    });

    test('is null at one speed', () => {
        const locations = createFixes([12, 180]);

        expect(analyzeParts({ locations, heartRates }).metrics.v200Ms).toBeNull();
    });
});

describe('stride length at 15 m/s', () => {
    const strides = Array.from({ length: 150 }, (_, index) => ({
        timeMs: index * 400,
        limb: 'LF',
        contactMs: 90,
        peakLoadG: 6,
        loadCurve: new Array(16).fill(50),
        isSaturated: false,
    }));

    test('is read from the line through the effort', () => {
        const locations = createFixes([12, 20], [14, 20], [16, 20]);

        expect(analyzeParts({ locations, strides }).metrics.strideLengthAt15M).toBeCloseTo(6, 1);
    });

    test('is null when 15 m/s was not reached', () => {
        const locations = createFixes([12, 30], [14, 30]);

        expect(analyzeParts({ locations, strides }).metrics.strideLengthAt15M).toBeNull();
    });
});

describe('a trim', () => {
    const parts = {
        locations: createFixes([2, 30], [16, 63], [2, 300], [22, 120]),
        heartRates: createHeartRates([80, 30], [210, 64], [91, 420]),
    };
    const trim = { startTimeMs: 30_000, endTimeMs: 93_000 };

    test('leaves a drive home out of every figure', () => {
        expect(analyzeParts(parts, { trim }).metrics).toMatchObject({
            durationMs: 63_000,
            distanceM: 1008,
            topSpeedMs: 16,
            load: 4.2,
            recoveryScore: 70,
        });
    });

    test('keeps sample times and restarts sample distance', () => {
        const [first] = buildSamples(createRecording(parts), trim);

        expect(first).toMatchObject({ timeMs: 30_000, distanceM: 0, hr: 210 });
    });
});

test('samples are null inside a heart rate gap and a GPS gap', () => {
    const recording = createRecording({
        locations: removeFixes(createFixes([16, 63]), 25, 35),
        heartRates: createHeartRates([150, 20], [0, 40], [150, 4]),
    });

    expect(buildSamples(recording, null)[30]).toMatchObject({ hr: null, speedMs: null, lat: null });
});
