import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { LIMBS } from '@/metrics/types';

import { decodeRecording, encodeRecording } from './session-codec';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const EMPTY_RECORDING = { stopTimeMs: 0, locations: [], heartRates: [], strides: [], dropouts: [] };
const FIX = { timeMs: 0, lat: -33.9, lon: 151.23, speedMs: 16, accuracyM: 5 };

const generateDecimal = (min, max, scale) =>
    fc.integer({ min: min * scale, max: max * scale }).map((value) => value / scale);
const timeMs = fc.integer({ min: -600_000, max: 14_400_000 });
const location = fc.record({
    timeMs,
    lat: generateDecimal(-90, 90, 1e7),
    lon: generateDecimal(-180, 180, 1e7),
    speedMs: fc.option(generateDecimal(0, 30, 100)),
    accuracyM: generateDecimal(0, 500, 10),
});
const stride = fc.record({
    timeMs,
    limb: fc.constantFrom(...LIMBS),
    contactMs: generateDecimal(40, 1000, 10),
    peakLoadG: generateDecimal(0, 30, 100),
    loadCurve: fc.array(fc.nat(100), { minLength: 16, maxLength: 16 }),
    isSaturated: fc.boolean(),
});
const recording = fc.record({
    stopTimeMs: fc.nat(14_400_000),
    locations: fc.array(location),
    heartRates: fc.array(fc.record({ timeMs, bpm: fc.integer({ min: 1, max: 300 }) })),
    strides: fc.uniqueArray(stride, { selector: (item) => item.timeMs }),
    dropouts: fc.array(
        fc.record({ sensorId: fc.string(), limb: fc.constant(null), from: timeMs, to: timeMs }),
    ),
});

function roundTrip(parts) {
    const json = JSON.stringify(encodeRecording({ ...EMPTY_RECORDING, ...parts }));
    return decodeRecording(JSON.parse(json));
}

test('a recording survives encoding, with its strides in order of time', () => {
    fc.assert(
        fc.property(recording, (input) => {
            expect(roundTrip(input)).toEqual({
                ...input,
                strides: sortBy(input.strides, 'timeMs'),
            });
        }),
        PROPERTY_OPTIONS,
    );
});

test('rounding errors do not accumulate along a column', () => {
    const locations = Array.from({ length: 1000 }, (_, index) => ({ ...FIX, lat: index * 4e-8 }));

    expect(roundTrip({ locations }).locations[999].lat).toBeCloseTo(999 * 4e-8, 6);
});

test('a negative speed becomes a missing speed', () => {
    expect(roundTrip({ locations: [{ ...FIX, speedMs: -1 }] }).locations[0].speedMs).toBeNull();
});

test.each([{ lat: 91 }, { lon: -181 }, { lat: NaN }])('a fix with %o is dropped', (fields) => {
    expect(roundTrip({ locations: [{ ...FIX, ...fields }, FIX] }).locations).toEqual([FIX]);
});

test.each([Infinity, NaN, 1e30])('an accuracy of %d leaves the next fix intact', (accuracyM) => {
    const { locations } = roundTrip({ locations: [{ ...FIX, accuracyM }, FIX] });

    expect(locations[0].accuracyM).toBeGreaterThan(1000);
    expect(locations[1]).toEqual(FIX);
});
