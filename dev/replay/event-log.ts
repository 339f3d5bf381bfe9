import { z } from 'zod';

import { LIMBS } from '@/metrics/types';

function decodeHex(hex: string): Uint8Array {
    return Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}

function isTimeZone(timeZone: string): boolean {
    try {
        new Intl.DateTimeFormat('en', { timeZone });
        return true;
    } catch {
        return false;
    }
}

/** True for a date from 2001 to 2286 in seconds. Other wrong timestamps are receiver faults. */
function isEpochSeconds(timestamp: number): boolean {
    return timestamp >= 1e9 && timestamp < 1e10;
}

const baseSchema = z.object({ t: z.number().nonnegative() });
const payloadHexSchema = z
    .string()
    .overwrite((hex) => hex.replace(/\s/g, ''))
    .regex(/^([0-9a-f]{2})*$/i, 'expected an even number of hexadecimal digits');

const logEventSchema = z.discriminatedUnion('type', [
    baseSchema
        .extend({
            type: z.literal('clock'),
            wallTime: z.iso.datetime({ offset: true }),
            timeZone: z.string().refine(isTimeZone, 'expected an IANA time zone').optional(),
        })
        .transform(({ wallTime, ...event }) => ({ ...event, wallTimeMs: Date.parse(wallTime) })),
    baseSchema.extend({
        type: z.literal('location'),
        timestamp: z
            .number()
            .refine(
                (timestamp) => !isEpochSeconds(timestamp),
                'expected epoch milliseconds, received seconds',
            ),
        lat: z.number(),
        lon: z.number(),
        speedMs: z.number().nullable().default(null),
        accuracyM: z.number().nullable(),
    }),
    baseSchema
        .extend({ type: z.literal('heart_rate'), payloadHex: payloadHexSchema })
        .transform(({ payloadHex, ...event }) => ({ ...event, payload: decodeHex(payloadHex) })),
    baseSchema
        .extend({ type: z.literal('motion'), limb: z.enum(LIMBS), payloadHex: payloadHexSchema })
        .transform(({ payloadHex, ...event }) => ({ ...event, payload: decodeHex(payloadHex) })),
    baseSchema.extend({ type: z.literal(['start', 'stop', 'start_hrv', 'relaunch']) }),
]);

export type LogEvent = z.output<typeof logEventSchema>;

class EventLogError extends Error {
    constructor(lineNumber: number, reason: string) {
        super(`line ${lineNumber}: ${reason}`);
        this.name = 'EventLogError';
    }
}

function parseLine(line: string, lineNumber: number): LogEvent {
    let json: unknown;
    try {
        json = JSON.parse(line);
    } catch {
        throw new EventLogError(lineNumber, 'invalid JSON');
    }
    const result = logEventSchema.safeParse(json);
    if (!result.success) {
        const [{ path, message }] = result.error.issues;
        throw new EventLogError(lineNumber, [...path, message].join(': '));
    }
    return result.data;
}

/**
 * Parses an event log in JSON Lines. Accepts a byte order mark, CRLF and blank lines.
 *
 * @throws EventLogError for the first line that is malformed or whose `t` decreases.
 */
export function parseEventLog(text: string): LogEvent[] {
    const events: LogEvent[] = [];
    text.split('\n').forEach((rawLine, index) => {
        const line = rawLine.trim();
        if (line === '') {
            return;
        }
        const event = parseLine(line, index + 1);
        const previousTimeMs = events.at(-1)?.t ?? 0;
        if (event.t < previousTimeMs) {
            throw new EventLogError(
                index + 1,
                `t=${event.t} is earlier than the previous t=${previousTimeMs}`,
            );
        }
        events.push(event);
    });
    return events;
}
