import { moveTrimEnd, moveTrimStart, toTrim } from './trim-range';

const STOP_TIME_MS = 242_300;
const RANGE = { startTimeMs: 100_000, endTimeMs: 200_000 };

test('the start stops one minute before the end', () => {
    expect(moveTrimStart(RANGE, 190_000).startTimeMs).toBe(140_000);
});

test('the end stops one minute after the start', () => {
    expect(moveTrimEnd(RANGE, 0, STOP_TIME_MS).endTimeMs).toBe(160_000);
});

test('the end does not pass Stop', () => {
    expect(moveTrimEnd(RANGE, 245_000, STOP_TIME_MS).endTimeMs).toBe(STOP_TIME_MS);
});

test('the whole recording is no trim', () => {
    expect(toTrim({ startTimeMs: 0, endTimeMs: STOP_TIME_MS }, STOP_TIME_MS)).toBeNull();
});
