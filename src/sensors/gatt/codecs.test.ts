import fc from 'fast-check';

import { decodeBatteryLevel } from './battery-level';
import { decodeDeviceInformation } from './device-information';
import { decodeHeartRateMeasurement, getValidBpm } from './heart-rate-measurement';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };
const uint16 = fc.integer({ min: 0, max: 0xffff });

function decodeHex(hex) {
    return decodeHeartRateMeasurement(
        Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16)),
    );
}

describe('heart rate measurement', () => {
    test.each([
        ['101C8008', 28, null, null, [2125]],
        [
            '16D22401250123012601',
            210,
            true,
            null,
            [285.15625, 286.1328125, 284.1796875, 287.109375],
        ],
        ['1F0401E803EC00', 260, true, 1000, [230.46875]],
        ['0400', 0, false, null, []],
        ['E03C', 60, null, null, []],
    ])('decodes %s', (hex, bpm, hasContact, energyKj, rrIntervalsMs) => {
        expect(decodeHex(hex)).toEqual({ bpm, hasContact, energyKj, rrIntervalsMs });
    });

    test.each(['', '00', '01D2', '083CE8', '103C80'])('rejects the truncated value "%s"', (hex) => {
        expect(decodeHex(hex)).toBeNull();
    });

    test.each([
        ['0000', null],
        ['04D2', null],
        ['01FFFF', null],
        ['101C', 28],
    ])('gives %s the heart rate %s', (hex, expectedBpm) => {
        expect(getValidBpm(decodeHex(hex))).toBe(expectedBpm);
    });

    test('decodes every interval that was encoded', () => {
        const property = fc.property(uint16, fc.array(uint16), (bpm, intervals) => {
            const fields = [bpm, ...intervals].flatMap((value) => [value & 0xff, value >> 8]);

            expect(decodeHeartRateMeasurement(Uint8Array.of(0x11, ...fields))).toMatchObject({
                bpm,
                rrIntervalsMs: intervals.map((interval) => (interval * 1000) / 1024),
            });
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });

    test('invents no value when arbitrary bytes are truncated', () => {
        const property = fc.property(fc.uint8Array(), fc.nat(12), (bytes, length) => {
            const whole = decodeHeartRateMeasurement(bytes);
            const truncated = decodeHeartRateMeasurement(bytes.slice(0, length));
            fc.pre(whole !== null && truncated !== null);

            expect(truncated).toEqual({
                ...whole,
                rrIntervalsMs: whole.rrIntervalsMs.slice(0, truncated.rrIntervalsMs.length),
            });
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});

describe('battery level', () => {
    test.each([
        [[0], 0],
        [[100], 100],
        [[101], null],
        [[], null],
    ])('decodes %j to %s', (bytes, expectedPercent) => {
        expect(decodeBatteryLevel(Uint8Array.from(bytes))).toBe(expectedPercent);
    });
});

describe('device information', () => {
    test('ends at NUL padding', () => {
        expect(decodeDeviceInformation(new TextEncoder().encode('8C4CAD2D\0\0'))).toBe('8C4CAD2D');
    });

    test('is null or printable for arbitrary bytes', () => {
        const property = fc.property(fc.uint8Array(), (bytes) => {
            expect(decodeDeviceInformation(bytes) ?? 'null').toMatch(/^[ -~]+$/);
        });
        fc.assert(property, PROPERTY_OPTIONS);
    });
});
