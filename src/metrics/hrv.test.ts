import fc from 'fast-check';

import { analyzeHrv, getSignalQuality } from './hrv';

/** Intervals that alternate by 50 ms, so that their RMSSD is 50. */
const createIntervals = (count, baseMs = 1800) =>
    Array.from({ length: count }, (_, index) => baseMs + (index % 2) * 50);
const replaceEvery = (intervalsMs, period, valueMs) =>
    intervalsMs.map((intervalMs, index) => (index % period === period - 1 ? valueMs : intervalMs));

test('intervals above 2 s are normal beats', () => {
    expect(analyzeHrv(createIntervals(80, 2200))).toMatchObject({ isAccepted: true, rmssdMs: 50 });
});

test('an artefact pair does not inflate RMSSD', () => {
    const intervalsMs = createIntervals(100);
    intervalsMs.splice(50, 2, 279, 4974);

    expect(analyzeHrv(intervalsMs).rmssdMs).toBe(50);
});

test('dropped beats are left out without counting as artefacts', () => {
    expect(analyzeHrv(replaceEvery(createIntervals(85), 6, 3650)).rmssdMs).toBe(50);
});

test('exactly 10% artefacts are accepted', () => {
    expect(analyzeHrv(replaceEvery(createIntervals(100), 10, 900)).isAccepted).toBe(true);
});

test.each([
    ['artefacts', replaceEvery(createIntervals(100), 9, 900)],
    ['coverage', createIntervals(80)],
    ['coverage', []],
    ['pairs', replaceEvery(createIntervals(72), 3, 3650)],
])('a reading is rejected for %s', (rejectionReason, intervalsMs) => {
    expect(analyzeHrv(intervalsMs)).toEqual({ isAccepted: false, rmssdMs: null, rejectionReason });
});

test('any intervals give a finite RMSSD or a rejection', () => {
    fc.assert(
        fc.property(fc.array(fc.nat(4000), { maxLength: 200, size: 'max' }), (intervalsMs) => {
            const result = analyzeHrv(intervalsMs);
            return result.isAccepted ? Number.isFinite(result.rmssdMs) : result.rmssdMs === null;
        }),
        { seed: 1 },
    );
});

test.each([
    [null, createIntervals(3)],
    ['good', createIntervals(30)],
    ['fair', replaceEvery(createIntervals(30), 15, 900)],
    ['poor', replaceEvery(createIntervals(30), 5, 900)],
])('signal quality is %p', (expected, intervalsMs) => {
    expect(getSignalQuality(intervalsMs)).toBe(expected);
});
