import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { getDestination } from '@/metrics/geo';

import { parseEventLog } from '../replay/event-log';
import { formatResult } from '../replay/format-result';
import { replayLog } from '../replay/replay-log';

export const WALL_TIME_MS = Date.parse('2027-01-09T19:30:00Z');
const ORIGIN = { lat: -33.9, lon: 151.23 };
export const STOP = { t: 63_000, type: 'stop' };

type LogLine = { t: number; type: string } & Record<string, unknown>;
type ReplayOutput = ReturnType<typeof formatResult>;

export function createClock(t: number, wallTimeMs: number): LogLine {
    const wallTime = new Date(wallTimeMs).toISOString();
    return { t, type: 'clock', wallTime, timeZone: 'Australia/Sydney' };
}

export function createFix(second: number, distanceM = 16 * second, speedMs = 16): LogLine {
    const t = second * 1000;
    const position = getDestination(ORIGIN, 0, distanceM);
    return { t, type: 'location', timestamp: WALL_TIME_MS + t, ...position, speedMs, accuracyM: 5 };
}

/** A straight 1,008 m at 16 m/s. */
export function createTrace(): LogLine[] {
    return range(64).map((second) => createFix(second));
}

export function createPacket(t: number, bytes: number[] | Uint8Array): LogLine {
    return { t, type: 'heart_rate', payloadHex: Buffer.from(bytes).toString('hex') };
}

/** 210 bpm until Stop, then falling linearly to 91 over 240 s. */
export function createHeartRates(lastSecond = 63): LogLine[] {
    return range(lastSecond + 1).map((second) =>
        createPacket(second * 1000, [0, Math.round(210 - (119 * Math.max(0, second - 63)) / 240)]),
    );
}

export async function replayLines(lines: LogLine[]): Promise<ReplayOutput> {
    const text = sortBy(lines, 't')
        .map((line) => JSON.stringify(line))
        .join('\n');
    return formatResult(await replayLog(parseEventLog(text)));
}

export function replaySession(...lines: (LogLine | LogLine[])[]): Promise<ReplayOutput> {
    return replayLines([createClock(0, WALL_TIME_MS), { t: 0, type: 'start' }, ...lines.flat()]);
}

export function expectBaseTrace(output: ReplayOutput): void {
    expect(output.state).toBe('complete');
    expect(output.distanceM).toBeCloseTo(1008, 0);
    expect(output.topSpeedMs).toBeCloseTo(16, 1);
    expect(output.sectionals).toMatchObject(Array(5).fill({ rawS: expect.closeTo(12.5, 1) }));
}
