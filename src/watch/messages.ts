import { z } from 'zod';

// targets/watch/Messages.swift mirrors these schemas, and a test compares their keys.

/** The phone's state. Figures are sent as text, so that units and formats stay on the phone. */
export const snapshotSchema = z.object({
    phase: z.enum(['idle', 'ready', 'live', 'recovering']),
    sentAtMs: z.number(),
    horseId: z.string().optional(),
    horseName: z.string().optional(),
    sessionId: z.string().optional(),
    heartRate: z.string().optional(),
    distance: z.string().optional(),
    distanceUnit: z.string().optional(),
    pace: z.string().optional(),
    paceUnit: z.string().optional(),
    elapsedMs: z.number().optional(),
    recoveryRemainingMs: z.number().optional(),
    warning: z.string().optional(),
    /** Set only in the reply to a command that the phone did not carry out. */
    refusal: z.string().optional(),
});

export const commandSchema = z.object({
    action: z.enum(['start', 'stop', 'refresh']),
    commandId: z.string(),
    issuedAtMs: z.number(),
    /** The horse and session that the watch showed when the rider tapped. */
    horseId: z.string().optional(),
    sessionId: z.string().optional(),
});

export type WatchSnapshot = z.infer<typeof snapshotSchema>;
export type WatchCommand = z.infer<typeof commandSchema>;
