import fc from 'fast-check';

import {
    formatCountdown,
    formatDuration,
    formatElapsed,
    formatMeasuredTime,
    formatNumber,
    formatSignedNumber,
    formatTime,
    measureHeartRate,
    measureTime,
    parseNumber,
} from './numbers';

test.each([
    [11.94, '11.9'],
    [12, '12.0'],
    [59.94, '59.9'],
    [59.96, '1:00.0'],
    [63.9, '1:03.9'],
    [119.97, '2:00.0'],
    [3600, '1:00:00.0'],
    [null, '–'],
    [NaN, '–'],
])('formatTime(%p) is %s', (seconds, expected) => {
    expect(formatTime(seconds)).toBe(expected);
});

test('a formatted time reads back within half a tenth', () => {
    fc.assert(
        fc.property(fc.double({ min: 0, max: 20_000, noNaN: true }), (seconds) => {
            const parsedSeconds = formatTime(seconds)
                .split(':')
                .reduce((total, part) => total * 60 + Number(part), 0);
            expect(Math.abs(parsedSeconds - seconds)).toBeLessThanOrEqual(0.0501);
        }),
        { seed: 1 },
    );
});

test('an estimated time is marked', () => {
    expect(formatMeasuredTime({ rawS: 12.7, isEstimated: true })).toBe('~12.7');
});

test('a time has a unit only under one minute', () => {
    expect([measureTime(35.8), measureTime(63.9)]).toEqual([
        { value: '35.8', unit: 's' },
        { value: '1:03.9' },
    ]);
});

test.each([
    [58_999, '00:58'],
    [754_000, '12:34'],
    [3_725_000, '1:02:05'],
])('elapsed time rounds down: %d ms is %s', (durationMs, expected) => {
    expect(formatElapsed(durationMs)).toBe(expected);
});

test.each([
    [100_001, '1:41'],
    [-5, '0:00'],
])('a countdown rounds up and stops at zero: %d ms is %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
    [45_000, '45 s'],
    [59_700, '1 min'],
    [3_590_000, '1 h'],
    [3_900_000, '1 h 5 min'],
])('a duration of %d ms is %s', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
});

test('a missing measurement is a dash without a unit', () => {
    expect(measureHeartRate(null)).toEqual({ value: '–' });
});

test('a negative value that rounds to zero has no sign', () => {
    expect(formatNumber(-0.04, 1)).toBe('0.0');
});

test.each([
    [5.24, '+5.2'],
    [-0.3, '−0.3'],
    [0.04, '0.0'],
])('formatSignedNumber(%p) is %s', (value, expected) => {
    expect(formatSignedNumber(value, 1)).toBe(expected);
});

test.each([
    [' 12,5 ', 12.5],
    ['12.5', 12.5],
    [',5', 0.5],
    ['', null],
    ['1,2,3', null],
    ['1e3', null],
    ['12 min', null],
])('parseNumber(%p) is %p', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
});
